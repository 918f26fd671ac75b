import { test } from './support/fixtures';
import {
  createOtherTasks,
  createStartedTask,
  getDayTime,
  getHardTaskFields,
  getWindow,
  LONG_NAME,
} from './support/sampleTasks';

test('first load', async ({ app, page, phone, recordState }) => {
  const releaseRequests = await app.holdRequests(/api\/tasks/);
  await phone.signIn();
  await recordState('list-loading', app.getLoadingIndicator());

  await phone.setDeviceState({ network: 'airplane' });
  releaseRequests();
  await recordState('list-error', app.getText('tasks:unreachable.list'));

  await phone.setDeviceState({ network: 'online' });
  await recordState('list-empty', app.getText('tasks:list.empty'));

  await page.route(/tasks\/history/, route => route.abort());
  await app.openTab('done');
  await recordState(
    'list-done-error',
    app.getText('tasks:unreachable.history'),
  );

  await page.unroute(/tasks\/history/);
  await app.pressButton('retry');
  await recordState('list-done-empty', app.getText('tasks:list.emptyDone'));
});

test('a working day', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  await createStartedTask(createTask, backOffice);
  await createOtherTasks(createTask);
  await phone.signIn();
  const progress = app.getText('tasks:progress', { current: 1, total: 4 });
  await recordState('list-today', progress, { isLong: true });

  await app.openTab('done');
  await recordState('list-done', page.getByText('Bairro Alto Duplex'));

  await app.openTab('upcoming');
  await recordState('list-upcoming', page.getByText('Chiado Design Flat'));

  await phone.setDeviceState({ network: 'airplane' });
  await app.pressButton('tasks:action.acceptNamed', {
    name: 'Villa Monte Estoril',
  });
  await app.getText('tasks:send.waiting').waitFor();
  await app.getBusyButton().waitFor({ state: 'hidden' });
  await recordState('list-offline', app.getText('tasks:list.offline'), {
    isLong: true,
  });
});

test('back-office changes', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  await createTask(getWindow(1, 10, 13));
  await phone.setDeviceState({ notificationsPermission: 'undetermined' });
  await phone.signIn();
  await app.getText('notifications:prompt.title').waitFor();
  await recordState('list-free-day', app.getText('tasks:list.emptyToday'));
  await app.pressButton('notifications:prompt.dismiss');

  const task = await createTask(getHardTaskFields());
  await recordState('list-banner', page.getByTestId('notification-banner'));

  await app.pressButton('notifications:banner.dismiss');
  await recordState('list-hard-data', page.getByText(LONG_NAME), {
    isLong: true,
  });

  await createTask({
    ...getWindow(0, 8, 10),
    status: 'completed',
    completedAt: getDayTime(0, 10),
  });
  await backOffice.cancelTask(task.id);
  await app.getText('tasks:list.allDone').waitFor();
  await recordState(
    'list-all-done-toast',
    app.getText('tasks:removal.cancelled'),
  );
});
