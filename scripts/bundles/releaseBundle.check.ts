import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { expo } from '../../package.json';
import { listUnpackagedFonts } from '../native/fonts';
import { listFiles, PLATFORMS } from '../project';
import { formatMegabytes, MAX_BYTECODE_BYTE_COUNT, MAX_IMAGE_BYTE_COUNT } from './budgets';
import { buildReleaseBundle, type ReleaseBundle } from './buildReleaseBundle';

const CARD_COUNT = 78;
const CARD_IMAGE_DIRECTORIES = ['assets/cards/full', 'assets/cards/thumbnails'];

// A package that is excluded from autolinking has no native module to call.
const FORBIDDEN_PACKAGES = ['react-native-web', ...expo.autolinking.exclude];

function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

/** Counts the distinct files of sourceDirectory in bundle, by content because Android renames them. */
function countPackagedFiles(bundle: ReleaseBundle, sourceDirectory: string): number {
  const packagedHashes = new Set(bundle.assetPaths.map(hashFile));
  const sourceHashes = new Set(listFiles(sourceDirectory).map(hashFile));
  return [...sourceHashes].filter(hash => packagedHashes.has(hash)).length;
}

function listModules(bundle: ReleaseBundle, pathPrefix: string): string[] {
  return bundle.modulePaths.filter(modulePath => modulePath.startsWith(pathPrefix));
}

function formatUsage(byteCount: number, maxByteCount: number): string {
  return `${formatMegabytes(byteCount)} of ${formatMegabytes(maxByteCount)}`;
}

for (const platform of PLATFORMS) {
  describe(`${platform} release bundle`, () => {
    const bundle = buildReleaseBundle(platform);
    const bytecodeUsage = formatUsage(bundle.bytecodeByteCount, MAX_BYTECODE_BYTE_COUNT);
    const imageUsage = formatUsage(bundle.imageByteCount, MAX_IMAGE_BYTE_COUNT);

    it(`is within the bytecode budget: ${bytecodeUsage}`, () => {
      assert.ok(bundle.bytecodeByteCount <= MAX_BYTECODE_BYTE_COUNT, bytecodeUsage);
    });

    it(`is within the image budget: ${imageUsage}`, () => {
      assert.ok(bundle.imageByteCount <= MAX_IMAGE_BYTE_COUNT, imageUsage);
    });

    for (const directory of CARD_IMAGE_DIRECTORIES) {
      it(`contains all ${CARD_COUNT} images of ${directory}`, () => {
        assert.equal(countPackagedFiles(bundle, directory), CARD_COUNT);
      });
    }

    it('ships with every font, packaged by the native project', () => {
      assert.deepEqual(listUnpackagedFonts(platform), []);
    });

    it('contains no second copy of a font', () => {
      const fontPaths = bundle.assetPaths.filter(assetPath => assetPath.endsWith('.ttf'));

      assert.deepEqual(fontPaths, []);
    });

    // Also confirms the path format on which the exclusions below depend.
    it('contains modules from src/', () => {
      assert.notDeepEqual(listModules(bundle, '/src/'), []);
    });

    it('contains no module from dev/', () => {
      assert.deepEqual(listModules(bundle, '/dev/'), []);
    });

    for (const packageName of FORBIDDEN_PACKAGES) {
      it(`contains no module from ${packageName}`, () => {
        assert.deepEqual(listModules(bundle, `/node_modules/${packageName}/`), []);
      });
    }
  });
}
