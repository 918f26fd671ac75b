import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../src/services/NotificationService';
import { consumeField, openOtherApp, type Device } from './device';
import { requestPermission } from './prompts';

export function createNotificationStandIn(device: Device): NotificationService {
  function getPermission(): Promise<NotificationPermission> {
    const status = device.getState().notificationsPermission;
    return Promise.resolve(
      status === 'granted' || status === 'undetermined' ? status : 'denied',
    );
  }

  function listOtherNotifications(id: string): LocalNotification[] {
    return device.getState().notifications.filter(other => other.id !== id);
  }

  return {
    getPermission,
    async requestPermission() {
      await requestPermission(device, 'notifications');
      return getPermission();
    },
    openSettings: () =>
      openOtherApp(device, { target: 'notification_settings' }),
    async displayNotification(notification) {
      // Without permission the OS drops the notification and reports no error.
      if ((await getPermission()) === 'granted') {
        device.setState(state => ({
          notifications: [
            notification,
            ...listOtherNotifications(notification.id),
          ],
          notificationLog: [...state.notificationLog, notification],
        }));
      }
    },
    cancelNotification(id) {
      device.setState({ notifications: listOtherNotifications(id) });
      return Promise.resolve();
    },
    cancelAllNotifications() {
      device.setState({ notifications: [] });
      return Promise.resolve();
    },
    onPress: handler =>
      consumeField(device, 'pendingNotificationPress', handler),
  };
}
