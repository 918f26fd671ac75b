import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalNotification } from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import {
  INITIAL_DEVICE_STATE,
  type DeviceState,
  type OpenedLink,
} from './deviceState';

/** The store that drives every stand-in. */
export type Device = StoreApi<DeviceState>;

export function createDevice(overrides: Partial<DeviceState> = {}): Device {
  return createStore(() => ({ ...INITIAL_DEVICE_STATE, ...overrides }));
}

export function watchField<Field extends keyof DeviceState>(
  device: Device,
  field: Field,
  handler: (value: DeviceState[Field]) => void,
): Unsubscribe {
  // A handler can set state while others are still being notified, so the
  // store's own previous state would report one change twice.
  let lastValue = device.getState()[field];
  return device.subscribe(() => {
    const value = device.getState()[field];
    if (value !== lastValue) {
      lastValue = value;
      handler(value);
    }
  });
}

/** Delivers the field's current and later values once each, and clears it. */
export function consumeField<
  Field extends 'pendingUrl' | 'pendingNotificationPress',
>(
  device: Device,
  field: Field,
  handler: (value: NonNullable<DeviceState[Field]>) => void,
): Unsubscribe {
  function deliverValue(): void {
    const value = device.getState()[field];
    if (value) {
      device.setState({ [field]: null });
      handler(value);
    }
  }
  const unsubscribe = watchField(device, field, deliverValue);
  deliverValue();
  return unsubscribe;
}

export function waitForState(
  device: Device,
  predicate: (state: DeviceState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = device.subscribe(checkState);
    function checkState(): void {
      if (predicate(device.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

/** Uses no timer when `latencyMs` is 0, so it also resolves under fake timers. */
export async function waitForLatency(device: Device): Promise<void> {
  const { latencyMs } = device.getState();
  if (latencyMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
  }
}

export function openApp(device: Device): void {
  device.setState({
    isAppRunning: true,
    appStatus: 'active',
    isNotificationShadeOpen: false,
  });
}

/** The fields that do not outlive the app's process. */
export const PROCESS_END_STATE = {
  prompt: null,
  foregroundService: null,
} satisfies Partial<DeviceState>;

export function killApp(device: Device): void {
  device.setState({ ...PROCESS_END_STATE, isAppRunning: false });
}

/** Another app comes to the front, and stays there until `openApp`. */
export function openOtherApp(device: Device, link: OpenedLink): Promise<void> {
  device.setState(state => ({
    openedLinks: [...state.openedLinks, link],
    appStatus: 'background',
  }));
  return Promise.resolve();
}

export function pressNotification(
  device: Device,
  notification: LocalNotification,
): void {
  device.setState(state => ({
    notifications: state.notifications.filter(
      ({ id }) => id !== notification.id,
    ),
    pendingNotificationPress: notification.payload,
  }));
  openApp(device);
}
