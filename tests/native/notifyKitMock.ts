import { AppState, Platform } from 'react-native';
import { createMockState } from './mockState';

export const AndroidImportance = { LOW: 2, HIGH: 4 };
export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};
export const EventType = { DISMISSED: 0, PRESS: 1, DELIVERED: 3 };

export const notifyState = createMockState(() => ({
  authorizationStatus: AuthorizationStatus.AUTHORIZED,
  channels: new Map(),
  isChannelBlocked: false,
  displayed: new Map(),
  initialNotification: null as any,
  onForegroundEvent: null as any,
  onBackgroundEvent: null as any,
  serviceRunner: null as any,
  isServiceRunning: false,
  /** Android runs JavaScript timers in the background while this is true. */
  isServiceTaskActive: false,
  serviceStopCount: 0,
  openedSettings: [] as string[],
}));

const isAndroid = () => Platform.OS === 'android';

function startService(notification) {
  if (AppState.currentState !== 'active') {
    throw new Error(
      'startForegroundService() not allowed due to mAllowStartForeground false',
    );
  }
  if (!notifyState.isServiceRunning) {
    notifyState.isServiceRunning = true;
    notifyState.isServiceTaskActive = true;
    notifyState
      .serviceRunner(notification)
      .then(() => (notifyState.isServiceTaskActive = false));
  }
}

async function openAndroidSettings(name: string) {
  if (isAndroid()) {
    notifyState.openedSettings.push(name);
  }
}

export default {
  async createChannel(channel) {
    if (!isAndroid()) {
      return '';
    }
    notifyState.channels.set(channel.id, channel);
    return channel.id;
  },
  async displayNotification(notification) {
    if (
      isAndroid() &&
      !notifyState.channels.has(notification.android.channelId)
    ) {
      return;
    }
    if (notification.android.asForegroundService) {
      startService(notification);
    }
    notifyState.displayed.set(notification.id, notification);
  },
  cancelDisplayedNotification: async id =>
    void notifyState.displayed.delete(id),
  cancelDisplayedNotifications: async () => notifyState.displayed.clear(),

  getNotificationSettings: async () => ({
    authorizationStatus: notifyState.authorizationStatus,
  }),
  async requestPermission() {
    if (
      notifyState.authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ) {
      notifyState.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    }
    return { authorizationStatus: notifyState.authorizationStatus };
  },
  isChannelBlocked: async () => isAndroid() && notifyState.isChannelBlocked,

  async getInitialNotification() {
    const notification = notifyState.initialNotification;
    notifyState.initialNotification = null;
    return notification && { notification };
  },
  onForegroundEvent: handler => (notifyState.onForegroundEvent = handler),
  onBackgroundEvent: handler => (notifyState.onBackgroundEvent = handler),

  registerForegroundService: runner => (notifyState.serviceRunner = runner),
  async stopForegroundService() {
    notifyState.isServiceRunning = false;
    notifyState.serviceStopCount++;
  },

  isBatteryOptimizationEnabled: async () => isAndroid(),
  openBatteryOptimizationSettings: () => openAndroidSettings('battery'),
  openNotificationSettings: () => openAndroidSettings('notifications'),
};
