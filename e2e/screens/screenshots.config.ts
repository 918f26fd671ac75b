import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { isLanguage, LANGUAGES } from '../../src/i18n/languages';
import type { CatalogOptions } from './support/fixtures';

const languages = (process.env.SCREENSHOT_LANGUAGES ?? 'en,de').split(',');
if (!languages.every(isLanguage)) {
  throw new Error(
    `SCREENSHOT_LANGUAGES="${languages}" must be a comma-separated subset of ${LANGUAGES}`,
  );
}

export default defineConfig<CatalogOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: 'support/**',
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: '../support/globalSetup.ts',
  projects: [
    ...languages.map(language => ({
      name: language,
      use: { language, catalogMode: 'screenshots' as const },
    })),
    { name: 'readme', testMatch: 'readmeStrip.ts', use: { language: 'en' } },
  ],
});
