import { setImmediate } from 'node:timers/promises';
import { createDevice } from '../../dev/standIns/device';
import type { DeviceState } from '../../dev/standIns/deviceState';
import type { Task } from '../../src/api/generated';
import { createRuntime, type Runtime } from '../../src/sync/runtime';
import { createAppServices } from '../support/appServices';
import { createScriptedServer, VALID_CODE } from '../support/scriptedServer';
import { WORKER } from '../support/taskFactory';

let runtime: Runtime;

function getSession() {
  return runtime.state.getState().session!;
}

afterEach(() => getSession()?.stop('expired'));

/** The in-memory services use no timers, so one turn of the event loop completes their work. */
async function synchronize() {
  await runtime.synchronize();
  await setImmediate();
}

/** A signed-in runtime, by default in the background, that has loaded `tasks`. */
export async function createNotifierFixture(
  tasks: Task[] = [],
  deviceState?: Partial<DeviceState>,
) {
  const device = createDevice({ appStatus: 'background', ...deviceState });
  const server = createScriptedServer(tasks);
  const services = createAppServices(device, server);
  runtime = createRuntime(services);
  await runtime.start();
  await runtime.requestCode(WORKER.email);
  await runtime.verifyCode(VALID_CODE);
  await synchronize();

  return {
    device,
    server,
    getSession,
    synchronize,
    signOut: () => runtime.signOut(),
    getNotifications: () => device.getState().notifications,
    getTitles: () => device.getState().notifications.map(({ title }) => title),
    getBannerTitles: () =>
      getSession()
        .notifier.banners.getState()
        .map(({ title }) => title),

    async addTasks(...newTasks: Task[]) {
      server.tasks = [...server.tasks, ...newTasks];
      await synchronize();
    },

    async updateTasks(changes: Partial<Task>) {
      server.tasks = server.tasks.map(task => ({ ...task, ...changes }));
      await synchronize();
    },

    async removeTask(taskId: string, reason: 'cancelled' | 'reassigned') {
      server.tasks = server.tasks.filter(({ id }) => id !== taskId);
      server.cancelledTaskIds = reason === 'cancelled' ? [taskId] : [];
      await synchronize();
    },

    async acceptTask(taskId: string) {
      await getSession().commands.transitionTask(taskId, 'accept');
      await synchronize();
    },

    /** Ends the process without clearing the OS's notifications. */
    async restartApp() {
      getSession().stopSync();
      runtime = createRuntime(services);
      await synchronize();
    },
  };
}
