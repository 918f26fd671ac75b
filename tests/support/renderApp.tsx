import { notifyManager } from '@tanstack/query-core';
import { act, configure, render } from '@testing-library/react-native';
import { createDevice } from '../../dev/standIns/device';
import type { DeviceState } from '../../dev/standIns/deviceState';
import type { Task } from '../../src/api/generated';
import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';
import { createRuntime, type Runtime } from '../../src/sync/runtime';
import { createAppServices } from './appServices';
import {
  createScriptedServer,
  VALID_CODE,
  type ScriptedServer,
} from './scriptedServer';
import { WORKER } from './taskFactory';
import { setLocalTime } from './taskScreens';

interface RenderAppOptions {
  tasks?: Task[];
  /** Replaces the default server, which serves `tasks`. */
  server?: ScriptedServer;
  deviceState?: Partial<DeviceState>;
  services?: Partial<Services>;
  isSignedIn?: boolean;
}

// The default of 1 s is shorter than some of the app's timers that `findBy` queries wait for.
configure({ asyncUtilTimeout: 20_000 });

// By default a query notifies from a timer, which fires after act() has returned.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

const runtimes: Runtime[] = [];

/** Ends each session's timers and subscriptions, and keeps its stored data. */
async function stopRuntimes(): Promise<void> {
  for (const runtime of runtimes.splice(0)) {
    await runtime.state.getState().session?.stop('expired');
  }
}

// With real timers, a toast can expire on a slow machine and lists update outside act().
beforeEach(() => setLocalTime('2027-08-14T11:24'));

afterEach(async () => {
  await act(stopRuntimes);
  jest.useRealTimers();
});

/** Renders the whole app on the real runtime, with fake timers. A signed-in app has finished its first sync. */
export async function renderApp({
  tasks,
  server = createScriptedServer(tasks),
  deviceState,
  services: serviceOverrides,
  isSignedIn = true,
}: RenderAppOptions = {}) {
  const device = createDevice(deviceState);
  const services = {
    ...createAppServices(device, server),
    ...serviceOverrides,
  };

  async function launchApp(shouldSignIn: boolean) {
    const runtime = createRuntime(services);
    runtimes.push(runtime);
    await runtime.start();
    if (shouldSignIn) {
      await runtime.requestCode(WORKER.email);
      await runtime.verifyCode(VALID_CODE);
    }
    await runtime.synchronize();
    const { unmount } = render(<App runtime={runtime} />);
    await act(async () => {});
    return { runtime, session: runtime.state.getState().session!, unmount };
  }

  const app = {
    device,
    server,
    services,
    ...(await launchApp(isSignedIn)),
    /** Starts a new runtime on the same storage, and updates `runtime` and `session`. */
    async restartApp() {
      app.unmount();
      await stopRuntimes();
      Object.assign(app, await launchApp(false));
    },
  };
  return app;
}
