export type Random = ReturnType<typeof createRandom>;

/** A seeded generator, so that a failing run can be repeated exactly. */
export function createRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);

  function nextFraction() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are included. */
  function nextInteger(minimum: number, maximum: number) {
    return minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  }

  function nextHex(digitCount: number) {
    return nextInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item => items[nextInteger(0, items.length - 1)],
    generateId: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(6)}${nextHex(6)}`,
  };
}
