import * as z from 'zod';
import { zTaskStatus } from '../../api/generated/zod.gen';
import { createMutex } from '../concurrency';
import { createErrorHandler } from '../errorReporting';
import type { SessionCore } from '../sessionCore';
import type { RecordFormat } from '../storage/recordStorage';
import { isRemoval, type TaskAlert } from './taskAlert';

const zDisplayedAlert = z.object({
  id: z.string(),
  statusByTaskId: z.record(z.string(), zTaskStatus),
});

export type DisplayedAlert = z.infer<typeof zDisplayedAlert>;

// Stored, because a notification outlives the process that displayed it.
const DISPLAYED_ALERTS_FORMAT: RecordFormat<DisplayedAlert[]> = {
  name: 'displayedAlerts',
  version: 1,
  schema: z.array(zDisplayedAlert),
  initialValue: [],
};

/** The worker's OS notifications. Calls take effect in order and never reject. */
export interface NotificationTray {
  displayAlert(alert: TaskAlert): Promise<void>;
  withdrawAlerts(predicate: (alert: DisplayedAlert) => boolean): Promise<void>;
  clear(): Promise<void>;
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

  return {
    displayAlert: ({ type, statusByTaskId, ...notification }) =>
      runOperation(async () => {
        const { id } = notification;
        await notifications.displayNotification(notification);
        await record.update(alerts => [
          ...alerts.filter(alert => alert.id !== id),
          // The notification of a removal stays until the worker dismisses it.
          ...(isRemoval(type) ? [] : [{ id, statusByTaskId }]),
        ]);
      }),

    withdrawAlerts: predicate =>
      runOperation(async () => {
        await record.load();
        const withdrawn = record.getState().filter(predicate);
        if (withdrawn.length > 0) {
          await Promise.all(
            withdrawn.map(({ id }) => notifications.cancelNotification(id)),
          );
          await record.update(alerts =>
            alerts.filter(alert => !withdrawn.includes(alert)),
          );
        }
      }),

    clear: () =>
      runOperation(async () => {
        await notifications.cancelAllNotifications();
        await record.update(() => DISPLAYED_ALERTS_FORMAT.initialValue);
      }),
  };
}
