import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, it } from 'node:test';

import * as v from 'valibot';

import { dependencies } from '../../package.json';
import { type Platform, PLATFORMS, resolveProjectPath, runPackageCommand } from '../project';

/** Dependencies of expo that the app must not link. */
const EXCLUDED_PACKAGES = ['expo-file-system', 'expo-keep-awake'];

const reactNativeConfigSchema = v.object({ dependencies: v.record(v.string(), v.unknown()) });
const expoModulesSchema = v.object({ modules: v.array(v.object({ packageName: v.string() })) });

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runPackageCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

/** Runs the two autolinking commands that Gradle and CocoaPods run. */
function listLinkedPackages(platform: Platform): string[] {
  const config = v.parse(reactNativeConfigSchema, runAutolinking('react-native-config', platform));
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = v.parse(expoModulesSchema, runAutolinking('resolve', expoPlatform));
  return [...Object.keys(config.dependencies), ...modules.map(({ packageName }) => packageName)];
}

function hasNativeCode(packageName: string): boolean {
  return ['android', 'apple', 'ios'].some(directory =>
    existsSync(resolveProjectPath('node_modules', packageName, directory)),
  );
}

for (const platform of PLATFORMS) {
  describe(`autolinking on ${platform}`, () => {
    const linkedPackages = listLinkedPackages(platform);

    it('links every dependency that has native code', () => {
      const unlinkedPackages = Object.keys(dependencies)
        .filter(hasNativeCode)
        .filter(packageName => !linkedPackages.includes(packageName));

      assert.deepEqual(unlinkedPackages, []);
    });

    for (const packageName of EXCLUDED_PACKAGES) {
      it(`does not link ${packageName}`, () => {
        assert.ok(!linkedPackages.includes(packageName));
      });
    }
  });
}
