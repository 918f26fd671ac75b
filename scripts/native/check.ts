// Checks the phone builds as far as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './androidProject';
import { checkAutolinking, checkCodegen } from './autolinking';
import { checkReleaseBundle } from './bundle';
import { checkIosProject } from './iosProject';

const libraries = checkAutolinking();
console.log(`Autolinking: ${libraries.length} libraries on both platforms`);

checkAndroidProject(libraries.map(library => library.root));
checkIosProject();
console.log('Project files: valid');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'nitida-native-'));
try {
  for (const platform of ['android', 'ios'] as const) {
    const codegenDirectory = path.join(outputDirectory, platform);
    const specCount = checkCodegen(platform, libraries, codegenDirectory);
    console.log(`Codegen, ${platform}: ${specCount} specs`);

    const megabytes = checkReleaseBundle(platform, outputDirectory) / 1e6;
    console.log(`Hermes bytecode, ${platform}: ${megabytes.toFixed(2)} MB`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
