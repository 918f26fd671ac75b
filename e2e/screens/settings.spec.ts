import { APP_DATABASE_NAME } from '../../dev/standIns/browser/storageNames';
import { openTask } from '../support/site';
import { test } from './support/fixtures';
import { LONG_NAME } from './support/sampleTasks';

test('settings', async ({
  app,
  page,
  phone,
  worker,
  recordState,
  allowedErrors,
}) => {
  allowedErrors.push(/disk is full/);
  await phone.signIn();
  await app.pressButton('settings');
  await recordState('settings', page.getByText(worker.email), { isLong: true });

  await app.pressButton('site:calendar.title');
  await recordState(
    'settings-calendar',
    app.getText('site:calendar.choiceHint'),
  );

  await phone.setDeviceState({ isDiskFull: true });
  await page.getByRole('radio', { name: 'Work' }).click();
  await recordState('settings-save-failed', app.getText('saveFailed'));

  await app.dismissToast();
  await phone.setDeviceState({ isDiskFull: false });
  await app.pressButton('settings:everythingSent');
  const name = app.translate('sync:everythingSent');
  await recordState('sync-empty', page.getByRole('heading', { name }));

  await phone.killApp();
  await page.evaluate(
    ({ databaseName, key }) =>
      new Promise(resolve => {
        const request = indexedDB.open(databaseName);
        request.onsuccess = ({ target }) => {
          const database = (target as IDBOpenDBRequest).result;
          const storeName = database.objectStoreNames[0];
          const transaction = database.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put('{"version":', key);
          transaction.oncomplete = () => resolve(database.close());
        };
      }),
    { databaseName: APP_DATABASE_NAME, key: `nitida/${worker.id}/queue` },
  );
  allowedErrors.push(/was quarantined/);
  await phone.openApp();
  await app.pressButton('settings');
  await app.pressButton('sync:title');
  await recordState('sync-unreadable', app.getText('sync:unreadableWork'));
});

test('unsent work', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createTask({
    status: 'accepted',
    property: { name: LONG_NAME },
  });
  await phone.setDeviceState({
    notificationsPermission: 'blocked',
    isBatteryRestricted: true,
  });
  await phone.signIn();
  await openTask(page, task.id);
  await phone.setDeviceState({ network: 'airplane' });
  await app.pressButton('tasks:action.start');
  await app.pressButton('tasks:detail.reportProblem');
  await page.getByRole('radio').first().click();
  await app.pressButton('back');
  await app.pressButton('photos:addPhotos');
  await app.pressButton('photos:source.camera');
  await app.waitForThumbnails(1);
  await phone.restartApp();
  await app.pressButton('settings');
  await recordState(
    'settings-warnings',
    app.getText('notifications:settings.offHint'),
    { isLong: true },
  );

  await app.pressButton('settings:signOut.action');
  await recordState(
    'settings-sign-out',
    app.getText('settings:signOut.unsentWarning', { count: 2 }),
  );

  await app.pressButton('cancel');
  await app.pressButton('settings:unsent', { count: 2 });
  await app.waitForThumbnails(1);
  await recordState('sync-offline', app.getText('sync:offline'), {
    isLong: true,
  });

  await backOffice.cancelTask(task.id);
  await phone.setDeviceState({ network: 'online' });
  await app.dismissToast();
  await recordState(
    'sync-task-removed',
    app.getText('sync:reason.task_removed'),
    { isLong: true },
  );

  await app.pressButton('back');
  await app.pressButton('back');
  await recordState(
    'list-failed-photo',
    app.getText('tasks:send.failed', { count: 1 }),
  );
});
