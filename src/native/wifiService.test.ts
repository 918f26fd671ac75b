import {
  describeEachPlatform,
  describePlatform,
} from '../../tests/native/platforms';
import { wifiState } from '../../tests/native/wifiMock';
import { ANDROID_JOIN_TIMEOUT_MS, createWifiService } from './wifiService';

const NETWORK = { ssid: 'Alfama', password: 'tejo-2024', security: 'WPA' };

async function joinNetwork(overrides = {}) {
  const result = createWifiService().joinNetwork({ ...NETWORK, ...overrides });
  await jest.advanceTimersByTimeAsync(ANDROID_JOIN_TIMEOUT_MS);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describeEachPlatform(() => {
  it('resolves true once the phone is on the network', async () => {
    expect(await joinNetwork()).toBe(true);
    expect(wifiState.currentSsid).toBe('Alfama');
  });

  it('saves nothing when the phone is already on the network', async () => {
    wifiState.currentSsid = 'Alfama';
    expect(await joinNetwork()).toBe(true);
    expect(wifiState.savedNetworks).toEqual([]);
  });

  it.each(['isPromptAccepted', 'isInRange', 'isEnabled'])(
    'resolves false when %s is false',
    async condition => {
      wifiState[condition] = false;
      expect(await joinNetwork()).toBe(false);
    },
  );

  it('resolves false when the phone stays on another network', async () => {
    Object.assign(wifiState, { currentSsid: 'Cafe', isInRange: false });
    expect(await joinNetwork()).toBe(false);
  });

  it('resolves false for a passphrase that the OS refuses', async () => {
    expect(await joinNetwork({ password: 'coração-2024' })).toBe(false);
  });

  it('ignores the password of an open network', async () => {
    expect(await joinNetwork({ security: 'OPEN' })).toBe(true);
    expect(wifiState.savedNetworks).toMatchObject([{ password: '' }]);
  });

  it('does not join a protected network as an open one', async () => {
    expect(await joinNetwork({ password: null })).toBe(false);
    expect(wifiState.savedNetworks).toEqual([]);
  });

  it('removes a network that an earlier process saved', async () => {
    await joinNetwork();
    await createWifiService().removeNetworks();
    expect(wifiState.savedNetworks).toEqual([]);
  });

  it('rejoins a network that was removed just before', async () => {
    await joinNetwork();
    await createWifiService().removeNetworks();
    expect(await joinNetwork()).toBe(true);
    expect(wifiState.currentSsid).toBe('Alfama');
  });
});

describePlatform('android', () => {
  it('marks a WPA3 suggestion', async () => {
    await joinNetwork({ security: 'WPA3' });
    expect(wifiState.savedNetworks).toMatchObject([{ isWpa3: true }]);
  });
});

describePlatform('ios', () => {
  it('keeps the connection in the background', async () => {
    await joinNetwork();
    expect(wifiState.savedNetworks).toMatchObject([{ joinOnce: false }]);
  });
});
