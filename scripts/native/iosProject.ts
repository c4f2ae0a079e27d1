import path from 'node:path';

import plist, { type PlistObject } from 'plist';
import xcode, { type BuildPhase } from 'xcode';

import { readProjectFile, resolveProjectPath } from '../project';

const project = xcode
  .project(resolveProjectPath('ios/Dawncard.xcodeproj/project.pbxproj'))
  .parseSync();
const targetId = project.getFirstTarget().uuid;

function removeQuotes(value: string): string {
  return value.replace(/^"|"$/g, '');
}

function listFilePaths(buildPhase: BuildPhase): string[] {
  return buildPhase.files.map(({ value: buildFileId }) => {
    const buildFile = project.pbxBuildFileSection()[buildFileId];
    const fileReference =
      typeof buildFile === 'object'
        ? project.pbxFileReferenceSection()[buildFile.fileRef]
        : undefined;
    if (typeof fileReference !== 'object') {
      throw new Error(`Build file ${buildFileId} has no file reference in project.pbxproj`);
    }
    return resolveProjectPath('ios', removeQuotes(fileReference.path));
  });
}

/** Returns the absolute path of each file that the app target copies into its bundle. */
export function listResourcePaths(): string[] {
  return listFilePaths(project.pbxResourcesBuildPhaseObj(targetId));
}

/** Returns the name of each file that the app target compiles. */
export function listSourceNames(): string[] {
  return listFilePaths(project.pbxSourcesBuildPhaseObj(targetId)).map(filePath =>
    path.basename(filePath),
  );
}

/** Returns the distinct values of settingName across all build configurations. */
export function listBuildSettingValues(settingName: string): string[] {
  const values = Object.values(project.pbxXCBuildConfigurationSection())
    .filter(configuration => typeof configuration === 'object')
    .map(configuration => configuration.buildSettings[settingName])
    .filter(value => value !== undefined)
    .map(value => removeQuotes(String(value)));
  return [...new Set(values)];
}

/** Parses a property list in ios/Dawncard. */
export function readPlist(fileName: string): PlistObject {
  return plist.parse(readProjectFile(`ios/Dawncard/${fileName}`)) as PlistObject;
}
