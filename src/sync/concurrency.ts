export type Mutex = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Runs operations one at a time, in call order. */
export function createMutex(): Mutex {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Serializes `operation`. Calls that wait for the same run share it, so each
 * caller gets the result of a run that started after its call.
 */
export function coalesceCalls(
  operation: () => Promise<void>,
): () => Promise<void> {
  const runExclusively = createMutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = null;
      return operation();
    });
    return nextRun;
  };
}
