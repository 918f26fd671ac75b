import { expect, test } from './support/fixtures';
import { getButton, openTask } from './support/site';

test('acceptance check 3: complete without photos', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openTask(page, task.id);

  await getButton(page, 'Complete').click();

  await expect(page.getByText('2 things left')).toBeVisible();
  await expect(
    getButton(page, /^At least 1 before photo\s*Add$/),
  ).toBeVisible();
  await expect(getButton(page, /^At least 1 after photo\s*Add$/)).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  expect(await backOffice.findTask(task.id)).toMatchObject({
    status: 'in_progress',
  });
});

test('acceptance check 4: complete with photos', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before');
  await backOffice.addTaskPhotos(task, 'after');
  const thumbnail = getButton(page, /^Before photo 1/);
  await phone.signIn();
  await openTask(page, task.id);
  await thumbnail.click();
  await expect(getButton(page, 'Delete photo')).toBeVisible();
  await getButton(page, 'Close').click();

  await getButton(page, 'Complete').click();
  await getButton(page, 'Confirm').click();

  await expect
    .poll(() => backOffice.findTask(task.id))
    .toMatchObject({ status: 'completed' });
  await getButton(page, 'Back to my tasks').click();
  await page.getByRole('tab', { name: 'Done' }).click();
  await openTask(page, task.id);
  await thumbnail.click();
  await expect(getButton(page, 'Close')).toBeVisible();
  await expect(getButton(page, 'Delete photo')).toBeHidden();
});

test('a checklist done offline survives a restart and reaches the server with Complete', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const checklist = [
    { section: 'Kitchen', text: 'Empty the fridge', required: true },
    { section: 'Kitchen', text: 'Water the plants', required: false },
    { section: 'Bedroom', text: 'Check under the beds', required: true },
  ];
  const task = await createTask({
    status: 'accepted',
    property: { checklist },
  });
  await backOffice.addTaskPhotos(task, 'before');
  await backOffice.addTaskPhotos(task, 'after');
  await phone.signIn();
  await openTask(page, task.id);
  await phone.setDeviceState({ network: 'airplane' });

  await getButton(page, 'Start').click();
  await getButton(page, /^Checklist/).click();
  await page.getByRole('checkbox', { name: 'Empty the fridge' }).click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await phone.restartApp();
  await openTask(page, task.id);
  await getButton(page, 'Complete').click();
  await getButton(page, /^Check under the beds/).click();
  await page.getByRole('checkbox', { name: 'Check under the beds' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Completed, waiting to be sent')).toBeVisible();
  await phone.setDeviceState({ network: 'online' });

  await expect(
    page.getByText('Completed, and everything is sent'),
  ).toBeVisible();
  const checkedItems = await backOffice.runQuery(
    'SELECT text FROM completed_checklist_items WHERE task_id = $1 AND checked_at IS NOT NULL ORDER BY checked_at',
    [task.id],
  );
  expect(checkedItems).toEqual([
    { text: 'Empty the fridge' },
    { text: 'Check under the beds' },
  ]);
});
