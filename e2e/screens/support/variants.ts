import type { Page } from '@playwright/test';
import type { Language } from '../../../src/i18n/languages';
import type { Phone } from '../../support/Phone';

export interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  textScale: number;
}

const REGULAR = { width: 390, height: 844, textScale: 1 };
const SMALL = { width: 320, height: 568, textScale: 1 };
const STABLE_DURATION_MS = 100;

export const LIGHT: Variant = { ...REGULAR, colorScheme: 'light' };
export const DARK: Variant = { ...REGULAR, colorScheme: 'dark' };
export const SMALL_LIGHT: Variant = { ...SMALL, colorScheme: 'light' };
export const SMALL_LARGE_TEXT: Variant = {
  ...SMALL,
  colorScheme: 'dark',
  textScale: 1.5,
};

/** Translations are longer than English, so they take the small phone. */
export function listScreenshotVariants(language: Language): Variant[] {
  return language === 'en'
    ? [LIGHT, { ...DARK, textScale: 1.5 }]
    : [DARK, SMALL_LIGHT, SMALL_LARGE_TEXT];
}

export function getVariantName(variant: Variant): string {
  const { colorScheme, width, height, textScale } = variant;
  return `${colorScheme}-${width}x${height}-${textScale}x`;
}

/** Resolves once the fonts are loaded and the DOM has not changed for STABLE_DURATION_MS. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async durationMs => {
    await document.fonts.ready;
    let mutationCount = 0;
    const observer = new MutationObserver(() => (mutationCount += 1));
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    do {
      mutationCount = 0;
      // Resize events and layout callbacks are delivered with a frame.
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve, durationMs));
    } while (mutationCount > 0);
    observer.disconnect();
  }, STABLE_DURATION_MS);
}

export async function applyVariant(
  phone: Phone,
  { colorScheme, width, height, textScale }: Variant,
): Promise<void> {
  await phone.page.setViewportSize({ width, height });
  await phone.setDeviceState({ colorScheme, textScale });
  await waitForStableLayout(phone.page);
}
