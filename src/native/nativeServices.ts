import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services/Services';
import { createSocketPushService } from '../sync/push/socketPushService';
import { createAppStateService } from './appStateService';
import { createBackgroundService } from './backgroundService';
import { loadBuildConfig } from './buildConfig';
import { createCalendarService } from './calendarService';
import { createConnectivityService } from './connectivityService';
import { createCrashReportService } from './crashReportService';
import { createCredentialService } from './credentialService';
import { createGeolocationService } from './geolocationService';
import { GooglePropertyMap } from './GooglePropertyMap';
import { createLinkService } from './linkService';
import { createLocaleService } from './localeService';
import { createNotificationService } from './notificationService';
import { createPhotoFileService } from './photoFileService';
import { createPhotoPickerService } from './photoPickerService';
import { createUploadService } from './uploadService';
import { createWifiService } from './wifiService';

/**
 * Call once, while the bundle is evaluated: the notification, link and
 * background services register handlers that the OS may call with no screen.
 */
export function createNativeServices(): Services {
  const { app: config, hasMapsKey, sentryDsn } = loadBuildConfig();
  const crashReports = createCrashReportService(sentryDsn);
  const pushDependencies = {
    config,
    crashReports,
    appState: createAppStateService(),
    background: createBackgroundService(),
    connectivity: createConnectivityService(config.apiUrl),
    notifications: createNotificationService(crashReports),
  };
  return {
    ...pushDependencies,
    calendar: createCalendarService(),
    credentials: createCredentialService(),
    geolocation: createGeolocationService(),
    links: createLinkService(crashReports),
    locale: createLocaleService(),
    // Mounting a Google map without a key crashes the process.
    map: { PropertyMap: hasMapsKey ? GooglePropertyMap : null },
    photoFiles: createPhotoFileService(),
    photoPicker: createPhotoPickerService(),
    push: createSocketPushService(pushDependencies),
    storage: AsyncStorage,
    uploads: createUploadService(),
    wifi: createWifiService(),
  };
}
