import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  openAccessSheet,
  renderTaskScreen,
  SECRETS,
  SHEET_TRANSITION_MS,
} from '../support/site';
import { advanceTime } from '../support/taskScreens';

describe('the access sheet', () => {
  it('shows the password only after a press', async () => {
    await renderTaskScreen();
    await openAccessSheet();
    expect(screen.queryByText(SECRETS.wifiPassword)).toBeNull();

    await pressButton('Show password');

    expect(screen.getByText(SECRETS.wifiPassword)).toBeOnTheScreen();
  });

  it('spells the code for screen readers', async () => {
    await renderTaskScreen();

    await openAccessSheet();

    expect(screen.getByLabelText('Access code: 4 8 2 1 #')).toBeOnTheScreen();
  });

  it('repeats the proximity check on "Show again"', async () => {
    const { device } = await renderTaskScreen();
    await openAccessSheet();
    await act(async () =>
      device.setState({ appStatus: 'inactive', location: 'far' }),
    );
    await act(async () => device.setState({ appStatus: 'active' }));

    await pressButton('Show again');

    expect(
      screen.getByText('Move within 200 m of the property'),
    ).toBeOnTheScreen();
  });

  it('drops the failure toast when a later join succeeds', async () => {
    const { device } = await renderTaskScreen({ wifiAnswer: 'deny' });
    await openAccessSheet();
    expect(screen.getByText("Couldn't join Wi-Fi")).toBeOnTheScreen();
    device.setState({ wifiAnswer: 'allow' });

    await pressButton('Join');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't join Wi-Fi")).toBeNull();
  });

  it("closes on Android's back button and stays on the task", async () => {
    await renderTaskScreen();
    await openAccessSheet();

    fireEvent(screen.getByTestId('access-sheet'), 'requestClose');
    await advanceTime(SHEET_TRANSITION_MS);

    expect(screen.queryByTestId('access-sheet')).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Open access' }),
    ).toBeOnTheScreen();
  });
});

it('explains Directions on a phone without a maps app', async () => {
  await renderTaskScreen({ hasMapsApp: false });

  await pressButton('Directions');

  expect(screen.getByRole('alert')).toHaveTextContent(/No maps app found/);
});

it('draws a placeholder when there is no maps key', async () => {
  await renderTaskScreen();

  expect(
    screen.getByTestId('map-placeholder', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('the calendar choice', () => {
  it('asks for permission on a press, not when Settings opens', async () => {
    const { device } = await renderApp({
      deviceState: { calendarPermission: 'undetermined' },
    });
    await pressButton('Settings');
    expect(device.getState().calendarPermission).toBe('undetermined');

    await pressButton(/Calendar/);

    expect(
      await screen.findByRole('radio', { name: /Personal/ }),
    ).toBeChecked();
  });

  it.each([
    [{ calendarPermission: 'blocked' as const }, /Allow calendar access/],
    [{ calendars: [] }, /No calendar to add to/],
  ])('explains %j', async (deviceState, expectedMessage) => {
    await renderApp({ deviceState });
    await pressButton('Settings');

    await pressButton(/Calendar/);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
