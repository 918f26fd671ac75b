import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import * as transitionHook from '../../src/hooks/useTaskTransition';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createScriptedServer } from '../support/scriptedServer';
import { createTask } from '../support/taskFactory';
import {
  advanceTime,
  createChecklistItem,
  createWindow,
  openTab,
  setLocalTime,
  TRANSITION_ROUTE,
} from '../support/taskScreens';

const EMPTY_MESSAGE = 'No tasks yet – new ones arrive by notification';
const ACCEPT_BUTTON = 'Accept Alfama River Loft';
const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

describe('loading', () => {
  it('reloads an empty list on pull to refresh', async () => {
    const { server } = await renderApp();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    server.tasks = [createTask()];

    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
    );

    expect(
      await screen.findByRole('button', { name: ACCEPT_BUTTON }),
    ).toBeOnTheScreen();
  });

  it('offers Retry instead of the empty message when the first load fails', async () => {
    const server = createScriptedServer();
    server.setRoute('GET /tasks', () => ({ status: 503 }));

    await renderApp({ server });

    expect(screen.getByText("Couldn't load your tasks")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  it('does not call Done empty while the history is unreachable', async () => {
    const { server } = await renderApp();
    server.isReachable = false;

    await openTab(/^Done/);

    expect(
      await screen.findByText("Couldn't load older tasks"),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Tasks you complete appear here')).toBeNull();
  });

  it('shows a task that ages out of the list from the history', async () => {
    const task = createTask({ status: 'completed' });
    const { server, session } = await renderApp({ tasks: [task] });
    await openTab(/^Done/);
    await advanceTime(0);

    server.tasks = [];
    server.setRoute('GET /tasks/history', () => ({
      status: 200,
      body: { tasks: [task], nextCursor: null },
    }));
    await act(session.synchronize);

    expect(await screen.findByText('Alfama River Loft')).toBeOnTheScreen();
  });
});

describe('Accept', () => {
  it('sends one action for a double tap', async () => {
    const { server } = await renderApp({ tasks: [createTask()] });

    await pressButton(ACCEPT_BUTTON);
    await pressButton(ACCEPT_BUTTON);
    await advanceTime(1_000);

    expect(server.getRequests(TRANSITION_ROUTE)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: ACCEPT_BUTTON })).toBeNull();
  });

  it('leaves the task assigned and says so when the write fails', async () => {
    const { device } = await renderApp({ tasks: [createTask()] });
    device.setState({ isDiskFull: true });

    await pressButton(ACCEPT_BUTTON);
    await advanceTime(1_000);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ACCEPT_BUTTON })).toBeEnabled();
  });

  it('re-renders only its own row among 500 tasks', async () => {
    const tasks = Array.from({ length: 500 }, (_, index) =>
      createTask({
        windowStart: new Date(Date.now() + index * 1_000).toISOString(),
        property: { name: `Flat ${index}` },
      }),
    );
    // Each render of a row calls this hook once, with the row's task id.
    const rowRenders = jest.spyOn(transitionHook, 'useTaskTransition');
    await renderApp({ tasks });
    await advanceTime(1_000);
    expect(screen.getAllByTestId(/^task-row-/).length).toBeLessThan(50);
    rowRenders.mockClear();

    await pressButton('Accept Flat 2');
    await advanceTime(1_000);

    expect(new Set(rowRenders.mock.calls.flat())).toEqual(
      new Set([tasks[2].id]),
    );
  });
});

describe('time', () => {
  const tomorrow = createWindow('2027-08-15T10:00', '2027-08-15T13:00');

  it("moves tomorrow's task to Today at midnight", async () => {
    setLocalTime('2027-08-14T23:58');
    await renderApp({ tasks: [createTask(tomorrow)] });
    expect(screen.getByText('Nothing planned for today')).toBeOnTheScreen();

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Alfama River Loft')).toBeOnTheScreen();
    expect(
      screen.getByRole('tab', { name: 'Today, 1 to accept' }),
    ).toBeOnTheScreen();
  });

  it('recomputes the tabs on foreground, also offline', async () => {
    const { device } = await renderApp({ tasks: [createTask(tomorrow)] });
    await act(async () =>
      device.setState({ appStatus: 'background', network: 'airplane' }),
    );
    jest.setSystemTime(new Date('2027-08-15T07:00'));

    await act(async () => device.setState({ appStatus: 'active' }));

    expect(screen.getByText('Alfama River Loft')).toBeOnTheScreen();
  });

  it('marks a task overdue once its window has ended', async () => {
    await renderApp({
      tasks: [createTask(createWindow('2027-08-14T09:00', '2027-08-14T11:25'))],
    });
    expect(screen.queryByText('Overdue')).toBeNull();

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it("names the day of yesterday's unfinished task", async () => {
    await renderApp({
      tasks: [createTask(createWindow('2027-08-13T09:00', '2027-08-13T11:00'))],
    });

    expect(screen.getByText('Yesterday, 09:00 – 11:00')).toBeOnTheScreen();
  });

  it('groups Upcoming under one heading per day', async () => {
    const monday = createWindow('2027-08-16T10:00', '2027-08-16T13:00');
    await renderApp({ tasks: [monday, tomorrow, monday].map(createTask) });

    await openTab(/^Upcoming/);

    const headings = within(
      screen.getByTestId('task-list-upcoming'),
    ).getAllByRole('heading');
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Tomorrow',
      expect.stringMatching(/^Monday,? 16 August$/),
    ]);
  });
});

it.each([
  ['the checklist progress', '1 of 2'],
  ['the time spent', '18 min'],
  ['a same-day arrival', 'Same-day arrival at 15:00'],
])('a row shows %s', async (_name, expectedText) => {
  const startedAt = new Date('2027-08-14T11:06').toISOString();
  const task = createTask({
    status: 'in_progress',
    startedAt,
    nextArrivalAt: new Date('2027-08-14T15:00').toISOString(),
    checklist: [
      createChecklistItem('Fridge', { checkedAt: startedAt }),
      createChecklistItem('Hob'),
    ],
  });

  await renderApp({ tasks: [task] });

  expect(
    within(screen.getByTestId(`task-row-${task.id}`)).getByText(expectedText),
  ).toBeOnTheScreen();
});
