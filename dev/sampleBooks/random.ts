const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator, so that generated books are the same on every run. */
export function createRandom(seed: number) {
  let state = seed;

  function pickFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(pickFraction() * (maximum - minimum + 1));
  }

  return {
    pickInteger,
    pickBoolean: (probability: number) => pickFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[pickInteger(0, items.length - 1)]!,
    pickAmount: (minimum: number, maximum: number) =>
      (pickInteger(minimum * 100, maximum * 100) / 100).toFixed(2),
  };
}

export type Random = ReturnType<typeof createRandom>;
