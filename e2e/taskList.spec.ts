import { expect, getTimeFromNow, test } from './support/fixtures';
import { getButton, openTask } from './support/site';

const ACCEPT_BUTTON = 'Accept Alfama River Loft';
const DAY_MINUTES = 24 * 60;

test('acceptance check 2: one-tap accept', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask();
  await phone.signIn();

  await getButton(page, ACCEPT_BUTTON).click();

  await expect
    .poll(() => backOffice.findTask(task.id), { timeout: 5_000 })
    .toMatchObject({ status: 'accepted', acceptedAt: expect.any(Date) });
  await expect(page.getByTestId(`task-row-${task.id}`)).toContainText(
    'Accepted',
  );
});

test('acceptance check 8: offline accept', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask();
  const row = page.getByTestId(`task-row-${task.id}`);
  await phone.signIn();
  await row.waitFor();
  await phone.setDeviceState({ network: 'airplane' });
  await expect(page.getByText('Offline – showing saved tasks')).toBeVisible();

  await getButton(page, ACCEPT_BUTTON).click();

  await expect(row).toContainText('Accepted');
  await expect(row).toContainText("Will be sent when you're online");
  expect(await backOffice.findTask(task.id)).toMatchObject({
    status: 'assigned',
  });

  await phone.setDeviceState({ network: 'online' });

  await expect
    .poll(() => backOffice.findTask(task.id))
    .toMatchObject({ status: 'accepted' });
  await expect(row).not.toContainText(/Will be sent|Sending/);
});

test('a task that is cancelled while open closes its screens and says so', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openTask(page, task.id);
  await getButton(page, 'Complete').click();
  await getButton(page, 'Confirm').waitFor();

  await backOffice.cancelTask(task.id);

  await expect(page.getByRole('alert')).toContainText('Task cancelled');
  await expect(page.getByText(/^No tasks yet/)).toBeVisible();
});

test('a task that is reassigned while open closes its screen and says so', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'accepted' });
  const colleague = await backOffice.createWorker();
  await phone.signIn();
  await openTask(page, task.id);
  await getButton(page, 'Start').waitFor();

  await backOffice.reassignTask(task.id, colleague.id);

  await expect(page.getByRole('alert')).toContainText(
    'no longer assigned to you',
  );
  await expect(page.getByText(/^No tasks yet/)).toBeVisible();
});

test('Done pages through the history to the oldest task, which opens', async ({
  page,
  phone,
  createTask,
}) => {
  const taskIds: string[] = [];
  // Six tasks of the synced week, and three history pages.
  for (let ageDays = 1; ageDays <= 70; ageDays += 1) {
    const windowStart = getTimeFromNow(-ageDays * DAY_MINUTES);
    const property = { name: `Flat ${ageDays}` };
    const task = await createTask({
      status: 'completed',
      windowStart,
      completedAt: windowStart,
      property,
    });
    taskIds.push(task.id);
  }
  const oldestTaskId = taskIds.at(-1)!;
  await phone.signIn();
  await page.getByRole('tab', { name: 'Done' }).click();

  await expect(async () => {
    await page.getByTestId('task-list-done').evaluate(list => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(page.getByTestId(`task-row-${oldestTaskId}`)).toBeVisible({
      timeout: 500,
    });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await openTask(page, oldestTaskId);

  await expect(page.getByRole('heading', { name: 'Flat 70' })).toBeVisible();
});
