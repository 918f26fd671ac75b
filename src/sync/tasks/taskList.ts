import { replaceEqualDeep } from '@tanstack/query-core';
import { hasErrorCode } from '../../api/errors';
import type { Task } from '../../api/generated';
import { isValidTask, type WorkerApi } from '../../api/workerApi';
import type { CrashReportService } from '../../services/CrashReportService';

export interface TaskList {
  /** Null when `tasks` is not exactly what the server sent. */
  cursor: string | null;
  tasks: Task[];
  cancelledTaskIds: string[];
}

export async function findTaskOnServer(
  api: WorkerApi,
  taskId: string,
): Promise<Task | null> {
  try {
    return await api.getTask(taskId);
  } catch (error) {
    if (hasErrorCode(error, 'task_not_found')) {
      return null;
    }
    throw error;
  }
}

export async function fetchTaskList(
  api: WorkerApi,
  crashReports: CrashReportService,
  previous: TaskList | undefined,
): Promise<TaskList> {
  const response = await api.getTaskList(previous?.cursor ?? null);
  if (response.tasks === null && previous) {
    return previous;
  }
  const rows = response.tasks ?? [];
  const previousById = new Map(previous?.tasks.map(task => [task.id, task]));
  // An unchanged task keeps its identity, also when its index in the list changes.
  const tasks = rows
    .filter(isValidTask)
    .map(task => replaceEqualDeep(previousById.get(task.id), task));
  const cancelledTaskIds = response.cancelledTaskIds ?? [];
  const malformedIds = rows.flatMap(row =>
    isValidTask(row) ? [] : [row.malformedTaskId],
  );
  if (malformedIds.length > 0) {
    crashReports.reportError(
      new Error(
        `tasks with ids=${malformedIds.join()} do not match the API schema`,
      ),
      'fetch_task_list',
    );
  }

  const knownIds = new Set([
    ...tasks.map(task => task.id),
    ...cancelledTaskIds,
  ]);
  const absentTasks =
    previous?.tasks.filter(task => !knownIds.has(task.id)) ?? [];
  const retainedTasks = await Promise.all(
    absentTasks.map(async task => {
      if (malformedIds.includes(task.id)) {
        return task;
      }
      // A task completed over 7 days ago is absent too, and was not reassigned.
      return task.status === 'completed'
        ? null
        : findTaskOnServer(api, task.id);
    }),
  );
  const allTasks = [...tasks, ...retainedTasks.filter(task => task !== null)];
  const isExact = malformedIds.length === 0 && allTasks.length === tasks.length;
  return {
    cursor: isExact ? response.cursor : null,
    tasks: allTasks,
    cancelledTaskIds,
  };
}
