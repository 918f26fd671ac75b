import { useCallback, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { getTaskTab } from '../../domain/taskTabs';
import { useTaskOpener } from '../../hooks/useTaskOpener';
import type { PushPayload } from '../../services/PushService';
import type { TaskAlert } from '../../sync/push/taskAlert';
import { parseTaskLink } from '../../sync/push/taskLinks';
import { NotificationBanner } from './NotificationBanner';

/**
 * Shows the in-app banner, and opens the task of a tapped notification or link.
 * The services hold a tap until this mounts, so one that is made at launch or
 * while signed out continues after sign-in.
 */
export function NotificationHost(): ReactElement | null {
  const { clock, notifier, services, tasks } = useSession();
  const { isTaskOpen, openTab, openTask } = useTaskOpener();
  const alert = useStore(notifier.banners, alerts => alerts[0]);

  const openPayload = useCallback(
    ({ type, taskId }: PushPayload) => {
      if (type !== 'task_batch') {
        return openTask(taskId);
      }
      const task = tasks.getState().tasksById.get(taskId);
      const tab = task && getTaskTab(task, clock.getTime());
      openTab(tab === 'upcoming' ? 'Upcoming' : 'Today');
    },
    [clock, openTab, openTask, tasks],
  );

  useEffect(() => services.push.onOpen(openPayload), [openPayload, services]);

  useEffect(
    () =>
      services.links.onOpenUrl(url => {
        const taskId = parseTaskLink(url);
        if (taskId) {
          openTask(taskId);
        }
      }),
    [openTask, services],
  );

  // A link can open a task before the list has it.
  const isRedundant =
    alert?.payload?.type === 'task_assigned' &&
    isTaskOpen(alert.payload.taskId);
  useEffect(() => {
    if (isRedundant) {
      notifier.dismissBanner(alert.id);
    }
  }, [alert, isRedundant, notifier]);

  function openAlert({ id, payload }: TaskAlert): void {
    notifier.dismissBanner(id);
    if (payload) {
      openPayload(payload);
    }
  }

  if (!alert || isRedundant) {
    return null;
  }
  return (
    <NotificationBanner
      key={alert.id}
      alert={alert}
      onPress={() => openAlert(alert)}
      onDismiss={notifier.dismissBanner}
    />
  );
}
