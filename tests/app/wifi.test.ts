import { createRefusal } from '../support/scriptedServer';
import { ACCESS_ROUTE, createGrantResponse, SECRETS } from '../support/site';
import {
  flushPromises,
  installFakeTimers,
  startSiteSession,
} from '../support/siteSession';
import { createPhoto } from '../support/taskScreens';

let site;

function getSavedSsids(): string[] {
  return site.device.getState().savedWifiNetworks.map(({ ssid }) => ssid);
}

installFakeTimers();

beforeEach(async () => {
  site = await startSiteSession({ status: 'in_progress' });
});

it.each([
  ['WPA3', 'password', { security: 'WPA3', password: 'password' }],
  ['OPEN', 'outdated', { security: 'OPEN', password: null }],
  [null, 'password', { security: 'WPA', password: 'password' }],
  [null, null, { security: 'OPEN', password: null }],
] as const)(
  'joins with wifiSecurity=%s and wifiPassword=%s',
  async (wifiSecurity, wifiPassword, expected) => {
    site.server.setRoute(ACCESS_ROUTE, () =>
      createGrantResponse({ wifiSecurity, wifiPassword }),
    );
    const joinNetwork = jest.spyOn(site.services.wifi, 'joinNetwork');

    await site.openPanel();

    expect(joinNetwork.mock.calls).toEqual([
      [{ ssid: SECRETS.wifiSsid, ...expected }],
    ]);
  },
);

it('joins nothing for a property without Wi-Fi', async () => {
  site.server.setRoute(ACCESS_ROUTE, () =>
    createGrantResponse({ wifiSsid: null }),
  );

  const panel = await site.openPanel();

  expect(panel.getState()).toMatchObject({
    view: { status: 'granted' },
    joinStatus: 'idle',
  });
});

it('saves no network whose owner cannot be stored', async () => {
  await site.setDeviceState({ isDiskFull: true });

  await site.openPanel();

  expect(getSavedSsids()).toEqual([]);
  expect(site.onJoinFailure).toHaveBeenCalled();
});

it('removes a network that the OS saves after sign-out', async () => {
  await site.setDeviceState({ wifiAnswer: 'ask' });
  await site.openPanel();
  await site.getRuntime().signOut();

  await site.setDeviceState({ prompt: { subject: 'wifi', isAllowed: true } });

  expect(getSavedSsids()).toEqual([]);
});

describe('with a saved network', () => {
  let panel;

  beforeEach(async () => {
    panel = await site.openPanel();
    expect(getSavedSsids()).toEqual([SECRETS.wifiSsid]);
  });

  it("replaces it with the next task's network, which outlives the first task", async () => {
    site.server.setRoute(ACCESS_ROUTE, () =>
      createGrantResponse({ wifiSsid: 'Next' }),
    );
    await site.openPanel(site.otherTask.id);

    site.editTask({ status: 'completed' });
    await site.synchronize();

    expect(getSavedSsids()).toEqual(['Next']);
  });

  it('stays connected when the panel opens again', async () => {
    const removeNetworks = jest.spyOn(site.services.wifi, 'removeNetworks');

    await site.openPanel();

    expect(removeNetworks).not.toHaveBeenCalled();
  });

  it('erases the grant at a queued Complete, and removes the network at its confirmation', async () => {
    site.editTask({ photos: [createPhoto('before'), createPhoto('after')] });
    await site.synchronize();
    site.server.isReachable = false;

    await site.getSession().commands.transitionTask(site.task.id, 'complete');
    await flushPromises();
    expect(panel.getView().refusal).toEqual({ reason: 'completed' });
    expect(getSavedSsids()).toEqual([SECRETS.wifiSsid]);

    site.server.isReachable = true;
    await site.synchronize();
    expect(getSavedSsids()).toEqual([]);
  });

  it.each([
    ['leaves the list', null],
    ['is reset to assigned', { status: 'assigned' }],
  ])('removes it when the task %s', async (_description, changes) => {
    site.editTask(changes);

    await site.synchronize();

    expect(getSavedSsids()).toEqual([]);
  });

  it('keeps it across a restart, until the task is completed', async () => {
    await site.restartProcess();
    expect(getSavedSsids()).toEqual([SECRETS.wifiSsid]);

    site.editTask({ status: 'completed' });
    await site.synchronize();

    expect(getSavedSsids()).toEqual([]);
  });

  it('retries a failed removal at the next sync', async () => {
    const removeNetworks = jest
      .spyOn(site.services.wifi, 'removeNetworks')
      .mockRejectedValue(new Error('Wi-Fi is busy'));
    site.editTask(null);
    await site.synchronize();

    removeNetworks.mockRestore();
    await site.synchronize();

    expect(getSavedSsids()).toEqual([]);
  });

  it('removes it on sign-out', async () => {
    await site.getRuntime().signOut();

    expect(getSavedSsids()).toEqual([]);
  });

  it('removes it when the server ends the session', async () => {
    site.server.setRoute('GET /tasks', () =>
      createRefusal(401, 'unauthorized'),
    );

    await site.synchronize();

    expect(getSavedSsids()).toEqual([]);
  });
});
