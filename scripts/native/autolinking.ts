import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { runReactNativeScript } from './commands';
import { findFiles, readText, resolvePath } from './paths';

export type PhonePlatform = 'android' | 'ios';

interface LinkedLibrary {
  name: string;
  root: string;
  platforms: Record<PhonePlatform, object | null>;
}

function hasNativeCode(packageName: string): boolean {
  return (
    packageName !== 'react-native' &&
    readdirSync(resolvePath('node_modules', packageName)).includes('android')
  );
}

/** Asserts that both platforms link every native dependency, and returns them. */
export function checkAutolinking(): LinkedLibrary[] {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config'])) as {
    dependencies: Record<string, LinkedLibrary>;
  };
  for (const name of Object.keys(dependencies).filter(hasNativeCode)) {
    const platforms = config.dependencies[name]?.platforms;
    assert(platforms?.android, `package=${name} is not linked on Android`);
    assert(platforms.ios, `package=${name} is not linked on iOS`);
  }
  return Object.values(config.dependencies);
}

/** Asserts that codegen writes sources for each library that declares a spec. */
export function checkCodegen(
  platform: PhonePlatform,
  libraries: LinkedLibrary[],
  outputDirectory: string,
): number {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    ...['--path', '.', '--targetPlatform', platform],
    ...['--outputPath', outputDirectory],
  ]);
  assert(existsSync(outputDirectory), `No codegen output for ${platform}`);
  const headers = findFiles(outputDirectory, /\.h$/);

  const specNames = libraries.flatMap(({ root }) => {
    const { codegenConfig } = JSON.parse(
      readText(path.join(root, 'package.json')),
    ) as { codegenConfig?: { name: string; includesGeneratedCode?: boolean } };
    return codegenConfig && !codegenConfig.includesGeneratedCode
      ? [codegenConfig.name]
      : [];
  });
  for (const specName of specNames) {
    assert(
      headers.some(header => header.includes(specName)),
      `Codegen wrote no header for spec=${specName}, platform=${platform}`,
    );
  }
  return specNames.length;
}
