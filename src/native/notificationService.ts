import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { CrashReportService } from '../services/CrashReportService';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../services/NotificationService';
import type { PushPayload } from '../services/PushService';
import { ANDROID_NOTIFICATION_STYLE } from './androidNotificationStyle';
import { createBufferedEmitter } from './bufferedEmitter';

const TASK_CHANNEL_ID = 'tasks';

const notificationDataSchema = z.object({
  type: z.enum([
    'task_assigned',
    'task_updated',
    'task_cancelled',
    'task_batch',
  ]),
  taskId: z.string(),
  /** Unique per display, unlike the notification id, which is reused. */
  displayId: z.string(),
});

async function convertPermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(TASK_CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

// The library renders the title and body as HTML on Android.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function displayNotification({
  id,
  title,
  body,
  channelName,
  payload,
}: LocalNotification): Promise<void> {
  // Creating an existing channel renames it, which follows a language change.
  await notifee.createChannel({
    id: TASK_CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: payload ? { ...payload, displayId: createUuid() } : {},
    android: { ...ANDROID_NOTIFICATION_STYLE, channelId: TASK_CHANNEL_ID },
    ios: { sound: 'default' },
  });
}

export function createNotificationService(
  crashReports: CrashReportService,
): NotificationService {
  const presses = createBufferedEmitter<PushPayload>();
  const pressedDisplayIds = new Set<string>();

  // One tap can arrive both as an event and as the initial notification.
  function emitPress(notification: Notification | undefined): void {
    const { data } = notificationDataSchema.safeParse(notification?.data);
    if (data && !pressedDisplayIds.has(data.displayId)) {
      pressedDisplayIds.add(data.displayId);
      presses.emit({ type: data.type, taskId: data.taskId });
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  notifee.getInitialNotification().then(
    initial => emitPress(initial?.notification),
    error => crashReports.reportError(error, 'getInitialNotification'),
  );

  return {
    getPermission: () =>
      notifee.getNotificationSettings().then(convertPermission),
    requestPermission: () =>
      notifee.requestPermission().then(convertPermission),
    // The library's function does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    displayNotification,
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
    onPress: presses.subscribe,
  };
}
