import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../../tests/support/interactions';
import { renderApp } from '../../../tests/support/renderApp';
import { createTask } from '../../../tests/support/taskFactory';

const PROMPT_TITLE = 'Turn on notifications';
const UNDETERMINED = { notificationsPermission: 'undetermined' } as const;

async function waitForRemoval(text: string) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

describe('NotificationPrompt', () => {
  it('does not ask the OS before the worker has read the reason', async () => {
    const { device } = await renderApp({ deviceState: UNDETERMINED });

    await screen.findByText("So you don't miss a new task");

    expect(device.getState().notificationsPermission).toBe('undetermined');
  });

  it.each([
    ['allow', 'granted'],
    ['deny', 'denied'],
  ] as const)(
    'closes when the worker answers "%s"',
    async (permissionAnswer, expectedPermission) => {
      const { services } = await renderApp({
        deviceState: { ...UNDETERMINED, permissionAnswer },
      });

      await pressButton(new RegExp(PROMPT_TITLE));

      await waitForRemoval(PROMPT_TITLE);
      expect(await services.notifications.getPermission()).toBe(
        expectedPermission,
      );
    },
  );

  it('stays dismissed after a restart', async () => {
    const app = await renderApp({ deviceState: UNDETERMINED });
    await pressButton('Not now');

    await app.restartApp();
    // This row shows that the permission, on which the prompt depends, is loaded.
    await pressButton('Settings');
    await screen.findByText('Turn on');

    expect(
      screen.queryByText(PROMPT_TITLE, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('NotificationSettingsRows', () => {
  async function renderSettings(deviceState) {
    const app = await renderApp({ deviceState });
    await pressButton('Settings');
    return app;
  }

  it('asks for a permission that is undetermined', async () => {
    await renderSettings(UNDETERMINED);

    await pressButton('Turn on');

    expect(await screen.findByText('On')).toBeTruthy();
  });

  it.each([
    [{ notificationsPermission: 'denied' }, 'Turn on', 'notification_settings'],
    [{ isBatteryRestricted: true }, /Battery saving/, 'battery_settings'],
  ])(
    'for %j opens the page that fixes it',
    async (deviceState, buttonName, target) => {
      const { device } = await renderSettings(deviceState);

      await pressButton(buttonName);

      expect(device.getState().openedLinks).toEqual([{ target }]);
    },
  );

  it.each([
    [
      { notificationsPermission: 'denied' },
      { notificationsPermission: 'granted' },
      'Turn on',
    ],
    [
      { isBatteryRestricted: true },
      { isBatteryRestricted: false },
      'Battery saving',
    ],
  ] as const)(
    'checks %j again on foreground',
    async (deviceState, fix, warning) => {
      const { device } = await renderSettings(deviceState);
      await screen.findByText(warning);

      await act(async () =>
        device.setState({ appStatus: 'background', ...fix }),
      );
      await act(async () => device.setState({ appStatus: 'active' }));

      await waitForRemoval(warning);
    },
  );

  it("says so when the phone's settings do not open", async () => {
    const { services } = await renderSettings({ isBatteryRestricted: true });
    jest
      .spyOn(services.background, 'openBatterySettings')
      .mockRejectedValue(new Error('no activity'));

    await pressButton(/Battery saving/);

    expect(
      await screen.findByText(/Couldn't open the phone's settings/),
    ).toBeTruthy();
  });
});

describe('NotificationBanner', () => {
  async function renderBanner() {
    const { server, session } = await renderApp();
    server.tasks = [createTask()];
    await act(() => session.synchronize());
  }

  it('is announced to screen readers', async () => {
    const announce = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();

    await renderBanner();

    expect(announce).toHaveBeenCalledWith(
      expect.stringContaining('New task: Alfama River Loft'),
    );
  });

  it('can be dismissed', async () => {
    await renderBanner();

    await pressButton('Dismiss notification');

    expect(screen.queryByTestId('notification-banner')).toBeNull();
  });
});
