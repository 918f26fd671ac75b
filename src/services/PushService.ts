import type { ForegroundServiceText } from './BackgroundService';
import type { Unsubscribe } from './Unsubscribe';

export interface PushPayload {
  /** The server never sends "task_batch": it is a notification of several tasks, with the earliest one's id. */
  type: 'task_assigned' | 'task_updated' | 'task_cancelled' | 'task_batch';
  taskId: string;
}

/** What the push transport needs from the signed-in worker's session. */
export interface PushRegistration {
  getToken(): Promise<string>;
  /** Records this device in the worker's pushDeviceIds. */
  recordDevice(): Promise<void>;
  /** Fetches the task list and sends queued work. Never rejects. */
  synchronize(): Promise<void>;
  /** In the app's current language. */
  getForegroundServiceText(): ForegroundServiceText;
  onLanguageChange(handler: () => void): Unsubscribe;
}

export interface PushService {
  /** Starts delivery for the signed-in worker. */
  register(registration: PushRegistration): Promise<void>;
  unregister(): Promise<void>;
  onMessage(handler: (payload: PushPayload) => void): Unsubscribe;
  /** Reports taps on notifications. A tap while no handler is subscribed, as at launch or while signed out, goes to the next one. */
  onOpen(handler: (payload: PushPayload) => void): Unsubscribe;
}
