import { getPhotoSection } from '../support/photoSteps';
import { openTask } from '../support/site';
import { expect, test } from './support/fixtures';
import {
  createOtherTasks,
  createStartedTask,
  LONG_TEXT,
  tickItems,
} from './support/sampleTasks';

test('checklist', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const startedTask = await createStartedTask(createTask, backOffice);
  const section = 'Guest bathroom on the second floor, next to the terrace';
  const acceptedTask = await createTask({
    status: 'accepted',
    property: { checklist: [{ section, text: LONG_TEXT, required: true }] },
  });
  await phone.signIn();
  await openTask(page, acceptedTask.id);
  await app.pressButton('checklist:title');
  await recordState(
    'checklist-not-started',
    app.getText('checklist:notStarted'),
    { isLong: true },
  );

  await backOffice.runQuery(
    'DELETE FROM checklist_items WHERE property_id = $1',
    [acceptedTask.propertyId],
  );
  await recordState('checklist-empty', app.getText('checklist:empty'));

  await phone.restartApp();
  await openTask(page, startedTask.id);
  await app.pressButton('checklist:title');
  await app.waitForThumbnails(1);
  await recordState('checklist', page.getByRole('checkbox').first(), {
    isLong: true,
  });

  await app.pressButton('photos:referenceLabel', {
    item: 'Fold towels on the bed',
  });
  await page.getByRole('dialog').locator('img').waitFor({ state: 'attached' });
  await recordState('checklist-example', app.getText('photos:referenceTitle'));
});

test('completion', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createStartedTask(createTask, backOffice);
  await createOtherTasks(createTask);
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('tasks:action.complete');
  await recordState(
    'confirm-missing',
    app.getText('tasks:confirm.missing', { count: 2 }),
    { isLong: true },
  );

  await backOffice.addTaskPhotos(task, 'after', 3);
  await tickItems(backOffice, task, [5]);
  await recordState('confirm-ready', app.getText('tasks:confirm.ready'));

  await app.pressButton('tasks:confirm.submit');
  await app.getText('tasks:completed.sent').waitFor();
  await app.getButton('tasks:completed.showTasks').click({ trial: true });
  await recordState('completed', app.getText('tasks:completed.title'), {
    isLong: true,
  });

  await app.pressButton('tasks:completed.showTasks');
  await app.openTab('done');
  await openTask(page, task.id);
  await app.waitForThumbnails(7);
  await recordState('detail-completed', page.getByTestId('task-heading'), {
    isLong: true,
  });

  await app.pressButton('checklist:title');
  await recordState('checklist-completed', app.getText('checklist:readOnly'));
});

test('offline completion', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before');
  await phone.signIn();
  await openTask(page, task.id);
  await phone.setDeviceState({ network: 'airplane' });
  await app.pressButton('photos:addPhotos');
  await getPhotoSection(page, 'after').waitFor();
  await app.pressButton('photos:source.camera');
  await app.getButton('photos:photoLabel.after', { number: 1 }).waitFor();
  await app.pressButton('back');
  await app.pressButton('tasks:action.complete');
  await app.pressButton('tasks:confirm.submit');
  await recordState(
    'completed-offline',
    app.getText('tasks:completed.unsentPhotos', { count: 1 }),
  );

  await phone.deletePhotoFiles();
  await phone.setDeviceState({ network: 'online' });
  await app.dismissToast();
  await recordState(
    'completed-blocked',
    app.getText('tasks:completed.blocked.title'),
  );

  await app.pressButton('back');
  await recordState('detail-failed-photo', app.getButton('tasks:send.review'));
});

test('refused completion', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before');
  await backOffice.addTaskPhotos(task, 'after');
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('tasks:detail.reportProblem');
  await page.getByRole('radio').first().click();
  await app.pressButton('back');
  await recordState('detail-report-draft', app.getText('tasks:send.heldBack'));

  await app.pressButton('tasks:action.complete');
  await app.getButton('tasks:confirm.submit').click({ trial: true });
  await recordState('confirm-report-draft', app.getText('tasks:send.heldBack'));

  await phone.setDeviceState({ network: 'airplane' });
  await app.pressButton('tasks:confirm.submit');
  await app.getText('tasks:completed.title').waitFor();
  await backOffice.runQuery(
    "DELETE FROM task_photos WHERE task_id = $1 AND kind = 'after'",
    [task.id],
  );
  await phone.setDeviceState({ network: 'online' });
  await app.dismissToast();
  await recordState(
    'completed-refused',
    app.getText('tasks:completed.refused.title'),
  );

  await backOffice.addTaskPhotos(task, 'after');
  await app.pressButton('tasks:completed.refused.action');
  await app.pressButton('tasks:action.complete');
  await app.pressButton('tasks:confirm.submit');
  await app.getButton('tasks:completed.showTasks').click({ trial: true });
  await recordState(
    'completed-report-draft',
    app.getText('tasks:send.heldBack'),
  );
  await expect(app.getText('tasks:completed.sent')).toBeHidden();
});
