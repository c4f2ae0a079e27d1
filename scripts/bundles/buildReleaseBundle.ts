import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import {
  listFiles,
  type Platform,
  readProjectFile,
  resolveProjectPath,
  runPackageCommand,
} from '../project';

export interface ReleaseBundle {
  platform: Platform;
  bytecodeByteCount: number;
  imageByteCount: number;
  /** Absolute paths of the assets that the bundler copied. */
  assetPaths: string[];
  /** The source map's entry for each module, such as `/src/App.tsx`. */
  modulePaths: string[];
}

const IMAGE_PATH_PATTERN = /\.(gif|jpe?g|png|webp)$/;
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  execFileSync(
    resolveProjectPath('node_modules/hermes-compiler/hermesc', hostDirectory, 'hermesc'),
    ['-w', '-O', '-emit-binary', '-output-source-map', `-out=${bytecodePath}`, bundlePath],
  );
}

function sumFileSizes(filePaths: string[]): number {
  return filePaths.reduce((byteCount, filePath) => byteCount + statSync(filePath).size, 0);
}

/**
 * Builds index.js into build/bundles/<platform> with the commands that the Gradle and Xcode release
 * builds run, and measures the result.
 */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = resolveProjectPath('build/bundles', platform);
  const assetDirectory = path.join(outputDirectory, 'assets');
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetDirectory, { recursive: true });
  runPackageCommand('expo', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', resolveProjectPath('index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', assetDirectory],
    ...['--max-workers', '2'],
  ]);
  compileBytecode(bundlePath, bytecodePath);

  const assetPaths = listFiles(assetDirectory);
  return {
    platform,
    bytecodeByteCount: statSync(bytecodePath).size,
    imageByteCount: sumFileSizes(
      assetPaths.filter(assetPath => IMAGE_PATH_PATTERN.test(assetPath)),
    ),
    assetPaths,
    modulePaths: v.parse(sourceMapSchema, JSON.parse(readProjectFile(sourceMapPath))).sources,
  };
}
