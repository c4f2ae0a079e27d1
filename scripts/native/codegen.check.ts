import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import * as v from 'valibot';

import { dependencies } from '../../package.json';
import {
  listFiles,
  type Platform,
  PLATFORMS,
  readProjectFile,
  resolveProjectPath,
  runPackageCommand,
} from '../project';

const packageSchema = v.object({
  codegenConfig: v.optional(v.object({ name: v.optional(v.string()) })),
});

/** Returns the name of each codegen specification that a dependency declares. */
function listSpecNames(): string[] {
  return Object.keys(dependencies)
    .map(packageName => readProjectFile(`node_modules/${packageName}/package.json`))
    .map(packageJson => v.parse(packageSchema, JSON.parse(packageJson)).codegenConfig?.name)
    .filter(specName => specName !== undefined);
}

/** Runs codegen and returns the names of the files that it generated. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = resolveProjectPath('build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runPackageCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return listFiles(outputDirectory).map(filePath => path.basename(filePath));
}

describe('codegen', () => {
  for (const platform of PLATFORMS) {
    it(`generates the ${platform} header of every specification`, () => {
      const fileNames = runCodegen(platform);
      const missingSpecNames = listSpecNames().filter(name => !fileNames.includes(`${name}.h`));

      assert.deepEqual(missingSpecNames, []);
    });
  }
});
