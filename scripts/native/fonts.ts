import { existsSync, readdirSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

import { type Platform, resolveProjectPath } from '../project';
import { listResourcePaths, readPlist } from './iosProject';

const FONT_DIRECTORY = 'assets/fonts';
const ANDROID_FONT_DIRECTORY = 'android/app/src/main/assets/fonts';

export function listRegisteredIosFonts(): string[] {
  return v.parse(v.array(v.string()), readPlist('Info.plist').UIAppFonts);
}

function isPackagedOnAndroid(fileName: string): boolean {
  const sourcePath = resolveProjectPath(FONT_DIRECTORY, fileName);
  const copyPath = resolveProjectPath(ANDROID_FONT_DIRECTORY, fileName);
  return existsSync(copyPath) && readFileSync(copyPath).equals(readFileSync(sourcePath));
}

function isPackagedOnIos(fileName: string): boolean {
  return (
    listResourcePaths().includes(resolveProjectPath(FONT_DIRECTORY, fileName)) &&
    listRegisteredIosFonts().includes(fileName)
  );
}

/** Returns the fonts in assets/fonts that the platform's native project does not package. */
export function listUnpackagedFonts(platform: Platform): string[] {
  const isPackaged = platform === 'android' ? isPackagedOnAndroid : isPackagedOnIos;
  return readdirSync(resolveProjectPath(FONT_DIRECTORY)).filter(
    fileName => fileName.endsWith('.ttf') && !isPackaged(fileName),
  );
}
