import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { en } from '../../../src/i18n/locales/en';
import type { Phone } from '../../support/Phone';
import { applyVariant, DARK, LIGHT, SMALL_LARGE_TEXT } from './variants';

const MIN_TARGET_SIZE = 48;

function listKeys(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(/_(one|other)$/, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

// A key that is one lowercase word cannot be told from text.
const TRANSLATION_KEYS = new Set(
  Object.values(en)
    .flatMap(namespace => listKeys(namespace))
    .filter(key => /[._A-Z]/.test(key)),
);

export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Reads the accessibility tree, so that labels are checked too. */
export async function listRawKeys(page: Page): Promise<string[]> {
  const snapshot = await page.locator('body').ariaSnapshot();
  const tokens = snapshot.match(/\{\{\w+\}\}|\w+(\.\w+)*/g) ?? [];
  return tokens.filter(
    token => token.startsWith('{{') || TRANSLATION_KEYS.has(token),
  );
}

/** Text that extends beyond the left or right edge of one of its ancestors. */
export function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const texts: string[] = [];
    const walker = document.createTreeWalker(document, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      let ancestor = walker.currentNode.parentElement;
      if (!ancestor?.checkVisibility() || ancestor.closest('[aria-hidden]')) {
        continue;
      }
      range.selectNode(walker.currentNode);
      const { left, right, width } = range.getBoundingClientRect();
      // The text node of a textarea has no box.
      if (width === 0) {
        continue;
      }
      // A space at the end of a wrapped line hangs over the edge.
      const tolerance = parseFloat(getComputedStyle(ancestor).fontSize) / 2;
      for (; ancestor; ancestor = ancestor.parentElement) {
        const bounds = ancestor.getBoundingClientRect();
        const excess = Math.max(bounds.left - left, right - bounds.right);
        if (bounds.width > 0 && excess > tolerance) {
          texts.push(walker.currentNode.textContent!);
          break;
        }
      }
    }
    return texts;
  });
}

/** Words that wrap in the middle. Addresses, links and codes may. */
export function listSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const words: string[] = [];
    const walker = document.createTreeWalker(document, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      for (const match of node.data.matchAll(
        /(?<!\S)[\p{L}’']+(?=[.,:!?]?(\s|$))/gu,
      )) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        if (new Set(lineTops).size > 1) {
          words.push(match[0]);
        }
      }
    }
    return words;
  });
}

export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .or(page.getByRole('radio'))
    .or(page.getByRole('checkbox'))
    .evaluateAll(
      (targets: HTMLElement[], minSize) =>
        targets
          .filter(
            target =>
              Math.min(target.offsetWidth, target.offsetHeight) < minSize,
          )
          .map(target => target.ariaLabel ?? target.innerText),
      MIN_TARGET_SIZE,
    );
}

export async function auditState(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  async function expectNone(fault: string, search: Promise<string[]>) {
    expect.soft(await search, `${fault} in state="${name}"`).toEqual([]);
  }

  await applyVariant(phone, SMALL_LARGE_TEXT);
  await expectNone('overflow with large text', listOverflowingTexts(page));
  await expectNone('split words with large text', listSplitWords(page));

  // The narrowest common width that keeps the side-by-side layouts.
  await applyVariant(phone, { ...DARK, width: 360 });
  await expectNone('split words', listSplitWords(page));
  await expectNone('overflow', listOverflowingTexts(page));
  await expectNone('dark axe violations', listAxeViolations(page));

  await applyVariant(phone, LIGHT);
  await expectNone('light axe violations', listAxeViolations(page));
  await expectNone('small targets', listSmallTargets(page));
  await expectNone('raw translation keys', listRawKeys(page));
}
