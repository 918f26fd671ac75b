const resetFunctions: (() => void)[] = [];

// One hook for all mocks, because a mock can first be loaded inside a test.
beforeEach(() => resetFunctions.forEach(resetState => resetState()));

/** Returns an object that is restored to `createDefaults()` before each test. */
export function createMockState<T extends object>(createDefaults: () => T): T {
  const state = createDefaults();
  resetFunctions.push(() => Object.assign(state, createDefaults()));
  return state;
}
