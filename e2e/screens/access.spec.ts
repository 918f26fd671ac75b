import type { DeviceState } from '../../dev/standIns/deviceState';
import { openTask } from '../support/site';
import { getTimeFromNow, test } from './support/fixtures';
import { LONG_NAME } from './support/sampleTasks';

const DEVICE_REFUSALS: Record<string, Partial<DeviceState>> = {
  too_far: { location: 'far' },
  denied: { locationPermission: 'denied' },
  blocked: { locationPermission: 'blocked' },
  approximate_only: { locationPermission: 'approximate' },
  location_off: { location: 'off' },
  imprecise: { location: 'imprecise' },
  timeout: { location: 'timeout' },
  unreachable: { network: 'airplane' },
};

test('granted access', async ({
  app,
  page,
  phone,
  createTask,
  recordState,
}) => {
  const task = await createTask({ status: 'accepted' });
  await phone.setDeviceState({ wifiAnswer: 'deny' });
  await phone.signIn();
  await openTask(page, task.id);
  const releaseRequests = await app.holdRequests(/\/access$/);
  await app.pressButton('site:openAccess');
  await recordState(
    'access-checking',
    app.getText('site:access.checking.title'),
  );

  releaseRequests();
  await recordState('access-wifi-failed', app.getText('site:wifi.joinFailed'));

  await app.dismissToast();
  await phone.setDeviceState({ wifiAnswer: 'allow' });
  await app.pressButton('site:wifi.join');
  await app.pressButton('site:wifi.showPassword');
  await recordState('access-granted', app.getText('site:wifi.joined'));

  await phone.setDeviceState({ appStatus: 'background' });
  await phone.openApp();
  await recordState('access-hidden', app.getText('site:access.hidden.title'));

  await phone.restartApp();
  await openTask(page, task.id);
  await page.route(/\/access$/, async route => {
    const details = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...details, expiresAt: getTimeFromNow(-1) },
    });
  });
  await app.pressButton('site:openAccess');
  await recordState(
    'access-expired',
    app.getText('site:access.refusals.expired.title'),
  );
});

test('refusals by the phone', async ({
  app,
  page,
  phone,
  createTask,
  recordState,
}) => {
  const task = await createTask({ status: 'accepted' });
  await phone.signIn();
  await openTask(page, task.id);

  for (const [reason, deviceState] of Object.entries(DEVICE_REFUSALS)) {
    await phone.setDeviceState({
      location: 'near',
      locationPermission: 'granted',
      ...deviceState,
    });
    await app.pressButton('site:openAccess');
    await recordState(
      `access-${reason.replace('_', '-')}`,
      app.getText(`site:access.refusals.${reason}.message`, { radius: 200 }),
    );
    await app.pressButton('close');
  }
});

test('refusals by the task', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createTask({
    property: { name: LONG_NAME, secret: null },
  });
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('site:openAccess');
  await recordState(
    'access-not-accepted',
    app.getText('site:access.refusals.not_accepted.title'),
  );

  await app.pressButton('site:access.acceptTask');
  await recordState(
    'access-no-secret',
    app.getText('site:access.refusals.no_secret.title'),
  );

  await app.refuseRequest(/\/access$/, 404, 'task_not_found');
  await app.pressButton('site:access.checkAgain');
  await recordState(
    'access-removed',
    app.getText('site:access.refusals.removed.title'),
  );

  await app.pressButton('close');
  await backOffice.insertRow('property_secrets', {
    propertyId: task.propertyId,
    accessCode: 'Gate 77412 Box WM-9931-AB#',
    wifiSsid: 'FRITZ!Box_7590_Ferienwohnung_OG2',
    wifiSecurity: 'OPEN',
  });
  await app.pressButton('site:openAccess');
  await app.getText('site:wifi.joined').waitFor();
  await recordState('access-hard-data', page.getByText('Gate 77412'));

  await backOffice.updateRow('tasks', task.id, { status: 'completed' });
  await recordState(
    'access-completed',
    app.getText('site:access.refusals.completed.title'),
  );
});
