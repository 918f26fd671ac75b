import { randomUUID } from 'node:crypto';
import { openTask } from '../support/site';
import { test } from './support/fixtures';
import {
  createStartedTask,
  getHardTaskFields,
  getWindow,
} from './support/sampleTasks';

test('task steps', async ({ app, page, phone, createTask, recordState }) => {
  const task = await createTask(getWindow(0, 12, 15));
  await phone.signIn();
  await openTask(page, task.id);
  const heading = page.getByTestId('task-heading');
  await recordState('detail-assigned', heading, { isLong: true });

  await app.pressButton('tasks:action.accept');
  await phone.setDeviceState({ calendarPermission: 'blocked' });
  await app.pressButton('site:calendar.add');
  await recordState(
    'detail-calendar-denied',
    app.getText('site:calendar.outcomes.denied'),
  );

  await app.dismissToast();
  await phone.setDeviceState({ calendarPermission: 'granted' });
  await app.pressButton('site:calendar.add');
  await recordState(
    'detail-calendar-added',
    app.getText('site:calendar.outcomes.added'),
  );

  await app.dismissToast();
  await phone.setDeviceState({ network: 'airplane' });
  await app.pressButton('tasks:action.start');
  await app.getButton('tasks:detail.takeBeforePhotos').waitFor();
  await recordState(
    'detail-started-offline',
    app.getText('tasks:send.waiting'),
  );
});

test('task content', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const startedTask = await createStartedTask(createTask, backOffice);
  const hardTask = await createTask({
    ...getHardTaskFields(),
    status: 'in_progress',
  });
  await backOffice.addTaskPhotos(hardTask, 'before', 30);
  const minimalTask = await createTask({
    ...getWindow(0, 17, 19),
    status: 'accepted',
    property: { name: 'T1', checkinInstructions: null, linenSettings: null },
  });
  await phone.setDeviceState({ hasMapsKey: false });
  await phone.signIn();
  const heading = page.getByTestId('task-heading');

  await openTask(page, startedTask.id);
  await app.waitForThumbnails(4);
  await recordState('detail-in-progress', heading, { isLong: true });

  await app.pressButton('back');
  await openTask(page, hardTask.id);
  await app.waitForThumbnails(3);
  await recordState('detail-hard-data', heading, { isLong: true });
  await recordState('detail-scrolled', app.getText('tasks:linen.bedType'));

  await app.pressButton('back');
  await openTask(page, minimalTask.id);
  await app.getText('tasks:detail.startFrom', { time: '16:00' }).waitFor();
  await recordState('detail-minimal-early', heading, { isLong: true });
});

test('task failures', async ({
  app,
  page,
  phone,
  createTask,
  recordState,
  allowedErrors,
}) => {
  allowedErrors.push(/isMapFailing=true/);
  const task = await createTask();
  await phone.setDeviceState({ isMapFailing: true });
  await phone.signIn();
  await page
    .getByTestId(`task-row-${task.id}`)
    .getByRole('button')
    .first()
    .click();
  await recordState('screen-error', app.getText('screenError.title'));

  await app.pressButton('back');
  const releaseRequests = await app.holdRequests(/api\/tasks/);
  await phone.setDeviceState({ pendingUrl: `nitida://tasks/${randomUUID()}` });
  await recordState('detail-loading', app.getLoadingIndicator());

  await phone.setDeviceState({ network: 'airplane' });
  releaseRequests();
  await recordState('detail-error', app.getText('tasks:unreachable.task'));
});
