import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { cancelAllTasks } from '../support/photoScreens';
import { renderApp } from '../support/renderApp';
import { createTask } from '../support/taskFactory';
import { advanceTime, createWindow } from '../support/taskScreens';

const TOAST_TIMEOUT_MS = 10_000;

describe('a link to a task that left the list earlier', () => {
  let app, task;

  async function openLink() {
    await act(async () =>
      app.device.setState({ pendingUrl: `nitida://tasks/${task.id}` }),
    );
    await advanceTime(0);
  }

  beforeEach(async () => {
    task = createTask();
    app = await renderApp({ tasks: [task] });
    await cancelAllTasks(app);
  });

  it('says what happened to the task', async () => {
    await advanceTime(TOAST_TIMEOUT_MS);

    await openLink();

    expect(screen.getByRole('alert')).toHaveTextContent(/Task cancelled/);
  });

  it('says so offline too', async () => {
    await advanceTime(TOAST_TIMEOUT_MS);
    app.server.isReachable = false;

    await openLink();

    expect(screen.getByRole('alert')).toHaveTextContent(/Task cancelled/);
  });

  it('does not repeat a toast that is still visible', async () => {
    await openLink();

    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  it('opens the task when it has returned since the last sync', async () => {
    app.server.tasks = [task];

    await openLink();

    expect(screen.getByTestId('task-detail')).toBeOnTheScreen();
  });

  it('closes the returned task when it leaves again', async () => {
    app.server.tasks = [task];
    await openLink();
    await screen.findByTestId('task-detail');

    await cancelAllTasks(app);

    expect(screen.queryByTestId('task-detail')).toBeNull();
  });
});

it.each([
  [/^Today/, ['2027-08-16', '2027-08-14']],
  [/^Upcoming/, ['2027-08-16', '2027-08-15']],
])(
  "a tap on a batch's notification leaves Settings for %s when the days are %j",
  async (expectedTabName, days) => {
    const { device, server, services, session } = await renderApp();
    await pressButton('Settings');
    await act(async () => device.setState({ appStatus: 'background' }));
    server.tasks = days.map(day =>
      createTask(createWindow(`${day}T12:00`, `${day}T14:00`)),
    );
    await act(session.synchronize);
    const [{ payload }] = device.getState().notifications;

    await act(async () => {
      device.setState({ appStatus: 'active' });
      if (payload) {
        services.push.emitOpen(payload);
      }
    });

    expect(screen.getByRole('tab', { name: expectedTabName })).toBeSelected();
  },
);
