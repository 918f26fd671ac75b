import { expect, type Locator, type Page } from '@playwright/test';
import type { PhotoKind } from '../../src/api/generated';
import { getButton, openTask } from './site';

export function getPhotoSection(page: Page, kind: PhotoKind): Locator {
  return page.getByTestId(`photos-${kind}`);
}

export function getThumbnails(page: Page, kind: PhotoKind): Locator {
  return getButton(getPhotoSection(page, kind), / photo \d+, /);
}

export async function openPhotoScreen(
  page: Page,
  taskId: string,
): Promise<void> {
  await openTask(page, taskId);
  await getButton(page, 'Add photos').click();
}

/** Waits for each thumbnail, which appears once its photo is stored. */
export async function takePhotos(
  page: Page,
  kind: PhotoKind,
  photoCount = 1,
): Promise<void> {
  const section = getPhotoSection(page, kind);
  await section.waitFor();
  const thumbnails = getThumbnails(page, kind);
  const initialCount = await thumbnails.count();
  for (let addedCount = 1; addedCount <= photoCount; addedCount += 1) {
    await getButton(section, 'Take photo').click();
    await expect(thumbnails).toHaveCount(initialCount + addedCount);
  }
}

/** From the task list. */
export async function openSyncStatus(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /still to send|Everything is sent|Sync status/).click();
}
