import * as z from 'zod';
import { zTaskStatus } from '../../api/generated/zod.gen';
import { createMutex } from '../concurrency';
import { createErrorHandler } from '../errorReporting';
import type { SessionCore } from '../sessionCore';
import type { RecordFormat } from '../storage/recordStorage';
import { isRemovalReason } from '../tasks/taskChanges';
import { type AlertTask, isAlertStale, type TaskAlert } from './taskAlert';

const zDisplayedAlert = z.object({
  id: z.string(),
  statusByTaskId: z.record(z.string(), zTaskStatus),
});

type DisplayedAlert = z.infer<typeof zDisplayedAlert>;

// Stored, because a notification outlives the process that displayed it.
export const DISPLAYED_ALERTS_FORMAT: RecordFormat<DisplayedAlert[]> = {
  name: 'displayedAlerts',
  version: 1,
  schema: z.array(zDisplayedAlert),
  initialValue: [],
};

/** The worker's OS notifications. Calls take effect in order and never reject. */
export interface NotificationTray {
  displayAlert(alert: TaskAlert): Promise<void>;
  withdrawAlert(alertId: string): Promise<void>;
  withdrawStaleAlerts(tasksById: ReadonlyMap<string, AlertTask>): Promise<void>;
  clear(): Promise<void>;
  /** Resolves once every earlier call has taken effect. */
  waitUntilIdle: () => Promise<void>;
}

export function createNotificationTray({
  records,
  services: { crashReports, notifications },
  worker,
}: Pick<SessionCore, 'records' | 'services' | 'worker'>): NotificationTray {
  const record = records.getRecord(DISPLAYED_ALERTS_FORMAT, worker.id);
  const runExclusively = createMutex();

  function runOperation(operation: () => Promise<void>): Promise<void> {
    return runExclusively(operation).catch(
      createErrorHandler(crashReports, 'update_notifications'),
    );
  }

  async function cancelAlert(alertId: string): Promise<void> {
    await notifications.cancelNotification(alertId);
    await record.update(alerts =>
      alerts.some(({ id }) => id === alertId)
        ? alerts.filter(({ id }) => id !== alertId)
        : alerts,
    );
  }

  return {
    displayAlert: ({ type, statusByTaskId, ...notification }) =>
      runOperation(async () => {
        const { id } = notification;
        await notifications.displayNotification(notification);
        await record.update(alerts => [
          ...alerts.filter(alert => alert.id !== id),
          // The notification of a removal stays until the worker dismisses it.
          ...(isRemovalReason(type) ? [] : [{ id, statusByTaskId }]),
        ]);
      }),

    withdrawAlert: alertId => runOperation(() => cancelAlert(alertId)),

    withdrawStaleAlerts: tasksById =>
      runOperation(async () => {
        await record.load();
        for (const alert of record.getState()) {
          if (isAlertStale(alert, tasksById)) {
            await cancelAlert(alert.id);
          }
        }
      }),

    waitUntilIdle: () => runExclusively(() => Promise.resolve()),

    clear: () =>
      runOperation(async () => {
        await notifications.cancelAllNotifications();
        await record.update(() => DISPLAYED_ALERTS_FORMAT.initialValue);
      }),
  };
}
