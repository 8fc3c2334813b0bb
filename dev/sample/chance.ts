export interface Chance {
  /** A whole number from `least` to `most`. */
  between(least: number, most: number): number;
  oneOf<Item>(items: readonly Item[]): Item | undefined;
}

/** The same seed always gives the same choices. */
export function seededChance(seed: number): Chance {
  let state = seed >>> 0;
  function between(least: number, most: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return least + Math.floor((state / 2 ** 32) * (most - least + 1));
  }
  return { between, oneOf: (items) => items[between(0, items.length - 1)] };
}
