import type { AppStatus } from '../../src/services/AppStateService';
import type { ForegroundServiceText } from '../../src/services/BackgroundService';
import type { DeviceCalendar } from '../../src/services/CalendarService';
import type { Credentials } from '../../src/services/CredentialService';
import type { Destination } from '../../src/services/LinkService';
import type { LocalNotification } from '../../src/services/NotificationService';
import type { PushPayload } from '../../src/services/PushService';
import type { WifiNetwork } from '../../src/services/WifiService';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** In "no_signal" and "captive_portal" the OS still reports a connection. */
export type NetworkMode =
  'online' | 'airplane' | 'no_signal' | 'captive_portal';

export type PermissionName =
  'location' | 'camera' | 'calendar' | 'notifications';

/**
 * A request prompts in "undetermined", and is refused in "denied" and
 * "blocked". "approximate" applies to location only.
 */
export type PermissionStatus =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked';

/** "ask" draws the prompt and waits for a tap. */
export type PromptAnswer = 'ask' | 'allow' | 'deny';

export interface Prompt {
  subject: PermissionName | 'wifi';
  isAllowed: boolean | null;
}

export interface StoredCalendarEvent {
  id: string;
  calendarId: string;
  title: string;
  /** ISO 8601. */
  start: string;
  end: string;
  location: string;
}

export type OpenedLink =
  | { target: 'directions'; destination: Destination }
  | { target: `${'app' | 'location' | 'notification' | 'battery'}_settings` };

/** Everything about the simulated phone that is outside the app. JSON only. */
export interface DeviceState {
  /** The duration of a location fix, an OS prompt, a camera shot and a calendar call. */
  latencyMs: number;
  isAppRunning: boolean;
  appStatus: AppStatus;
  network: NetworkMode;
  /** An upload reports partial progress, and continues when this turns false. */
  isUploadStalled: boolean;

  languageTags: string[];
  uses24HourClock: boolean;
  colorScheme: 'system' | 'light' | 'dark';
  textScale: number;

  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  calendarPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  permissionAnswer: PromptAnswer;
  prompt: Prompt | null;

  location: 'near' | 'far' | 'imprecise' | 'timeout' | 'off';
  /** The point that `location` is relative to; null follows `mapCenter`. */
  locationOrigin: Coordinates | null;
  /** The center of the map that the app showed last. */
  mapCenter: Coordinates;
  hasMapsKey: boolean;
  hasMapsApp: boolean;
  /** The map throws while it renders. */
  isMapFailing: boolean;

  camera:
    | 'working'
    | 'cancelled'
    | 'unavailable'
    | 'failed'
    | 'corrupt'
    | 'kills_app';
  cameraScene: 'alternating' | 'messy' | 'tidy';
  cameraShotCount: number;
  isDiskFull: boolean;
  /** A "stalled" read continues when the value changes. */
  storageRead: 'working' | 'stalled' | 'failing';

  wifiAnswer: PromptAnswer;
  isWifiInRange: boolean;
  savedWifiNetworks: Omit<WifiNetwork, 'password'>[];

  calendars: DeviceCalendar[];
  calendarEvents: StoredCalendarEvent[];

  notifications: LocalNotification[];
  /** Every notification displayed, including replaced and cancelled ones. */
  notificationLog: LocalNotification[];
  isNotificationShadeOpen: boolean;
  pendingNotificationPress: PushPayload | null;

  isBatteryRestricted: boolean;
  foregroundService: ForegroundServiceText | null;
  /** Incrementing it runs the app's background fetch handler. */
  backgroundFetchCount: number;

  credentials: Credentials | null;
  isKeychainFailing: boolean;

  openedLinks: OpenedLink[];
  pendingUrl: string | null;
  crashReports: { operation: string; message: string; stack: string }[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  latencyMs: 0,
  isAppRunning: true,
  appStatus: 'active',
  network: 'online',
  isUploadStalled: false,

  languageTags: ['en-GB'],
  uses24HourClock: true,
  colorScheme: 'system',
  textScale: 1,

  locationPermission: 'granted',
  cameraPermission: 'granted',
  calendarPermission: 'granted',
  notificationsPermission: 'granted',
  permissionAnswer: 'allow',
  prompt: null,

  location: 'near',
  locationOrigin: null,
  mapCenter: { lat: 38.7117, lng: -9.1268 },
  hasMapsKey: true,
  hasMapsApp: true,
  isMapFailing: false,

  camera: 'working',
  cameraScene: 'alternating',
  cameraShotCount: 0,
  isDiskFull: false,
  storageRead: 'working',

  wifiAnswer: 'allow',
  isWifiInRange: true,
  savedWifiNetworks: [],

  calendars: [
    { id: 'personal', title: 'Personal', source: 'Phone', isPrimary: true },
    { id: 'work', title: 'Work', source: 'example.com', isPrimary: false },
  ],
  calendarEvents: [],

  notifications: [],
  notificationLog: [],
  isNotificationShadeOpen: false,
  pendingNotificationPress: null,

  isBatteryRestricted: false,
  foregroundService: null,
  backgroundFetchCount: 0,

  credentials: null,
  isKeychainFailing: false,

  openedLinks: [],
  pendingUrl: null,
  crashReports: [],
};
