import type { AppConfig } from '../config/AppConfig';
import type { AppStateService } from './AppStateService';
import type { BackgroundService } from './BackgroundService';
import type { CalendarService } from './CalendarService';
import type { ConnectivityService } from './ConnectivityService';
import type { CrashReportService } from './CrashReportService';
import type { CredentialService } from './CredentialService';
import type { GeolocationService } from './GeolocationService';
import type { LinkService } from './LinkService';
import type { LocaleService } from './LocaleService';
import type { MapService } from './MapService';
import type { NotificationService } from './NotificationService';
import type { PhotoFileService } from './PhotoFileService';
import type { PhotoPickerService } from './PhotoPickerService';
import type { PushService } from './PushService';
import type { StorageService } from './StorageService';
import type { UploadService } from './UploadService';
import type { WifiService } from './WifiService';

/** Every device capability. Each entry point builds these once. */
export interface Services {
  config: AppConfig;
  appState: AppStateService;
  background: BackgroundService;
  calendar: CalendarService;
  connectivity: ConnectivityService;
  crashReports: CrashReportService;
  credentials: CredentialService;
  geolocation: GeolocationService;
  links: LinkService;
  locale: LocaleService;
  map: MapService;
  notifications: NotificationService;
  photoFiles: PhotoFileService;
  photoPicker: PhotoPickerService;
  push: PushService;
  storage: StorageService;
  uploads: UploadService;
  wifi: WifiService;
}
