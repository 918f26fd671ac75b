import { useServices } from '../context/RuntimeContext';
import type { NotificationPermission } from '../services/NotificationService';
import { createErrorHandler } from '../sync/errorReporting';
import { useDeviceSetting } from './useDeviceSetting';

interface NotificationPermissionState {
  permission: NotificationPermission | undefined;
  /** Shows the OS prompt. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { crashReports, notifications } = useServices();
  const { value, refresh } = useDeviceSetting('notificationPermission', () =>
    notifications.getPermission(),
  );
  return {
    permission: value,
    requestPermission: () =>
      void notifications
        .requestPermission()
        .then(
          refresh,
          createErrorHandler(crashReports, 'request_notification_permission'),
        ),
  };
}
