const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** A retry timer with exponential, jittered delays and no attempt limit. */
export interface Backoff {
  /** Calls `retry` after the next delay, unless a retry is already scheduled. */
  scheduleRetry(retry: () => void): void;
  isWaiting(): boolean;
  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void;
}

export function createBackoff(): Backoff {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | null = null;

  return {
    scheduleRetry(retry) {
      if (timer !== null) {
        return;
      }
      const delayMs = Math.min(
        INITIAL_DELAY_MS * 2 ** failureCount,
        MAX_DELAY_MS,
      );
      failureCount += 1;
      timer = setTimeout(
        () => {
          timer = null;
          retry();
        },
        delayMs * (0.5 + Math.random() / 2),
      );
    },

    isWaiting: () => timer !== null,

    reset() {
      if (timer !== null) {
        clearTimeout(timer);
      }
      timer = null;
      failureCount = 0;
    },
  };
}
