import { randomBytes } from 'node:crypto';
import type { PhotoKind } from '../../src/api/generated';
import type { Room } from '../pictures/rooms';
import { createPhotoWriter, type StoredPhoto } from './photos';
import { createProperty, type NewProperty } from './properties';
import type { PropertyRow, TaskRow, WorkerRow } from './rows';
import { createSqlClient, type SqlClient } from './sql';
import { createTask, type NewTask } from './tasks';
import { addMinutes } from './time';

const ROOM_VARIANT_COUNT = 4;

/** A stand-in for the company's back office, which writes PostgreSQL directly. */
export interface BackOffice extends SqlClient {
  /** By default the worker has a new, unique e-mail address. */
  createWorker(worker?: Partial<WorkerRow>): Promise<WorkerRow>;
  createProperty(property?: NewProperty): Promise<PropertyRow>;
  createTask(task: NewTask): Promise<TaskRow>;
  findTask(taskId: string): Promise<TaskRow | undefined>;
  rescheduleTask(taskId: string, shiftMinutes: number): Promise<void>;
  reassignTask(taskId: string, workerId: string): Promise<void>;
  cancelTask(taskId: string): Promise<void>;
  /** Adds photos as if the worker had uploaded them from another phone. */
  addTaskPhotos(task: TaskRow, kind: PhotoKind, count?: number): Promise<void>;
  writePhoto(room: Room): Promise<StoredPhoto>;
}

export function createBackOffice(
  databaseUrl: string,
  photoDirectory: string,
): BackOffice {
  const sql = createSqlClient(databaseUrl);
  const writePhoto = createPhotoWriter(photoDirectory);

  return {
    ...sql,
    writePhoto,
    createWorker: worker =>
      sql.insertRow('workers', {
        displayName: 'Inês Carvalho',
        email: `ines.${randomBytes(4).toString('hex')}@example.com`,
        ...worker,
      }),
    createProperty: property => createProperty(sql, property),
    createTask: task => createTask(sql, task),
    async findTask(taskId) {
      const tasks = await sql.runQuery<TaskRow>(
        'SELECT * FROM tasks WHERE id = $1',
        [taskId],
      );
      return tasks[0];
    },
    async rescheduleTask(taskId, shiftMinutes) {
      await sql.runQuery(
        `UPDATE tasks SET window_start = window_start + $2::interval,
                          window_end = window_end + $2::interval
         WHERE id = $1`,
        [taskId, `${shiftMinutes} minutes`],
      );
    },
    async reassignTask(taskId, workerId) {
      await sql.updateRow('tasks', taskId, { workerId });
    },
    async cancelTask(taskId) {
      await sql.runQuery('DELETE FROM tasks WHERE id = $1', [taskId]);
    },
    async addTaskPhotos(task, kind, count = 1) {
      const isTidy = kind === 'after';
      const time = (isTidy ? task.completedAt : task.startedAt) ?? new Date();
      for (let index = 0; index < count; index += 1) {
        const variant = index % ROOM_VARIANT_COUNT;
        await sql.insertRow('task_photos', {
          taskId: task.id,
          workerId: task.workerId,
          kind,
          takenAt: addMinutes(time, (index - count) / 10),
          ...(await writePhoto({ variant, isTidy })),
        });
      }
    },
  };
}
