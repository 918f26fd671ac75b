import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { WifiNetwork, WifiService } from '../services/WifiService';

export const ANDROID_JOIN_TIMEOUT_MS = 30_000;
const DISCONNECTION_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 1000;

// The library rejects while the phone is on no network.
function isConnectedTo(ssid: string): Promise<boolean> {
  return WifiManager.getCurrentWifiSSID().then(
    currentSsid => currentSsid === ssid,
    () => false,
  );
}

/** Resolves false when `condition` is still false after `timeoutMs`. */
async function waitUntil(
  condition: () => Promise<boolean>,
  timeoutMs: number,
): Promise<boolean> {
  // Counting polls excludes the time that the OS prompt pauses the timers.
  const pollCount = timeoutMs / POLL_INTERVAL_MS;
  for (let pollIndex = 0; pollIndex < pollCount; pollIndex++) {
    if (await condition()) {
      return true;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return condition();
}

// The OS disconnects some time after removeNetworks resolves, so one reading
// could report a connection that is about to end.
function waitForDisconnection(ssid: string): Promise<boolean> {
  return waitUntil(
    async () => !(await isConnectedTo(ssid)),
    DISCONNECTION_TIMEOUT_MS,
  );
}

// The library's connect functions bind the process to a network without
// internet access. A suggestion is an ordinary network that the OS may join.
async function joinOnAndroid(
  ssid: string,
  password: string,
  isWpa3: boolean,
): Promise<boolean> {
  await WifiManager.suggestWifiNetwork([{ ssid, password, isWpa3 }]);
  // A stored suggestion takes effect when the worker turns Wi-Fi on.
  return (
    (await WifiManager.isEnabled()) &&
    waitUntil(() => isConnectedTo(ssid), ANDROID_JOIN_TIMEOUT_MS)
  );
}

async function joinOnIos(ssid: string, password: string): Promise<boolean> {
  const isWep = false;
  // With joinOnce, iOS disconnects after 15 s in the background.
  const joinOnce = false;
  await WifiManager.connectToProtectedSSIDOnce(ssid, password, isWep, joinOnce);
  return true;
}

async function joinNetwork(network: WifiNetwork): Promise<boolean> {
  const { ssid, security } = network;
  const password = security === 'OPEN' ? '' : (network.password ?? '');
  // Both platforms treat an empty password as an open network, which anyone
  // could set up under this SSID.
  if (security !== 'OPEN' && password === '') {
    return false;
  }
  const isAlreadyConnected = !(await waitForDisconnection(ssid));
  if (isAlreadyConnected) {
    return true;
  }
  try {
    return await (Platform.OS === 'android'
      ? joinOnAndroid(ssid, password, security === 'WPA3')
      : joinOnIos(ssid, password));
  } catch {
    // The error is not reported, because its message can contain the SSID.
    return false;
  }
}

export function createWifiService(): WifiService {
  return {
    joinNetwork,
    // Added by patches/react-native-wifi-reborn+*.patch.
    removeNetworks: () => WifiManager.removeAllNetworks(),
  };
}
