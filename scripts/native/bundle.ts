import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import type { PhonePlatform } from './autolinking';
import { runCommand, runReactNativeScript } from './commands';
import { readText, REPOSITORY_DIRECTORY, resolvePath } from './paths';

const MAX_BYTECODE_BYTES = 7_000_000;
const RELEASE_SOURCE = /^(index\.js$|app\.json$|src\/|node_modules\/)/;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function checkBundleSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readText(sourceMapPath)) as {
    sources: string[];
  };
  // Metro's own generated modules have no absolute path.
  const sourcePaths = sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(REPOSITORY_DIRECTORY, source))
    .map(source => source.replaceAll(path.sep, '/'));
  assert(sourcePaths.includes('index.js'), 'The source map lacks index.js');
  for (const source of sourcePaths) {
    assert(
      RELEASE_SOURCE.test(source),
      `The release bundle contains source=${source}, which is outside src/`,
    );
  }
}

/** Builds the bundle as a release build does, and returns its bytecode size. */
export function checkReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): number {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeScript('cli.js', [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  checkBundleSources(sourceMapPath);

  const hermesc = HERMESC_BY_HOST[process.platform];
  assert(hermesc, `hermesc has no build for platform=${process.platform}`);
  runCommand(resolvePath('node_modules/hermes-compiler/hermesc', hermesc), [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);

  const byteCount = statSync(bytecodePath).size;
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `byteCount=${byteCount} exceeds the limit of ${MAX_BYTECODE_BYTES} for platform=${platform}`,
  );
  return byteCount;
}
