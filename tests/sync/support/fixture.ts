import { type Backend, startBackend } from '../../../dev/backend/backend';
import type { NewTask } from '../../../dev/backend/tasks';
import { installAuditLog, readAuditLog } from './auditLog';
import { SimulatedPhone } from './SimulatedPhone';

/** Longer than startBackend's own timeout, whose error names the cause. */
export const BACKEND_START_TIMEOUT_MS = 300_000;

export const COMPLETED_TASK_EVENTS = [
  'accepted',
  'in_progress',
  'photo',
  'photo',
  'completed',
];

/** Starts one backend for the calling test file, and returns a function that sets up a test. */
export function setUpBackend() {
  let backend: Backend;
  const phones: SimulatedPhone[] = [];

  beforeAll(async () => {
    backend = await startBackend();
    await installAuditLog(backend);
  }, BACKEND_START_TIMEOUT_MS);
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.stop())));
  afterAll(() => backend.stop());

  async function startPhone(email: string) {
    const phone = await SimulatedPhone.start(backend);
    phones.push(phone);
    await phone.signIn(email);
    return phone;
  }

  /** A worker with one task, signed in on a phone that holds the list. */
  return async function createFixture(taskFields: Partial<NewTask> = {}) {
    const { backOffice } = backend;
    const worker = await backOffice.createWorker();
    const colleague = await backOffice.createWorker();
    const task = await backOffice.createTask({
      workerId: worker.id,
      ...taskFields,
    });
    return {
      backend,
      backOffice,
      worker,
      colleague,
      task,
      phone: await startPhone(worker.email),
      startPhone,
      readEvents: async (taskId = task.id) =>
        (await readAuditLog(backend, taskId)).map(row => row.event),
      expireSessions: () =>
        backOffice.runQuery(
          'UPDATE auth_sessions SET expires_at = now() WHERE worker_id = $1',
          [worker.id],
        ),
    };
  };
}
