import { createStore } from 'zustand/vanilla';
import type { SessionCore } from '../sessionCore';
import type { ReadonlyStore } from '../storage/recordStorage';
import { isRemovalReason, type TaskChange } from '../tasks/taskChanges';
import { createNotificationTray } from './notificationTray';
import {
  type AlertTask,
  createTaskAlert,
  isAlertStale,
  type TaskAlert,
} from './taskAlert';

/** The back office may commit a batch row by row, which several fetches then report. */
export const BATCH_INTERVAL_MS = 5_000;

/** Tells the worker about the back office's changes. */
export interface TaskNotifier {
  /** The alerts that arrived while the app was active, oldest first. */
  banners: ReadonlyStore<TaskAlert[]>;
  dismissBanner: (alertId: string) => void;
  /** Resolves once the OS has the notifications of every change so far. */
  waitUntilIdle: () => Promise<void>;
  stop(): Promise<void>;
}

export function createTaskNotifier(core: SessionCore): TaskNotifier {
  const tray = createNotificationTray(core);
  const banners = createStore<TaskAlert[]>(() => []);
  let lastAssignment: { alert: TaskAlert; time: number } | undefined;

  function removeBanners(predicate: (alert: TaskAlert) => boolean): void {
    const alerts = banners.getState();
    if (alerts.some(predicate)) {
      banners.setState(
        alerts.filter(alert => !predicate(alert)),
        true,
      );
    }
  }

  function dismissBanner(alertId: string): void {
    removeBanners(({ id }) => id === alertId);
  }

  function withdrawAlert(alertId: string): void {
    dismissBanner(alertId);
    void tray.withdrawAlert(alertId);
  }

  function showAlert(alert: TaskAlert): void {
    if (core.services.appState.getStatus() !== 'active') {
      dismissBanner(alert.id);
      void tray.displayAlert(alert);
      return;
    }
    withdrawAlert(alert.id);
    // In the app, a removal has its own toast.
    if (!isRemovalReason(alert.type)) {
      banners.setState(alerts => [...alerts, alert], true);
    }
  }

  function showAssignments(newTasks: AlertTask[]): void {
    const time = Date.now();
    let tasks = newTasks;
    if (lastAssignment && time - lastAssignment.time < BATCH_INTERVAL_MS) {
      const previous = lastAssignment.alert;
      const earlierTasks = core.tasks
        .getState()
        .tasks.filter(
          ({ id, status }) =>
            status === 'assigned' && id in previous.statusByTaskId,
        );
      if (earlierTasks.length > 0) {
        withdrawAlert(previous.id);
        tasks = [...new Set([...earlierTasks, ...newTasks])];
      }
    }
    lastAssignment = { alert: createTaskAlert(core, 'assigned', tasks), time };
    showAlert(lastAssignment.alert);
  }

  function handleChanges(changes: TaskChange[]): void {
    // These include the worker's unsent progress, which decides when an alert is stale.
    const { tasksById } = core.tasks.getState();
    for (const type of new Set(changes.map(change => change.type))) {
      const tasks = changes
        .filter(change => change.type === type)
        .map(({ task }) => tasksById.get(task.id) ?? task);
      if (type === 'assigned') {
        showAssignments(tasks);
      } else {
        showAlert(createTaskAlert(core, type, tasks));
      }
    }
  }

  const subscriptions = [
    core.changes.subscribe(handleChanges),
    core.tasks.subscribe(({ tasksById }) => {
      removeBanners(alert => isAlertStale(alert, tasksById));
      void tray.withdrawStaleAlerts(tasksById);
    }),
  ];

  return {
    banners,
    dismissBanner,
    waitUntilIdle: tray.waitUntilIdle,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      removeBanners(() => true);
      return tray.clear();
    },
  };
}
