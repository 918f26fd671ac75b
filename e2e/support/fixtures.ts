import { test as base, expect } from '@playwright/test';
import { startBackend, type Backend } from '../../dev/backend/backend';
import type { BackOffice } from '../../dev/backend/backOffice';
import type { TaskRow, WorkerRow } from '../../dev/backend/rows';
import type { NewTask } from '../../dev/backend/tasks';
import {
  startBuiltPreview,
  type Preview,
} from '../../dev/preview/server/previewServer';
import { Phone } from './Phone';

// Chromium itself logs each refused or failed request, which the app handles.
const NETWORK_ERRORS = [/^Failed to load resource/, /^WebSocket connection to/];

interface TestFixtures {
  backOffice: BackOffice;
  /** This test's own account. */
  worker: WorkerRow;
  /** Inserts a task for `worker`. */
  createTask: (task?: Partial<NewTask>) => Promise<TaskRow>;
  phone: Phone;
  /** Any other console error, uncaught exception or crash report fails the test. */
  allowedErrors: RegExp[];
}

interface WorkerFixtures {
  /** What the server has printed, for all tests of this worker process. */
  serverLog: string[];
  backend: Backend;
  preview: Preview;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverLog: [[], { scope: 'worker' }],

  backend: [
    async ({ serverLog }, provide) => {
      const backend = await startBackend({
        onServerOutput(text) {
          serverLog.push(text);
          if (/ERROR|Traceback/.test(text)) {
            process.stderr.write(text);
          }
        },
      });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  preview: [
    async ({ backend }, provide) => {
      const buildDirectory = process.env.NITIDA_BUILD_DIRECTORY!;
      const preview = await startBuiltPreview(backend, buildDirectory);
      await provide(preview);
      await preview.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  baseURL: ({ preview }, provide) => provide(preview.url),

  backOffice: ({ backend }, provide) => provide(backend.backOffice),

  worker: async ({ backOffice }, provide) =>
    provide(await backOffice.createWorker()),

  createTask: ({ backOffice, worker }, provide) =>
    provide(task => backOffice.createTask({ workerId: worker.id, ...task })),

  phone: async ({ page, backend, worker }, provide) => {
    const phone = new Phone(page, backend.inbox, worker.email);
    await phone.powerOn();
    await provide(phone);
  },

  allowedErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', webError =>
        errors.push(webError.error().stack ?? String(webError.error())),
      );
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });

      const patterns = [...NETWORK_ERRORS];
      await provide(patterns);

      const unexpectedErrors = errors.filter(
        error => !patterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'unexpected browser errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export { getTimeFromNow } from '../../dev/backend/time';
