import { createBackoff } from './backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function measureDelay(backoff) {
  const startTime = Date.now();
  backoff.scheduleRetry(() => {});
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

it('retries within a second at first', () => {
  expect(measureDelay(createBackoff())).toBeLessThanOrEqual(1_000);
});

it('still retries within 30 to 60 s after 2,000 failures', () => {
  const backoff = createBackoff();

  const lastDelayMs = Array.from({ length: 2_000 }, () =>
    measureDelay(backoff),
  ).at(-1);

  expect(lastDelayMs).toBeGreaterThanOrEqual(30_000);
  expect(lastDelayMs).toBeLessThanOrEqual(60_000);
});

it('cancels the scheduled retry on reset', () => {
  const backoff = createBackoff();
  const retry = jest.fn();
  backoff.scheduleRetry(retry);

  backoff.reset();
  jest.runAllTimers();

  expect(retry).not.toHaveBeenCalled();
});
