import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openPhotoScreen } from './support/photoSteps';
import { getButton } from './support/site';

async function getPhotoWidth(page: Page): Promise<number> {
  const photo = page.getByRole('img', { name: 'Before photo 1' }).first();
  return Math.round((await photo.boundingBox())!.width);
}

test.beforeEach(async ({ page, phone, createTask, backOffice }) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before', 2);
  await phone.signIn();
  await openPhotoScreen(page, task.id);
  await getButton(page, 'Before photo 1, Sent').click();
  await expect.poll(() => getPhotoWidth(page)).toBe(390);
});

test('the viewer swipes to the next photo', async ({ page }) => {
  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 10 });
  await page.mouse.up();

  await expect(
    page.getByRole('heading', { name: 'Before · 2 of 2' }),
  ).toBeVisible();
});

test('the viewer zooms in on a double tap', async ({ page }) => {
  await page.mouse.dblclick(195, 420);

  await expect.poll(() => getPhotoWidth(page)).toBe(975);
});
