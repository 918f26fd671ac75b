import type { PushPayload } from './PushService';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The user-visible name of the Android channel. */
  channelName: string;
  /** Null when a tap only opens the app. */
  payload: PushPayload | null;
}

export interface NotificationService {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Reports each tap once. A tap that precedes the first handler, such as the
   * one that launched the app, is delivered when that handler subscribes.
   */
  onPress(handler: (payload: PushPayload) => void): Unsubscribe;
}
