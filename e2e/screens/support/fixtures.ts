import type { Locator } from '@playwright/test';
import { LOCALE_TAGS, type Language } from '../../../src/i18n/languages';
import { test as base, expect } from '../../support/fixtures';
import { AppDriver } from './AppDriver';
import { auditState } from './audit';
import { captureState } from './screenshots';

const TEST_TIMEOUT_MS = 600_000;

export interface CatalogOptions {
  language: Language;
  catalogMode: 'audit' | 'screenshots';
}

interface CatalogFixtures {
  app: AppDriver;
  /** Asserts that `target` is visible, and audits or captures the state. */
  recordState: (
    name: string,
    target: Locator,
    options?: { isLong?: boolean },
  ) => Promise<void>;
}

/** Keeps toasts, banners and pending requests on screen while a state is recorded. */
function disableLongTimeouts(): void {
  const MIN_DISABLED_DELAY_MS = 4000;
  const MAX_DELAY_MS = 2 ** 31 - 1;
  const setNativeTimeout = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
      setNativeTimeout(
        handler,
        delayMs < MIN_DISABLED_DELAY_MS ? delayMs : MAX_DELAY_MS,
        ...args,
      ),
  });
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

export const test = base.extend<CatalogOptions & CatalogFixtures>({
  // German has the longest words.
  language: ['de', { option: true }],
  catalogMode: ['audit', { option: true }],

  page: async ({ page }, provide, testInfo) => {
    testInfo.setTimeout(TEST_TIMEOUT_MS);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(disableLongTimeouts);
    await provide(page);
  },

  phone: async ({ phone, language }, provide) => {
    await phone.setDeviceState({ languageTags: [LOCALE_TAGS[language]] });
    await provide(phone);
  },

  app: ({ page, language }, provide) => provide(new AppDriver(page, language)),

  recordState: ({ phone, language, catalogMode }, provide) =>
    provide((name, target, { isLong = false } = {}) =>
      test.step(name, async () => {
        await expect(target).toBeVisible();
        await (catalogMode === 'audit'
          ? auditState(phone, name)
          : captureState(phone, { name, language, target, isLong }));
        await expect(target).toBeVisible();
      }),
    ),
});

export { expect };
export { getTimeFromNow } from '../../support/fixtures';
