import { expect, test } from '@playwright/test';
import {
  listAxeViolations,
  listOverflowingTexts,
  listRawKeys,
  listSmallTargets,
  listSplitWords,
} from './audit';

test.describe('the screen audit', () => {
  test('finds low contrast', async ({ page }) => {
    await page.setContent('<p style="color: #ddd">Pale text</p>');

    expect(await listAxeViolations(page)).toContainEqual(
      expect.stringMatching(/^color-contrast/),
    );
  });

  test('finds clipped text', async ({ page }) => {
    await page.setContent(
      '<p style="width: 40px; overflow: hidden">Benachrichtigung</p><p>Fits</p>',
    );

    expect(await listOverflowingTexts(page)).toEqual(['Benachrichtigung']);
  });

  test('finds a split word', async ({ page }) => {
    await page.setContent(
      '<p style="width: 60px; overflow-wrap: break-word">Per Benachrichtigung.</p>',
    );

    expect(await listSplitWords(page)).toEqual(['Benachrichtigung']);
  });

  test('finds a small target', async ({ page }) => {
    await page.setContent('<button style="height: 40px">Annehmen</button>');

    expect(await listSmallTargets(page)).toEqual(['Annehmen']);
  });

  test('finds a raw key in a label, and a placeholder', async ({ page }) => {
    await page.setContent(
      '<button aria-label="list.offline"></button><p>From {{time}}</p>',
    );

    expect(await listRawKeys(page)).toEqual(['list.offline', '{{time}}']);
  });
});
