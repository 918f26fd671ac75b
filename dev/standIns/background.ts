import type { BackgroundService } from '../../src/services/BackgroundService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { openOtherApp, watchField, type Device } from './device';

export function createBackgroundStandIn(device: Device): BackgroundService {
  let unsubscribeFromFetch: Unsubscribe | undefined;

  return {
    startForegroundService(text) {
      const { appStatus, foregroundService } = device.getState();
      // Android refuses a start from the background, but allows an update.
      if (appStatus !== 'background' || foregroundService) {
        device.setState({ foregroundService: text });
      }
      return Promise.resolve();
    },
    stopForegroundService() {
      device.setState({ foregroundService: null });
      return Promise.resolve();
    },
    startBackgroundFetch(handler) {
      unsubscribeFromFetch?.();
      unsubscribeFromFetch = watchField(
        device,
        'backgroundFetchCount',
        () => void handler(),
      );
      return Promise.resolve();
    },
    stopBackgroundFetch() {
      unsubscribeFromFetch?.();
      return Promise.resolve();
    },
    isBatteryRestricted: () =>
      Promise.resolve(device.getState().isBatteryRestricted),
    openBatterySettings: () =>
      openOtherApp(device, { target: 'battery_settings' }),
  };
}
