import { expect, test } from './support/fixtures';
import {
  openPhotoScreen,
  openSyncStatus,
  takePhotos,
} from './support/photoSteps';
import { getButton, openTask } from './support/site';

test('an offline Start of a task that was moved is undone and explained', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'accepted' });
  await phone.signIn();
  await openTask(page, task.id);
  await phone.setDeviceState({ network: 'airplane' });
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').waitFor();
  await backOffice.rescheduleTask(task.id, 300);

  await phone.setDeviceState({ network: 'online' });

  await expect(
    page.getByRole('alert').filter({ hasText: 'too early' }),
  ).toContainText('Alfama River Loft');
  await expect(page.getByText(/You can start from/)).toBeVisible();
});

test.describe('unsent photos of a cancelled task', () => {
  test.beforeEach(async ({ page, phone, createTask, backOffice }) => {
    const task = await createTask({ status: 'in_progress' });
    await phone.signIn();
    await openPhotoScreen(page, task.id);
    await phone.setDeviceState({ network: 'airplane' });
    await takePhotos(page, 'before', 2);
    await backOffice.cancelTask(task.id);
    await phone.setDeviceState({ network: 'online' });
    await expect(page.getByRole('alert')).toContainText('Task cancelled');
  });

  test('stay in the sync status across a restart', async ({ page, phone }) => {
    await phone.restartApp();

    await openSyncStatus(page);

    await expect(
      page.getByText('The task is no longer on your list'),
    ).toBeVisible();
    await expect(
      getButton(page, /^Before photo \d, Not sent$/).locator('img'),
    ).toHaveCount(2);
  });

  test('are deleted on request', async ({ page }) => {
    await openSyncStatus(page);

    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(
      page.getByRole('heading', { name: 'Everything is sent' }),
    ).toBeVisible();
  });
});
