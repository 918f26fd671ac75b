import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode, { type ProjectObject } from 'xcode';
import { buildNumber, version } from '../../app.json';
import { findFiles, readText, resolvePath } from './paths';
import { parseXmlFile } from './xml';

const APP_DIRECTORY = 'ios/Nitida';
const PROJECT_PATH = 'ios/Nitida.xcodeproj/project.pbxproj';

interface InfoPlist {
  CFBundleLocalizations: string[];
  NSLocationTemporaryUsageDescriptionDictionary: Record<string, string>;
}

function readProjectObjects(): Map<string, ProjectObject> {
  const project = xcode.project(resolvePath(PROJECT_PATH)).parseSync();
  const entries = Object.values(project.hash.project.objects).flatMap(section =>
    Object.entries(section),
  );
  // The parser stores each object's comment beside it, under "<id>_comment".
  return new Map(entries.filter(([id]) => !id.endsWith('_comment')));
}

function checkFileReferences(objects: ProjectObject[]): void {
  // `pod install` generates the files under "Target Support Files".
  const referencedPaths = objects
    .filter(
      ({ isa, sourceTree }) =>
        isa === 'PBXFileReference' && sourceTree === '"<group>"',
    )
    .map(object => (object.path ?? '').replaceAll('"', ''))
    .filter(filePath => !filePath.startsWith('Target Support Files/'))
    .map(filePath => resolvePath('ios', filePath));

  for (const filePath of referencedPaths) {
    assert(existsSync(filePath), `Xcode refers to missing file=${filePath}`);
  }
  for (const filePath of findFiles(APP_DIRECTORY, /\.(swift|strings)$/)) {
    assert(
      referencedPaths.includes(filePath),
      `file=${filePath} is not in ${PROJECT_PATH}`,
    );
  }
}

function checkXcodeProject(): void {
  const objectsById = readProjectObjects();
  for (const [id] of readText(PROJECT_PATH).matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(objectsById.has(id), `Xcode refers to undefined object id=${id}`);
  }

  const objects = [...objectsById.values()];
  checkFileReferences(objects);

  for (const { buildSettings: settings } of objects) {
    if (settings?.PRODUCT_BUNDLE_IDENTIFIER !== undefined) {
      assert.equal(
        `${settings.MARKETING_VERSION} (${settings.CURRENT_PROJECT_VERSION})`,
        `${version} (${buildNumber})`,
        `The version in Xcode differs from version=${version}, buildNumber=${buildNumber} in app.json`,
      );
    }
  }
}

function checkPermissionTexts(): void {
  const info = plist.parse(
    readText(`${APP_DIRECTORY}/Info.plist`),
  ) as unknown as InfoPlist;
  const expectedKeys = [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ].sort();

  for (const language of info.CFBundleLocalizations) {
    const filePath = `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
    const keys = readText(filePath)
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]);
    assert.deepEqual(
      keys.sort(),
      expectedKeys,
      `${filePath} must define exactly ${expectedKeys.join(', ')}`,
    );
  }
}

function checkAssetCatalog(): void {
  for (const contentsPath of findFiles(APP_DIRECTORY, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(readText(contentsPath)) as {
      images?: { filename?: string }[];
    };
    for (const fileName of images.flatMap(image => image.filename ?? [])) {
      assert(
        existsSync(path.join(path.dirname(contentsPath), fileName)),
        `${contentsPath} refers to missing file=${fileName}`,
      );
    }
  }
}

export function checkIosProject(): void {
  const xmlFiles = [
    ...findFiles(APP_DIRECTORY, /\.(plist|entitlements|xcprivacy|storyboard)$/),
    ...findFiles('ios/Nitida.xcodeproj', /\.xcscheme$/),
  ];
  xmlFiles.forEach(parseXmlFile);
  checkXcodeProject();
  checkPermissionTexts();
  checkAssetCatalog();
}
