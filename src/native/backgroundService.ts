import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import type {
  BackgroundService,
  ForegroundServiceText,
} from '../services/BackgroundService';
import { ANDROID_NOTIFICATION_STYLE } from './androidNotificationStyle';

const SERVICE_CHANNEL_ID = 'connection';
const SERVICE_NOTIFICATION_ID = 'connection';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

// The OS throttles or terminates an app that leaves a task unfinished.
async function runFetchTask(
  taskId: string,
  handler: () => Promise<void>,
): Promise<void> {
  try {
    await handler();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Sets what Android runs for a background fetch when the app has no activity. */
export function registerHeadlessFetch(handler: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runFetchTask(taskId, handler);
    }
  });
}

async function displayServiceNotification(
  text: ForegroundServiceText,
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: SERVICE_CHANNEL_ID,
    name: text.channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: SERVICE_NOTIFICATION_ID,
    title: text.title,
    body: text.body,
    android: {
      ...ANDROID_NOTIFICATION_STYLE,
      channelId,
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
    },
  });
}

export function createBackgroundService(): BackgroundService {
  let isServiceRequested = false;
  let finishServiceTask: (() => void) | undefined;
  let pendingStart: Promise<void> = Promise.resolve();

  // JavaScript timers keep running in the background until this promise settles.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
        if (!isServiceRequested) {
          resolve();
        }
      }),
  );

  return {
    async startForegroundService(text) {
      if (Platform.OS !== 'android') {
        return;
      }
      isServiceRequested = true;
      pendingStart = displayServiceNotification(text);
      try {
        await pendingStart;
      } catch (error) {
        // Android 12 and later refuse a start from the background.
        if (AppState.currentState === 'active') {
          throw error;
        }
      }
    },

    async stopForegroundService() {
      // Stopping a service that never started briefly shows a notification.
      if (!isServiceRequested) {
        return;
      }
      isServiceRequested = false;
      // A start that is still in progress would otherwise follow the stop.
      await Promise.allSettled([pendingStart]);
      if (!isServiceRequested) {
        finishServiceTask?.();
        await notifee.stopForegroundService();
      }
    },

    async startBackgroundFetch(handler) {
      try {
        await BackgroundFetch.configure(
          FETCH_CONFIG,
          taskId => void runFetchTask(taskId, handler),
          taskId => BackgroundFetch.finish(taskId),
        );
      } catch (error) {
        // iOS rejects when the user turned Background App Refresh off.
        const status = await BackgroundFetch.status();
        if (status === BackgroundFetch.STATUS_AVAILABLE) {
          throw error;
        }
      }
    },

    async stopBackgroundFetch() {
      await BackgroundFetch.stop();
    },

    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
