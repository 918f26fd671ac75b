import type { DatabaseError } from 'pg';
import type { BackOffice } from '../backend/backOffice';
import type { TaskRow } from '../backend/rows';
import { addMinutes } from '../backend/time';
import { createChecklists } from './checklists';
import { PROPERTIES, type PropertyKey } from './properties';
import { listScheduledTasks, type ScheduledTask } from './schedule';
import { WORKERS } from './workers';

const DEADLOCK_DETECTED = '40P01';
/** The items that are ticked on the task in progress, by sort order. */
const TICKED_SORT_ORDERS = [0, 1, 2, 3, 6, 7, 8];

async function addProblemReport(
  backOffice: BackOffice,
  task: TaskRow,
): Promise<void> {
  const reportedAt = addMinutes(task.startedAt!, 15);
  const report = await backOffice.insertRow<{ id: string }>('problem_reports', {
    taskId: task.id,
    propertyId: task.propertyId,
    workerId: task.workerId,
    category: 'needs_repair',
    description: "The shower door doesn't close.",
    photoCount: 1,
    reportedAt,
  });
  await backOffice.insertRow('report_photos', {
    reportId: report.id,
    takenAt: reportedAt,
    ...(await backOffice.writePhoto({ variant: 2, isTidy: false })),
  });
}

async function insertTask(
  backOffice: BackOffice,
  columns: ScheduledTask['columns'] & Pick<TaskRow, 'workerId' | 'propertyId'>,
): Promise<void> {
  const isCompleted = columns.status === 'completed';
  // A trigger records the checklist when a task changes to completed.
  const task = await backOffice.createTask({
    ...columns,
    status: isCompleted ? 'in_progress' : columns.status,
  });
  if (task.status !== 'in_progress') {
    return;
  }

  await backOffice.runQuery(
    `INSERT INTO checklist_ticks (task_id, item_id, checked_at)
     SELECT $1, id, $2 FROM checklist_items
     WHERE property_id = $3 AND ($4 OR sort_order = ANY ($5))`,
    [
      task.id,
      addMinutes(task.startedAt!, 20),
      task.propertyId,
      isCompleted,
      TICKED_SORT_ORDERS,
    ],
  );
  await backOffice.addTaskPhotos(task, 'before', 3);
  if (isCompleted) {
    const completedTask = await backOffice.updateRow<TaskRow>(
      'tasks',
      task.id,
      columns,
    );
    await backOffice.addTaskPhotos(completedTask, 'after', 3);
  } else {
    await addProblemReport(backOffice, task);
  }
}

async function seedDatabase(backOffice: BackOffice): Promise<void> {
  const workerIds = new Map<string, string>();
  for (const [key, worker] of Object.entries(WORKERS)) {
    workerIds.set(key, (await backOffice.createWorker(worker)).id);
  }

  const checklists = await createChecklists();
  const propertyIds = new Map<string, string>();
  for (const [key, property] of Object.entries(PROPERTIES)) {
    const checklist = checklists[key as PropertyKey];
    const { id } = await backOffice.createProperty({ ...property, checklist });
    propertyIds.set(key, id);
  }

  for (const { worker, property, columns } of listScheduledTasks(new Date())) {
    await insertTask(backOffice, {
      ...columns,
      workerId: workerIds.get(worker)!,
      propertyId: propertyIds.get(property)!,
    });
  }
  // Reminders for the seeded tasks would bury the sign-in code in the inbox.
  await backOffice.runQuery('DELETE FROM assignment_emails');
}

export async function seedEmptyDatabase(backOffice: BackOffice): Promise<void> {
  const workers = await backOffice.runQuery('SELECT FROM workers LIMIT 1');
  if (workers.length === 0) {
    await seedDatabase(backOffice);
  }
}

async function truncateTables(backOffice: BackOffice): Promise<void> {
  const [tables] = await backOffice.runQuery<{ names: string }>(
    `SELECT string_agg(quote_ident(tablename), ', ') AS names FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'alembic_version'`,
  );
  try {
    await backOffice.runQuery(`TRUNCATE ${tables!.names}`);
  } catch (error) {
    // The server's jobs lock the same tables in another order.
    if ((error as DatabaseError).code !== DEADLOCK_DETECTED) {
      throw error;
    }
    await truncateTables(backOffice);
  }
}

/** Deletes every row, including sessions and rate limits, and seeds again. */
export async function reseedDatabase(backOffice: BackOffice): Promise<void> {
  await truncateTables(backOffice);
  await seedDatabase(backOffice);
}
