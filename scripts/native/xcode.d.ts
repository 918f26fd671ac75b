// The package ships no types; these cover what iosProject.ts reads.
declare module 'xcode' {
  export interface ProjectObject {
    isa: string;
    path?: string;
    sourceTree?: string;
    buildSettings?: Record<string, string | number | undefined>;
  }

  interface Project {
    parseSync(): Project;
    hash: {
      project: { objects: Record<string, Record<string, ProjectObject>> };
    };
  }

  export function project(pbxprojPath: string): Project;
}
