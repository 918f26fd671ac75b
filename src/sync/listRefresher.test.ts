import { createListRefresher } from './listRefresher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ends offline when a response arrives just after the network was lost', async () => {
  const refreshList = jest.fn().mockRejectedValue(new Error('no network'));
  const refresher = createListRefresher({
    refreshList,
    onSuccess: () => {},
    onError: () => {},
  });
  refreshList.mockImplementationOnce(async () => {
    refresher.setReachable(false);
    refresher.setReachable(true);
  });

  await refresher.refresh();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(refresher.connection.getState().isOffline).toBe(true);
});
