const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** A Park–Miller generator: one `seed` always gives one sequence. */
export function createSeededRandom(seed: number) {
  let state = seed;

  /** From 0 up to, and not including, 1. */
  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  }

  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawItem<Item>(items: readonly Item[]): Item {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
