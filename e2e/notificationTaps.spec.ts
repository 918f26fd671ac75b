import type { Page } from '@playwright/test';
import type { TaskRow } from '../dev/backend/rows';
import { expect, test } from './support/fixtures';

const NEW_TASK_TITLE = 'New task: Alfama River Loft';

function expectTaskDetail(page: Page, name = 'Alfama River Loft') {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

function getTaskLink(task: TaskRow) {
  return `nitida://tasks/${task.id}`;
}

test.describe('a notification tap', () => {
  let task: TaskRow;

  test.beforeEach(async ({ createTask, page, phone }) => {
    await phone.signIn();
    await page.getByText('No tasks yet').waitFor();
    await phone.setDeviceState({ appStatus: 'background' });
    task = await createTask();
    await phone.expectDeviceField('notifications').toHaveLength(1);
    await expect.poll(() => phone.readAppStorage()).toContain(task.propertyId);
  });

  test('opens the task at cold start', async ({ page, phone }) => {
    await phone.killApp();

    await phone.tapNotification(NEW_TASK_TITLE);

    await expectTaskDetail(page);
  });

  test('opens the task offline', async ({ page, phone }) => {
    await phone.killApp();
    await phone.setDeviceState({ network: 'airplane' });

    await phone.tapNotification(NEW_TASK_TITLE);

    await expectTaskDetail(page);
  });

  test('says that a deleted task was cancelled', async ({
    backOffice,
    page,
    phone,
  }) => {
    await phone.killApp();
    await backOffice.cancelTask(task.id);

    await phone.tapNotification(NEW_TASK_TITLE);

    await expect(page.getByRole('alert')).toContainText('Task cancelled');
    await expect(page.getByText('No tasks yet')).toBeVisible();
  });

  test('replaces another screen, and Back leads to the list', async ({
    page,
    phone,
  }) => {
    await phone.openApp();
    await page.getByRole('button', { name: 'Settings' }).click();

    await phone.tapNotification(NEW_TASK_TITLE);
    await expectTaskDetail(page);
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByTestId(`task-row-${task.id}`)).toBeVisible();
  });
});

test('a tap while signed out continues after sign-in', async ({
  createTask,
  page,
  phone,
}) => {
  const task = await createTask();
  await phone.setDeviceState({
    pendingNotificationPress: { type: 'task_assigned', taskId: task.id },
  });

  await phone.signIn();

  await expectTaskDetail(page);
});

test.describe('a link', () => {
  test('while signed out continues after sign-in', async ({
    createTask,
    page,
    phone,
  }) => {
    const task = await createTask();
    await phone.openApp();
    await page.getByRole('button', { name: 'Send code' }).waitFor();
    await phone.setDeviceState({ pendingUrl: getTaskLink(task) });

    await phone.signIn();

    await expectTaskDetail(page);
  });

  test('opens a task that is not yet cached, without a banner', async ({
    createTask,
    page,
    phone,
  }) => {
    await phone.signIn();
    await expect
      .poll(() => phone.readAppStorage())
      .toContain('cancelledTaskIds');
    await phone.killApp();
    const task = await createTask();

    await phone.setDeviceState({ pendingUrl: getTaskLink(task) });
    await phone.openApp();

    await expectTaskDetail(page);
    expect(await page.getByTestId('notification-banner').count()).toBe(0);
  });

  test('to an uncached task waits for the connection', async ({
    createTask,
    page,
    phone,
  }) => {
    await phone.signIn();
    await page.getByText('No tasks yet').waitFor();
    await phone.setDeviceState({ network: 'airplane' });
    const task = await createTask();

    await phone.setDeviceState({ pendingUrl: getTaskLink(task) });
    await expect(page.getByText("Couldn't load this task")).toBeVisible();
    await phone.setDeviceState({ network: 'online' });

    await expectTaskDetail(page);
  });

  test("closes another task's access sheet", async ({
    createTask,
    page,
    phone,
  }) => {
    const openTask = await createTask({ status: 'accepted' });
    const task = await createTask({ property: { name: 'Casa da Ribeira' } });
    await phone.setDeviceState({ pendingUrl: getTaskLink(openTask) });
    await phone.signIn();
    await page.getByRole('button', { name: 'Open access' }).click();
    await page.getByText('4821#').waitFor();

    await phone.setDeviceState({ pendingUrl: getTaskLink(task) });

    await expectTaskDetail(page, 'Casa da Ribeira');
    await expect(page.getByText('4821#')).toHaveCount(0);
  });
});
