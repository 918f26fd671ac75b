/** Returns an object that is restored to `createDefaults()` before each test. */
export function createMockState<T extends object>(createDefaults: () => T): T {
  const state = createDefaults();
  beforeEach(() => {
    Object.assign(state, createDefaults());
  });
  return state;
}
