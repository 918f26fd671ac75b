import type { WifiService } from '../../src/services/WifiService';
import { waitForLatency, type Device } from './device';
import { showPrompt } from './prompts';

export function createWifiStandIn(device: Device): WifiService {
  return {
    async joinNetwork({ ssid, password, security }) {
      if (security !== 'OPEN' && !password) {
        return false;
      }
      if (!(await showPrompt(device, 'wifi', device.getState().wifiAnswer))) {
        return false;
      }
      // The OS saves an allowed network even when it is out of range.
      device.setState(state => ({
        savedWifiNetworks: [
          ...state.savedWifiNetworks.filter(saved => saved.ssid !== ssid),
          { ssid, security },
        ],
      }));
      await waitForLatency(device);
      const { isWifiInRange, network } = device.getState();
      return isWifiInRange && network !== 'airplane';
    },
    removeNetworks() {
      device.setState({ savedWifiNetworks: [] });
      return Promise.resolve();
    },
  };
}
