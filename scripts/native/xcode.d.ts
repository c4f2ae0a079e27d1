/** The part of the untyped `xcode` package that the checks use. String values keep their quotes. */
declare module 'xcode' {
  /** Objects by ID. Each `<ID>_comment` key holds a string. */
  type Section<T> = Record<string, T | string>;

  export interface BuildPhase {
    files: { value: string }[];
  }

  interface Project {
    parseSync(): Project;
    getFirstTarget(): { uuid: string };
    pbxBuildFileSection(): Section<{ fileRef: string }>;
    pbxFileReferenceSection(): Section<{ path: string }>;
    pbxResourcesBuildPhaseObj(targetId: string): BuildPhase;
    pbxSourcesBuildPhaseObj(targetId: string): BuildPhase;
    pbxXCBuildConfigurationSection(): Section<{ buildSettings: Record<string, unknown> }>;
  }

  export function project(filePath: string): Project;
}
