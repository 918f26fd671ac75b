import * as z from 'zod';
import type { Task } from '../../api/generated';
import { zTask } from '../../api/generated/zod.gen';
import type { RecordFormat } from '../storage/recordStorage';
import type { TaskList } from './taskList';

// Android cannot read back a row of more than about 2 MB. This many characters
// of Latin text stay below that in UTF-8.
const MAX_STORED_CHARACTERS = 1_500_000;

const zStoredTaskList = z.object({
  list: z
    .object({
      cursor: z.string().nullable(),
      tasks: z.array(zTask),
      cancelledTaskIds: z.array(z.string()),
    })
    .nullable(),
  /** Tasks left out for size. They are not new when the server sends them again. */
  omittedTaskIds: z.array(z.string()),
  syncedAt: z.number().nullable(),
});

export type StoredTaskList = z.infer<typeof zStoredTaskList>;

export const TASK_LIST_FORMAT: RecordFormat<StoredTaskList> = {
  name: 'tasks',
  version: 1,
  schema: zStoredTaskList,
  initialValue: { list: null, omittedTaskIds: [], syncedAt: null },
};

/** Unfinished tasks by start, then completed ones from the newest. */
function compareByPriority(first: Task, second: Task): number {
  const completionOrder =
    Number(first.status === 'completed') -
    Number(second.status === 'completed');
  const startOrder =
    Date.parse(first.windowStart) - Date.parse(second.windowStart);
  return (
    completionOrder || (first.status === 'completed' ? -startOrder : startOrder)
  );
}

export function createStoredTaskList(
  list: TaskList,
  syncedAt: number | null,
): StoredTaskList {
  const omittedTaskIds: string[] = [];
  let characterCount = 0;
  for (const task of [...list.tasks].sort(compareByPriority)) {
    characterCount += JSON.stringify(task).length;
    if (characterCount > MAX_STORED_CHARACTERS) {
      omittedTaskIds.push(task.id);
    }
  }
  if (omittedTaskIds.length === 0) {
    return { list, omittedTaskIds, syncedAt };
  }
  const omitted = new Set(omittedTaskIds);
  const tasks = list.tasks.filter(task => !omitted.has(task.id));
  return { list: { ...list, cursor: null, tasks }, omittedTaskIds, syncedAt };
}
