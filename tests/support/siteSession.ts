import { createDevice } from '../../dev/standIns/device';
import type { DeviceState } from '../../dev/standIns/deviceState';
import type { Task } from '../../src/api/generated';
import { createRuntime, type Runtime } from '../../src/sync/runtime';
import { createAppServices } from './appServices';
import { VALID_CODE } from './scriptedServer';
import { createSiteServer } from './site';
import { createTask, WORKER } from './taskFactory';

/** The stand-ins use no timers, so one turn of the event loop finishes their work. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Installs fake timers for each test of the calling file. */
export function installFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** A signed-in runtime without screens, with two tasks at the same address. Needs fake timers. */
export async function startSiteSession(
  taskOverrides: Parameters<typeof createTask>[0] = {},
  deviceState: Partial<DeviceState> = {},
) {
  const task = createTask({ status: 'accepted', ...taskOverrides });
  const otherTask = createTask({ status: 'accepted' });
  const server = createSiteServer([task, otherTask]);
  const device = createDevice(deviceState);
  const services = createAppServices(device, server);
  let runtime: Runtime = createRuntime(services);

  const fixture = {
    task,
    otherTask,
    server,
    device,
    services,
    onJoinFailure: jest.fn(),
    getRuntime: () => runtime,
    getSession: () => runtime.state.getState().session!,

    async synchronize() {
      await runtime.synchronize();
      await flushPromises();
    },

    async signIn() {
      await runtime.start();
      await runtime.requestCode(WORKER.email);
      await runtime.verifyCode(VALID_CODE);
      await fixture.synchronize();
    },

    /** Ends the process's sync without the cleanup of a session end, and launches again. */
    async restartProcess() {
      fixture.getSession().stopSync();
      fixture.getSession().site.calendar.stop();
      runtime = createRuntime(services);
      await fixture.synchronize();
    },

    async openPanel(taskId = task.id) {
      const panel = fixture
        .getSession()
        .site.createAccessPanel(taskId, fixture.onJoinFailure);
      const close = panel.open();
      await flushPromises();
      return { ...panel, close, getView: () => panel.getState().view };
    },

    /** Changes the server's task without telling the app. `null` deletes it. */
    editTask(changes: Partial<Task> | null) {
      server.tasks = server.tasks.flatMap(row =>
        row.id !== task.id ? row : changes ? { ...row, ...changes } : [],
      );
    },

    async setDeviceState(changes: Partial<DeviceState>) {
      device.setState(changes);
      await flushPromises();
    },
  };
  await fixture.signIn();
  return fixture;
}
