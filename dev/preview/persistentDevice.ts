import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEVICE_STATE_KEY } from '../standIns/browser/storageNames';
import { PROCESS_END_STATE, watchField, type Device } from '../standIns/device';
import type { DeviceState, NetworkMode } from '../standIns/deviceState';
import { DEVICE_ID_COOKIE, DISCONNECT_PATH, NETWORK_COOKIE } from './protocol';

declare global {
  interface Window {
    /** Set on the top window, for the app's frame and for tests. */
    device?: Device;
  }
}

function applyNetworkMode(mode: NetworkMode): void {
  document.cookie = `${NETWORK_COOKIE}=${mode}; path=/`;
  if (mode !== 'online') {
    void fetch(DISCONNECT_PATH, { method: 'POST', keepalive: true });
  }
}

/** Loads the device from localStorage, and keeps it and the gateway up to date. */
export function loadDevice(initialState: DeviceState): Device {
  const device: Device = createStore(
    persist(() => initialState, { name: DEVICE_STATE_KEY }),
  );
  // Loading the page starts a new app process.
  device.setState({ ...PROCESS_END_STATE, appStatus: 'active' });

  document.cookie = `${DEVICE_ID_COOKIE}=${crypto.randomUUID()}; path=/`;
  applyNetworkMode(device.getState().network);
  watchField(device, 'network', applyNetworkMode);

  window.device = device;
  return device;
}

/** The parent window's device, with subscriptions that end with this frame. */
export function connectToParentDevice(): Device {
  const device = window.parent.device!;
  return {
    ...device,
    subscribe(listener) {
      const unsubscribe = device.subscribe(listener);
      window.addEventListener('pagehide', unsubscribe);
      return unsubscribe;
    },
  };
}
