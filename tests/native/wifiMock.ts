// react-native-wifi-reborn with its patch.
import { Platform } from 'react-native';
import { createMockState } from './mockState';

export const wifiState = createMockState(() => ({
  isEnabled: true,
  isInRange: true,
  isPromptAccepted: true,
  currentSsid: null as string | null,
  savedNetworks: [] as any[],
}));

function requirePlatform(platform: string) {
  if (Platform.OS !== platform) {
    throw new TypeError('undefined is not a function');
  }
}

export default {
  isEnabled: async () => wifiState.isEnabled,

  async getCurrentWifiSSID() {
    if (wifiState.currentSsid === null) {
      throw new Error('Not connected or connecting.');
    }
    return wifiState.currentSsid;
  },

  // Resolves once the suggestion is stored; the OS joins later, if at all.
  async suggestWifiNetwork([{ ssid, password = '', isWpa3 }]) {
    requirePlatform('android');
    if (password === null || /[^ -~]/.test(password)) {
      throw new Error('Invalid network suggestion.');
    }
    wifiState.savedNetworks.push({ ssid, password, isWpa3 });
    const { isEnabled, isInRange, isPromptAccepted } = wifiState;
    if (isEnabled && isInRange && isPromptAccepted) {
      setTimeout(() => (wifiState.currentSsid = ssid), 5000);
    }
    return 'suggestions_added';
  },

  async connectToProtectedSSIDOnce(ssid, password, _isWep, joinOnce) {
    requirePlatform('ios');
    if (wifiState.currentSsid === ssid) {
      return;
    }
    if (!wifiState.isPromptAccepted || /[^ -~]/.test(password)) {
      throw new Error('The configuration was refused.');
    }
    wifiState.savedNetworks.push({ ssid, password, joinOnce });
    if (!wifiState.isEnabled || !wifiState.isInRange) {
      throw new Error(`Unable to connect to /${ssid}`);
    }
    wifiState.currentSsid = ssid;
  },

  // Resolves before the OS has disconnected from a removed network.
  async removeAllNetworks() {
    const { currentSsid, savedNetworks } = wifiState;
    if (savedNetworks.some(({ ssid }) => ssid === currentSsid)) {
      setTimeout(() => (wifiState.currentSsid = null), 1500);
    }
    wifiState.savedNetworks = [];
  },
};
