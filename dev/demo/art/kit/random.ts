export type Random = {
  getNumber: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: one positive integer `seed` always gives the same picture. */
export function createRandom(seed: number): Random {
  let state = (seed * 1_000_003) % MODULUS;
  function getRandomNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }
  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(getRandomNumber(0, items.length))];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }
  return {
    getNumber: getRandomNumber,
    pickItem,
    getBoolean: (probability) => getRandomNumber(0, 1) < probability,
  };
}
