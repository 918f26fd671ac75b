export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator modulo 2^31 - 1. */
export function createRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;

  function nextFraction() {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }

  // The first values of neighboring seeds are close together.
  Array.from({ length: 8 }, nextFraction);

  return {
    nextInteger: (bound: number) => Math.floor(nextFraction() * bound),
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[Math.floor(nextFraction() * items.length)],
  };
}
