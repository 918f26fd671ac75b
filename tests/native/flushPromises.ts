const { setImmediate } = jest.requireActual('node:timers');

/** Resolves after every pending microtask, with real or fake timers. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
