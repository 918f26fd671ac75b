import type { Page } from '@playwright/test';
import { expect, getTimeFromNow, test } from './support/fixtures';
import { getButton } from './support/site';

const EMPTY_LIST_TEXT = 'No tasks yet – new ones arrive by notification';
const NEW_TASK_TITLE = 'New task: Alfama River Loft';

function getBanner(page: Page) {
  return page.getByTestId('notification-banner');
}

test.beforeEach(async ({ page, phone }) => {
  await phone.signIn();
  await page.getByText(EMPTY_LIST_TEXT).waitFor();
});

test('acceptance check 1: a plain SQL insert notifies, and the tap opens the assigned task', async ({
  backOffice,
  page,
  phone,
  worker,
}) => {
  const property = await backOffice.createProperty();
  await phone.setDeviceState({ appStatus: 'background' });

  await backOffice.runQuery(
    `INSERT INTO tasks (property_id, worker_id, window_start, window_end)
     VALUES ($1, $2, now(), now() + interval '2 hours')`,
    [property.id, worker.id],
  );
  await phone.tapNotification(NEW_TASK_TITLE);

  await expect(
    page.getByRole('heading', { name: property.name }),
  ).toBeVisible();
  await expect(page.getByTestId('task-heading')).toContainText('Assigned');
  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a task inserted while the socket is down notifies exactly once afterwards', async ({
  backOffice,
  createTask,
  phone,
}) => {
  await phone.setDeviceState({ appStatus: 'background', network: 'no_signal' });
  const task = await createTask();

  await phone.setDeviceState({ network: 'online' });
  await phone.expectDeviceField('notificationLog').not.toEqual([]);
  await phone.setDeviceState({ backgroundFetchCount: 1 });
  // The notification of a later change follows any duplicate of the first.
  await backOffice.rescheduleTask(task.id, 30);

  await phone
    .expectDeviceField('notificationLog')
    .toMatchObject([
      { title: NEW_TASK_TITLE },
      { title: 'New time: Alfama River Loft' },
    ]);
});

test('a batch of assignments gives one notification', async ({
  backOffice,
  phone,
  worker,
}) => {
  const property = await backOffice.createProperty();
  await phone.setDeviceState({ appStatus: 'background' });

  await backOffice.runQuery(
    `INSERT INTO tasks (property_id, worker_id, window_start, window_end)
     SELECT $1, $2, now() + day * interval '1 day', now() + day * interval '25 hours'
     FROM generate_series(1, 5) AS day`,
    [property.id, worker.id],
  );

  await phone
    .expectDeviceField('notificationLog')
    .toMatchObject([{ title: '5 new tasks' }]);
});

test('the open app shows a banner that opens the task', async ({
  createTask,
  page,
}) => {
  await createTask();

  await getBanner(page).getByText(NEW_TASK_TITLE).click();

  await expect(getButton(page, 'Accept')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test("the banner of next week's batch opens Upcoming", async ({
  backOffice,
  page,
  worker,
}) => {
  const property = await backOffice.createProperty();
  await backOffice.runQuery(
    `INSERT INTO tasks (property_id, worker_id, window_start, window_end)
     VALUES ($1, $2, $3, $4), ($1, $2, $3, $4)`,
    [property.id, worker.id, getTimeFromNow(10_000), getTimeFromNow(10_120)],
  );

  await getBanner(page).getByText('2 new tasks').click();

  await expect(
    page.getByRole('tab', { name: /^Upcoming/, selected: true }),
  ).toBeVisible();
});

test("the notification of next week's batch opens Upcoming at cold start", async ({
  createTask,
  page,
  phone,
}) => {
  const window = {
    windowStart: getTimeFromNow(10_000),
    windowEnd: getTimeFromNow(10_120),
  };
  await phone.setDeviceState({ appStatus: 'background', network: 'airplane' });
  const task = await createTask(window);
  await createTask(window);
  await phone.setDeviceState({ network: 'online' });
  await phone.expectDeviceField('notifications').toHaveLength(1);
  await expect.poll(() => phone.readAppStorage()).toContain(task.propertyId);
  await phone.killApp();

  await phone.tapNotification('2 new tasks');

  await expect(
    page.getByRole('tab', { name: /^Upcoming/, selected: true }),
  ).toBeVisible();
});

test('sign-in records the device, and sign-out removes it', async ({
  backOffice,
  page,
  worker,
}) => {
  async function getDeviceIds() {
    const [row] = await backOffice.runQuery(
      'SELECT push_device_ids FROM workers WHERE id = $1',
      [worker.id],
    );
    return row.pushDeviceIds;
  }
  await expect.poll(getDeviceIds).toHaveLength(1);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect.poll(getDeviceIds).toEqual([]);
});

test('deactivation ends the session and clears what the OS shows', async ({
  backOffice,
  createTask,
  phone,
  worker,
}) => {
  await phone.setDeviceState({ appStatus: 'background' });
  await createTask();
  await phone.expectDeviceField('notifications').toHaveLength(1);

  await backOffice.updateRow('workers', worker.id, { active: false });

  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({
      credentials: null,
      foregroundService: null,
      notifications: [],
    });
});
