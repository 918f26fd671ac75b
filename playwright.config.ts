import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './e2e/support/chromium';
import { getMiddayTimeZone } from './e2e/support/timeZone';

// Worker processes load this file again and inherit both values.
process.env.NITIDA_RUN_ID ??= `${Date.now()}-${process.pid}`;
process.env.NITIDA_TIME_ZONE ??= getMiddayTimeZone(new Date());
// Test code and seed data use the same zone as the browser.
process.env.TZ = process.env.NITIDA_TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.NITIDA_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.NITIDA_TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
});
