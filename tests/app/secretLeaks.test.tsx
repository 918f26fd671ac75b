import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  ACCESS_ROUTE,
  createGrantResponse,
  findRenderedSecrets,
  findSecrets,
  openAccessSheet,
  renderTaskScreen,
  SECRETS,
} from '../support/site';

async function showAllSecrets() {
  const app = await renderTaskScreen();
  await openAccessSheet();
  await pressButton('Show password');
  expect(findRenderedSecrets()).toEqual(Object.values(SECRETS));
  return app;
}

it.each(['inactive', 'background'] as const)(
  'renders no secret once the app was %s',
  async appStatus => {
    const { device } = await showAllSecrets();

    await act(async () => device.setState({ appStatus }));
    expect(findRenderedSecrets()).toEqual([]);

    await act(async () => device.setState({ appStatus: 'active' }));
    expect(findRenderedSecrets()).toEqual([]);
    expect(
      screen.getByRole('button', { name: 'Show again' }),
    ).toBeOnTheScreen();
  },
);

it('puts no secret into the query or mutation cache', async () => {
  const { queryClient } = (await showAllSecrets()).session;

  const entries = [
    ...queryClient.getQueryCache().getAll(),
    ...queryClient.getMutationCache().getAll(),
  ];

  expect(entries).not.toEqual([]);
  expect(findSecrets(entries.map(entry => entry.state))).toEqual([]);
});

it('shows and reports no secret from a malformed response', async () => {
  const { server, services } = await renderTaskScreen();
  const reportError = jest.spyOn(services.crashReports, 'reportError');
  server.setRoute(ACCESS_ROUTE, () =>
    createGrantResponse({ expiresAt: 'never' }),
  );

  await openAccessSheet();

  expect(screen.getByText("Couldn't get the access details")).toBeOnTheScreen();
  expect(findRenderedSecrets()).toEqual([]);
  expect(findSecrets(reportError.mock.calls)).toEqual([]);
});
