import { DEFAULT_SECRET } from '../dev/backend/properties';
import { expect, test } from './support/fixtures';
import { getButton, openAccess, openTask } from './support/site';

const { accessCode, wifiSsid } = DEFAULT_SECRET;
const GRANTS_QUERY = 'SELECT * FROM access_grants WHERE task_id = $1';

test.describe('an accepted task', () => {
  let taskId: string;

  test.beforeEach(async ({ page, phone, createTask }) => {
    taskId = (await createTask({ status: 'accepted' })).id;
    await phone.signIn();
    await openTask(page, taskId);
  });

  test('acceptance check 5: far from the property', async ({
    page,
    phone,
    backOffice,
  }) => {
    await phone.setDeviceState({ location: 'far' });

    const panel = await openAccess(page);

    await expect(panel).toContainText('5.0 km away');
    await expect(panel).toContainText('Move within 200 m of the property');
    await expect(panel).not.toContainText(accessCode);
    expect(await backOffice.runQuery(GRANTS_QUERY, [taskId])).toEqual([]);
  });

  test('acceptance check 6: near the property', async ({
    page,
    backOffice,
  }) => {
    const panel = await openAccess(page);

    await expect(panel.getByText(accessCode)).toBeInViewport();
    await expect(panel.getByText(wifiSsid)).toBeInViewport();
    expect(await backOffice.runQuery(GRANTS_QUERY, [taskId])).toEqual([
      expect.objectContaining({
        accuracyM: 20,
        distanceM: expect.closeTo(50, 0),
      }),
    ]);
  });

  test('acceptance check 7: location denied', async ({ page, phone }) => {
    await phone.setDeviceState({
      locationPermission: 'undetermined',
      permissionAnswer: 'deny',
    });

    const panel = await openAccess(page);

    await expect(panel).toContainText('Location needed to show access details');
    await expect(getButton(panel, 'Settings')).toBeVisible();
    await expect(panel).not.toContainText(accessCode);
    await expect(panel).not.toContainText(wifiSsid);
  });

  for (const [deviceState, title, action, target] of [
    [
      { locationPermission: 'blocked' },
      'Location needed to show access details',
      'Settings',
      'app_settings',
    ],
    [
      { locationPermission: 'approximate' },
      'Precise location needed',
      'Settings',
      'app_settings',
    ],
    [
      { location: 'off' },
      'Location is turned off',
      'Turn on location',
      'location_settings',
    ],
  ] as const) {
    test(`"${title}" leads to the settings and checks again on return`, async ({
      page,
      phone,
    }) => {
      await phone.setDeviceState(deviceState);
      const panel = await openAccess(page);
      await expect(panel).toContainText(title);

      await getButton(panel, action).click();
      await phone.expectDeviceField('openedLinks').toEqual([{ target }]);
      await phone.setDeviceState({
        locationPermission: 'granted',
        location: 'near',
      });
      await phone.openApp();

      await expect(panel).toContainText(accessCode);
    });
  }

  for (const [deviceState, title, action] of [
    [
      { location: 'imprecise' },
      "Your location isn't exact enough",
      'Check again',
    ],
    [{ location: 'timeout' }, "Couldn't find your location", 'Check again'],
    [{ network: 'captive_portal' }, "Couldn't get the access details", 'Retry'],
  ] as const) {
    test(`"${title}" recovers with "${action}"`, async ({ page, phone }) => {
      await phone.setDeviceState(deviceState);
      const panel = await openAccess(page);
      await expect(panel).toContainText(title);

      await phone.setDeviceState({ location: 'near', network: 'online' });
      await getButton(panel, action).click();

      await expect(panel).toContainText(accessCode);
    });
  }

  test('"Show again" works without a connection', async ({ page, phone }) => {
    const panel = await openAccess(page);
    await expect(panel).toContainText('Connected');
    await phone.setDeviceState({
      appStatus: 'background',
      network: 'airplane',
    });
    await phone.openApp();

    await getButton(panel, 'Show again').click();

    await expect(panel).toContainText(accessCode);
  });

  test('a reassignment closes the open panel', async ({ page, backOffice }) => {
    const panel = await openAccess(page);
    await expect(panel).toContainText(accessCode);

    await backOffice.reassignTask(taskId, (await backOffice.createWorker()).id);

    await expect(panel).toBeHidden();
    expect(await page.content()).not.toContain(accessCode);
  });

  test('Directions opens the maps app at the property', async ({
    page,
    phone,
  }) => {
    await getButton(page, 'Directions').click();

    await phone.expectDeviceField('openedLinks').toEqual([
      {
        target: 'directions',
        destination: { lat: 38.7117, lng: -9.1268, label: 'Alfama River Loft' },
      },
    ]);
  });
});

test('an assigned task is accepted in the panel', async ({
  page,
  phone,
  createTask,
}) => {
  const task = await createTask();
  await phone.signIn();
  await openTask(page, task.id);
  const panel = await openAccess(page);

  await getButton(panel, 'Accept task').click();

  await expect(panel).toContainText(accessCode);
});

test('a property without a secret leads to a problem report', async ({
  page,
  phone,
  createTask,
}) => {
  const task = await createTask({
    status: 'accepted',
    property: { secret: null },
  });
  await phone.signIn();
  await openTask(page, task.id);
  const panel = await openAccess(page);
  await expect(panel).toContainText('No access code on file');

  await getButton(panel, 'Report a problem').click();

  await expect(panel).toBeHidden();
  await expect(getButton(page, 'Send to coordinator')).toBeVisible();
});

test('a long code fits a small phone with large text', async ({
  page,
  phone,
  createTask,
}) => {
  const longCode = 'WM-1234567890-1234567890#';
  const task = await createTask({
    status: 'accepted',
    property: { secret: { accessCode: longCode } },
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.setDeviceState({ textScale: 1.5 });
  await phone.signIn();
  await openTask(page, task.id);

  const code = (await openAccess(page)).getByText(longCode);

  await expect(code).toBeInViewport({ ratio: 1 });
  expect(await code.evaluate(node => node.scrollWidth - node.clientWidth)).toBe(
    0,
  );
});
