import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { findFiles, readText } from './paths';
import { parseXmlFile } from './xml';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

function readPermissions(manifestPath: string): string[] {
  const manifest = parseXmlFile(manifestPath);
  return [...manifest.getElementsByTagName('uses-permission')].map(
    element => element.getAttribute('android:name') ?? '',
  );
}

/** Asserts that the app's manifest keeps or removes each permission of a library. */
function checkLibraryPermissions(libraryDirectories: string[]): void {
  const reviewedPermissions = readPermissions(MANIFEST_PATH);
  const libraryManifests = libraryDirectories
    .map(root => path.join(root, 'android/src/main/AndroidManifest.xml'))
    .filter(manifestPath => existsSync(manifestPath));
  for (const manifestPath of libraryManifests) {
    for (const permission of readPermissions(manifestPath)) {
      assert(
        reviewedPermissions.includes(permission),
        `${manifestPath} adds permission=${permission}; declare or remove it in ${MANIFEST_PATH}`,
      );
    }
  }
}

/** Returns the references, such as "@color/brand", that a resource file defines. */
function readResourceNames(filePath: string): string[] {
  const root = parseXmlFile(filePath).documentElement;
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.basename(filePath, '.xml')}`];
  }
  return [...(root?.children ?? [])].map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

function checkResourceReferences(): void {
  const resourceFiles = findFiles(RESOURCE_DIRECTORY, /\.xml$/);
  const definedNames = resourceFiles.flatMap(readResourceNames);
  for (const filePath of [MANIFEST_PATH, ...resourceFiles]) {
    for (const [name] of readText(filePath).matchAll(/@\w+\/\w+/g)) {
      assert(
        definedNames.includes(name),
        `${filePath} refers to undefined resource=${name}`,
      );
    }
  }
}

export function checkAndroidProject(libraryDirectories: string[]): void {
  checkLibraryPermissions(libraryDirectories);
  checkResourceReferences();
}
