import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime, useServices } from '../context/RuntimeContext';
import { getDayStart, MINUTE_MS } from '../domain/taskTimes';

/**
 * A value derived from the server-corrected time. It is recomputed at each multiple of
 * `intervalMs` and on foreground, and the component re-renders only when it changes.
 */
export function useClockValue<Value extends boolean | number | null>(
  selectValue: (now: number) => Value,
  intervalMs = MINUTE_MS,
): Value {
  const { clock } = useRuntime();
  const { appState } = useServices();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timeout = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          intervalMs - (clock.getTime() % intervalMs),
        );
      }
      scheduleTick();
      // Timers are suspended in the background, so their remaining delay is wrong afterwards.
      const unsubscribe = appState.onChange(() => {
        clearTimeout(timeout);
        scheduleTick();
        onTick();
      });
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [appState, clock, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => selectValue(clock.getTime()));
}

/** The start of today. It changes at midnight. */
export function useDayStart(): number {
  return useClockValue(getDayStart);
}
