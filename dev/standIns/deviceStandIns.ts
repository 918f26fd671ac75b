import type { ConnectivityService } from '../../src/services/ConnectivityService';
import type { CrashReportService } from '../../src/services/CrashReportService';
import type { Services } from '../../src/services/Services';
import { createBackgroundStandIn } from './background';
import { createCalendarStandIn } from './calendar';
import { createCredentialStandIn } from './credentials';
import { watchField, type Device } from './device';
import { createGeolocationStandIn } from './geolocation';
import { createLinkStandIn } from './links';
import { createNotificationStandIn } from './notifications';
import { createWifiStandIn } from './wifi';

export type DeviceStandIns = Omit<
  Services,
  | 'config'
  | 'map'
  | 'photoFiles'
  | 'photoPicker'
  | 'push'
  | 'storage'
  | 'uploads'
>;

function createConnectivityStandIn(device: Device): ConnectivityService {
  return {
    onChange(handler) {
      const reportState = (): void =>
        handler(device.getState().network !== 'airplane');
      const unsubscribe = watchField(device, 'network', reportState);
      reportState();
      return unsubscribe;
    },
  };
}

function createCrashReportStandIn(device: Device): CrashReportService {
  return {
    reportError(error, operation) {
      const stack = error instanceof Error ? (error.stack ?? '') : '';
      const report = { operation, message: String(error), stack };
      device.setState(state => ({
        crashReports: [...state.crashReports, report],
      }));
    },
  };
}

/** The stand-ins that run anywhere: in the browser, in Jest and in plain Node. */
export function createDeviceStandIns(device: Device): DeviceStandIns {
  return {
    appState: {
      getStatus: () => device.getState().appStatus,
      onChange: handler => watchField(device, 'appStatus', handler),
    },
    background: createBackgroundStandIn(device),
    calendar: createCalendarStandIn(device),
    connectivity: createConnectivityStandIn(device),
    crashReports: createCrashReportStandIn(device),
    credentials: createCredentialStandIn(device),
    geolocation: createGeolocationStandIn(device),
    links: createLinkStandIn(device),
    locale: {
      getLanguageTags: () => device.getState().languageTags,
      uses24HourClock: () => device.getState().uses24HourClock,
    },
    notifications: createNotificationStandIn(device),
    wifi: createWifiStandIn(device),
  };
}
