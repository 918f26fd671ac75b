import { getDistanceM } from '../../src/domain/proximity';
import { createDevice, pressNotification } from './device';
import type { DeviceState } from './deviceState';
import { createDeviceStandIns } from './deviceStandIns';

const NETWORK = { ssid: 'Loft', password: 'tejo', security: 'WPA' } as const;
const NOTIFICATION = {
  id: 'notification-1',
  title: 'New task',
  body: 'Loft',
  channelName: 'Tasks',
  payload: { type: 'task_assigned', taskId: 'task-1' },
} as const;

function createFixture(overrides: Partial<DeviceState> = {}) {
  const device = createDevice(overrides);
  return { device, ...createDeviceStandIns(device) };
}

it.each([
  ['near', 50],
  ['far', 5000],
] as const)(
  'puts a %s fix %i m from the origin',
  async (location, expectedM) => {
    const locationOrigin = { lat: 52.4948, lng: 13.4253 };
    const { geolocation } = createFixture({ location, locationOrigin });

    const { fix } = await geolocation.getCurrentLocation(100);

    expect(getDistanceM(fix, locationOrigin)).toBeCloseTo(expectedM, 0);
  },
);

it('keeps the app inactive until a prompt is answered', async () => {
  const { device, appState, wifi } = createFixture({ wifiAnswer: 'ask' });

  const joining = wifi.joinNetwork(NETWORK);
  expect(appState.getStatus()).toBe('inactive');
  device.setState({ prompt: { subject: 'wifi', isAllowed: false } });

  expect(await joining).toBe(false);
  expect(appState.getStatus()).toBe('active');
});

it('saves an allowed network that is out of range, without its password', async () => {
  const { device, wifi } = createFixture({ isWifiInRange: false });

  expect(await wifi.joinNetwork(NETWORK)).toBe(false);

  expect(device.getState().savedWifiNetworks).toEqual([
    { ssid: 'Loft', security: 'WPA' },
  ]);
});

it('rejects calendar reads without permission', async () => {
  const { calendar } = createFixture({ calendarPermission: 'denied' });

  await expect(calendar.listWritableCalendars()).rejects.toThrow('denied');
});

it('drops a notification without permission', async () => {
  const { device, notifications } = createFixture({
    notificationsPermission: 'undetermined',
  });

  await notifications.displayNotification(NOTIFICATION);

  expect(device.getState().notifications).toEqual([]);
});

it('delivers the tap that launched the app once', () => {
  const { device, notifications } = createFixture({ isAppRunning: false });
  const handler = jest.fn();

  pressNotification(device, NOTIFICATION);
  notifications.onPress(handler);
  notifications.onPress(handler);

  expect(handler.mock.calls).toEqual([[NOTIFICATION.payload]]);
});
