import { createProperty, type NewProperty } from './properties';
import type { TaskRow } from './rows';
import type { SqlClient } from './sql';
import { addMinutes, getTimeFromNow } from './time';

const DEFAULT_WINDOW_MINUTES = 120;

export interface NewTask extends Partial<TaskRow> {
  workerId: string;
  /** Without `propertyId`, the task gets a new property with these values. */
  property?: NewProperty;
}

/** By default the task is assigned, and its window began 30 minutes ago. */
export async function createTask(
  sql: SqlClient,
  { property, ...columns }: NewTask,
): Promise<TaskRow> {
  const windowStart = columns.windowStart ?? getTimeFromNow(-30);
  return sql.insertRow<TaskRow>('tasks', {
    ...columns,
    propertyId: columns.propertyId ?? (await createProperty(sql, property)).id,
    windowStart,
    windowEnd:
      columns.windowEnd ?? addMinutes(windowStart, DEFAULT_WINDOW_MINUTES),
  });
}
