import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTask } from '../support/taskFactory';
import {
  advanceTime,
  createChecklistItem,
  createWindow,
  openTask,
  pressWhenEnabled,
  setLocalTime,
  TRANSITION_ROUTE,
} from '../support/taskScreens';

async function renderDetail(overrides = {}) {
  const task = createTask(overrides);
  const app = await renderApp({ tasks: [task] });
  await openTask();
  return { ...app, task };
}

beforeEach(() => setLocalTime('2027-08-14T09:58'));

it('keeps Start away from the second tap of a double tap on Accept', async () => {
  const { server } = await renderDetail();

  await pressButton('Accept');
  await advanceTime(300);

  expect(server.getRequests(TRANSITION_ROUTE)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

describe('an early Start', () => {
  const earlyTask = {
    status: 'accepted',
    ...createWindow('2027-08-14T11:00', '2027-08-14T14:00'),
  };

  it('is disabled and names the earliest time', async () => {
    await renderDetail(earlyTask);

    await advanceTime(119_000);

    expect(screen.getByText('You can start from 10:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('enables itself on time', async () => {
    await renderDetail(earlyTask);

    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

it('suggests the before photos after Start', async () => {
  await renderDetail({ status: 'accepted' });

  await pressWhenEnabled('Start');

  expect(
    await screen.findByRole('button', { name: 'Take before photos' }),
  ).toBeOnTheScreen();
});

it('gives each reached status its time', async () => {
  await renderDetail({
    status: 'accepted',
    assignedAt: new Date('2027-08-13T18:02').toISOString(),
    acceptedAt: new Date('2027-08-14T08:05').toISOString(),
  });

  expect(
    screen.getAllByRole('listitem').map(step => step.props['aria-label']),
  ).toEqual([
    'Assigned, Fri 18:02',
    'Accepted, 08:05',
    'In progress, not yet',
    'Completed, not yet',
  ]);
});

it('multiplies the towels per guest by the guest count', async () => {
  await renderDetail({
    guestCount: 4,
    property: { linenSettings: { towelsPerGuest: 2 } },
  });

  expect(screen.getByText('8 towels in total')).toBeOnTheScreen();
});

it('leaves out the sections that have no data', async () => {
  await renderDetail({ property: { linenSettings: {} } });

  expect(screen.getByText('Rua dos Remédios 84')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Linen|Check-in instructions|Checklist|Guests/),
  ).toBeNull();
});

it('repeats the title in the header once it has scrolled away', async () => {
  await renderDetail();

  fireEvent.scroll(screen.getByTestId('task-detail'), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  expect(
    screen.getAllByRole('heading', { name: 'Alfama River Loft' }),
  ).toHaveLength(2);
});

it('closes every screen of a task that leaves the list', async () => {
  const { server, session } = await renderDetail({
    checklist: [createChecklistItem('Empty the fridge')],
  });
  await pressButton(/^Checklist/);

  server.tasks = [];
  await act(session.synchronize);

  expect(screen.getByText(/^No tasks yet/)).toBeOnTheScreen();
});

describe('the checklist', () => {
  const ITEM = { name: /Empty the fridge/ };

  async function renderChecklist(status, checkedAt = null) {
    const app = await renderDetail({
      status,
      checklist: [createChecklistItem('Empty the fridge', { checkedAt })],
    });
    await pressButton(/^Checklist/);
    return app;
  }

  async function pressItem() {
    await act(async () => fireEvent.press(screen.getByRole('checkbox', ITEM)));
  }

  it('is read-only before Start', async () => {
    await renderChecklist('accepted');

    expect(screen.getByRole('checkbox', ITEM)).toBeDisabled();
    expect(
      screen.getByText('You can tick items once you start the task.'),
    ).toBeOnTheScreen();
  });

  it('ticks an item with one tap', async () => {
    await renderChecklist('in_progress');

    await pressItem();

    expect(screen.getByRole('checkbox', ITEM)).toBeChecked();
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('unticks a ticked item', async () => {
    await renderChecklist('in_progress', new Date().toISOString());

    await pressItem();

    expect(screen.getByRole('checkbox', ITEM)).not.toBeChecked();
  });

  it('leaves the item unticked and says so when the write fails', async () => {
    const { device } = await renderChecklist('in_progress');
    device.setState({ isDiskFull: true });

    await pressItem();

    expect(screen.getByRole('checkbox', ITEM)).not.toBeChecked();
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});
