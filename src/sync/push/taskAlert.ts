import type { Task, TaskStatus } from '../../api/generated';
import { createFormatter, findBestLanguage } from '../../i18n';
import type { LocalNotification } from '../../services/NotificationService';
import type { DeviceContext } from '../deviceContext';
import { isRemovalReason, type TaskChange } from '../tasks/taskChanges';

const MAX_LISTED_NAME_COUNT = 3;

type ChangeType = TaskChange['type'];

export type AlertTask = Pick<
  Task,
  'id' | 'property' | 'status' | 'windowEnd' | 'windowStart'
>;

/** One type of change to one or more tasks: an OS notification or an in-app banner. */
export interface TaskAlert extends LocalNotification {
  type: ChangeType;
  /** Each task's status at the time of the change. */
  statusByTaskId: Record<string, TaskStatus>;
}

/** True once each of the alert's tasks has progressed or left the list. */
export function isAlertStale(
  { statusByTaskId }: Pick<TaskAlert, 'statusByTaskId'>,
  tasksById: ReadonlyMap<string, AlertTask>,
): boolean {
  return Object.entries(statusByTaskId).every(
    ([taskId, status]) => tasksById.get(taskId)?.status !== status,
  );
}

function listPropertyNames(tasks: AlertTask[]): string {
  const names = [...new Set(tasks.map(task => task.property.name))];
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return names.length > MAX_LISTED_NAME_COUNT
    ? `${listedNames} +${names.length - MAX_LISTED_NAME_COUNT}`
    : listedNames;
}

function findEarliestTask(tasks: AlertTask[]): AlertTask {
  return tasks.reduce((earliest, task) =>
    Date.parse(task.windowStart) < Date.parse(earliest.windowStart)
      ? task
      : earliest,
  );
}

/** `tasks` must not be empty. The lock screen shows the text, so it has only property names and times. */
export function createTaskAlert(
  { i18n, services }: Pick<DeviceContext, 'i18n' | 'services'>,
  type: ChangeType,
  tasks: AlertTask[],
): TaskAlert {
  const t = i18n.getFixedT(null, 'notifications');
  const common = {
    type,
    channelName: t('channelName'),
    statusByTaskId: Object.fromEntries(
      tasks.map(({ id, status }) => [id, status]),
    ),
  };
  const task = findEarliestTask(tasks);
  if (tasks.length > 1) {
    return {
      ...common,
      // With the type alone, a batch would replace an earlier one that is still unread.
      id: `batch/${type}/${task.id}`,
      title: t(`batch.${type}`, { total: tasks.length }),
      body: listPropertyNames(tasks),
      payload: isRemovalReason(type)
        ? null
        : { type: 'task_batch', taskId: task.id },
    };
  }

  const { formatWindowWithDay } = createFormatter({
    language: findBestLanguage([i18n.language]),
    uses24HourClock: services.locale.uses24HourClock(),
  });
  const payloadType = type === 'assigned' ? 'task_assigned' : 'task_updated';
  return {
    ...common,
    id: task.id,
    title: t(`single.${type}`, { propertyName: task.property.name }),
    // Not "Tomorrow", since a notification may be read on the next day.
    body: formatWindowWithDay(task.windowStart, task.windowEnd),
    payload: isRemovalReason(type)
      ? null
      : { type: payloadType, taskId: task.id },
  };
}
