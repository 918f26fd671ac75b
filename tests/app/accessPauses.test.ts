import { MAX_PROMPT_DURATION_MS } from '../../src/sync/site/accessPanel';
import { ACCESS_ROUTE, createGrantResponse } from '../support/site';
import { installFakeTimers, startSiteSession } from '../support/siteSession';

const DECLINED_PROMPT = { subject: 'wifi', isAllowed: false } as const;

installFakeTimers();

it.each(['inactive', 'background'] as const)(
  'shows the SSID after a Wi-Fi prompt that made the app %s',
  async appStatus => {
    const site = await startSiteSession({}, { wifiAnswer: 'ask' });
    const panel = await site.openPanel();
    await site.setDeviceState({ appStatus });
    expect(panel.getView()).toEqual({ status: 'hidden' });

    await site.setDeviceState({ prompt: DECLINED_PROMPT });
    await site.setDeviceState({ appStatus: 'active' });

    expect(panel.getState()).toMatchObject({
      view: { status: 'granted' },
      joinStatus: 'failed',
    });
    expect(site.onJoinFailure).toHaveBeenCalledTimes(1);
    expect(site.server.getRequests(ACCESS_ROUTE)).toHaveLength(1);
  },
);

it('checks the location again after a long pause during a join', async () => {
  const site = await startSiteSession({}, { wifiAnswer: 'ask' });
  const panel = await site.openPanel();
  jest.setSystemTime(Date.now() + MAX_PROMPT_DURATION_MS + 1);

  await site.setDeviceState({ location: 'far', prompt: DECLINED_PROMPT });

  expect(panel.getView()).toMatchObject({ refusal: { reason: 'too_far' } });
});

it('does not repeat a declined Wi-Fi prompt on a later check', async () => {
  const site = await startSiteSession({}, { wifiAnswer: 'deny' });
  const panel = await site.openPanel();

  await panel.runCheck();

  expect(site.onJoinFailure).toHaveBeenCalledTimes(1);
});

it('does not repeat a declined permission prompt', async () => {
  const site = await startSiteSession(
    {},
    { locationPermission: 'undetermined', permissionAnswer: 'deny' },
  );
  const getCurrentLocation = jest.spyOn(
    site.services.geolocation,
    'getCurrentLocation',
  );

  await site.openPanel();

  expect(getCurrentLocation).toHaveBeenCalledTimes(1);
});

it('continues the check after an allowed permission prompt', async () => {
  const site = await startSiteSession(
    {},
    { locationPermission: 'undetermined' },
  );

  const panel = await site.openPanel();

  expect(panel.getView().status).toBe('granted');
});

describe('while the access request is running', () => {
  let site, panel, sendResponse;

  beforeEach(async () => {
    site = await startSiteSession();
    const response = new Promise(resolve => {
      sendResponse = async () => {
        resolve(createGrantResponse());
        await jest.advanceTimersByTimeAsync(0);
      };
    });
    site.server.setRoute(ACCESS_ROUTE, () => response);
    panel = await site.openPanel();
  });

  it('keeps secrets that arrive in the background hidden', async () => {
    await site.setDeviceState({ appStatus: 'background' });

    await sendResponse();
    await site.setDeviceState({ appStatus: 'active' });

    expect(panel.getView()).toEqual({ status: 'hidden' });
  });

  it('does not use the fix from before a long pause', async () => {
    await site.setDeviceState({ appStatus: 'background', location: 'far' });
    jest.setSystemTime(Date.now() + MAX_PROMPT_DURATION_MS + 1);

    await site.setDeviceState({ appStatus: 'active' });
    await sendResponse();

    expect(panel.getView()).toMatchObject({ refusal: { reason: 'too_far' } });
  });

  it('joins no network after the panel was closed', async () => {
    panel.close();

    await sendResponse();

    expect(site.device.getState().savedWifiNetworks).toEqual([]);
  });
});
