import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../dev/backend/paths';
import type { Language } from '../../../src/i18n/languages';
import type { Phone } from '../../support/Phone';
import {
  applyVariant,
  getVariantName,
  LIGHT,
  listScreenshotVariants,
} from './variants';

export interface CaptureOptions {
  name: string;
  language: Language;
  /** Scrolled into view before each screenshot. */
  target: Locator;
  /** Adds a screenshot in a window that is as tall as the scrollable content. */
  isLong: boolean;
}

function measureScrollRange(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

export async function captureState(
  phone: Phone,
  { name, language, target, isLong }: CaptureOptions,
): Promise<void> {
  const { page } = phone;
  for (const variant of listScreenshotVariants(language)) {
    const directoryName = `${language}-${getVariantName(variant)}`;
    const stem = path.join(ROOT_DIRECTORY, 'screenshots', directoryName, name);

    await applyVariant(phone, variant);
    await target.scrollIntoViewIfNeeded();
    await page.screenshot({ path: `${stem}.png` });

    const scrollRange = isLong ? await measureScrollRange(page) : 0;
    if (scrollRange > 0) {
      const height = variant.height + scrollRange;
      await applyVariant(phone, { ...variant, height });
      await page.screenshot({ path: `${stem}.full.png` });
    }
  }
  await applyVariant(phone, LIGHT);
}
