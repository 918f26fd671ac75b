import { createStore } from 'zustand/vanilla';
import type { Task } from '../../api/generated';
import type { SessionCore } from '../sessionCore';
import type { ReadonlyStore } from '../storage/recordStorage';
import type { TaskChange } from '../tasks/taskChanges';
import {
  createNotificationTray,
  type DisplayedAlert,
} from './notificationTray';
import {
  createTaskAlert,
  isAlertStale,
  isRemoval,
  type TaskAlert,
} from './taskAlert';

/** The back office may commit a batch row by row, which several fetches then report. */
export const BATCH_INTERVAL_MS = 5_000;

/** Tells the worker about the back office's changes. */
export interface TaskNotifier {
  /** The alerts that arrived while the app was active, oldest first. */
  banners: ReadonlyStore<TaskAlert[]>;
  dismissBanner: (alertId: string) => void;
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

  function withdrawAlerts(predicate: (alert: DisplayedAlert) => boolean): void {
    removeBanners(predicate);
    void tray.withdrawAlerts(predicate);
  }

  function showAlert(alert: TaskAlert): void {
    withdrawAlerts(({ id }) => id === alert.id);
    if (core.services.appState.getStatus() !== 'active') {
      void tray.displayAlert(alert);
    } else if (!isRemoval(alert.type)) {
      // In the app, a removal has its own toast.
      banners.setState(alerts => [...alerts, alert], true);
    }
  }

  function findUnacceptedTasks({ statusByTaskId }: TaskAlert): Task[] {
    const { tasksById } = core.tasks.getState();
    return Object.keys(statusByTaskId)
      .filter(taskId => tasksById.get(taskId)?.status === 'assigned')
      .flatMap(taskId => core.cache.findTask(taskId) ?? []);
  }

  function showAssignments(newTasks: Task[]): void {
    const time = Date.now();
    let tasks = newTasks;
    if (lastAssignment && time - lastAssignment.time < BATCH_INTERVAL_MS) {
      const previous = lastAssignment.alert;
      const earlierTasks = findUnacceptedTasks(previous).filter(
        task => !newTasks.some(({ id }) => id === task.id),
      );
      if (earlierTasks.length > 0) {
        withdrawAlerts(({ id }) => id === previous.id);
        tasks = [...earlierTasks, ...newTasks];
      }
    }
    lastAssignment = { alert: createTaskAlert(core, 'assigned', tasks), time };
    showAlert(lastAssignment.alert);
  }

  function handleChanges(changes: TaskChange[]): void {
    for (const type of new Set(changes.map(change => change.type))) {
      const tasks = changes
        .filter(change => change.type === type)
        .map(({ task }) => task);
      if (type === 'assigned') {
        showAssignments(tasks);
      } else {
        // With the worker's unsent progress, which decides when the alert is stale.
        const { tasksById } = core.tasks.getState();
        const currentTasks = tasks.map(task => ({
          ...task,
          status: tasksById.get(task.id)?.status ?? task.status,
        }));
        showAlert(createTaskAlert(core, type, currentTasks));
      }
    }
  }

  const subscriptions = [
    core.changes.subscribe(handleChanges),
    core.tasks.subscribe(({ tasksById }) =>
      withdrawAlerts(alert => isAlertStale(alert, tasksById)),
    ),
  ];

  return {
    banners,
    dismissBanner,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      removeBanners(() => true);
      return tray.clear();
    },
  };
}
