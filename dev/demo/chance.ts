export interface Chance {
  between(least: number, most: number): number;
  /** Both ends included. */
  whole(least: number, most: number): number;
  happens(probability: number): boolean;
  oneOf<Item>(items: readonly Item[]): Item;
}

// The Park–Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Made-up data that is the same for the same seed. */
export function seededChance(seed: number): Chance {
  let state = ((seed + 1) * MULTIPLIER) % MODULUS;

  function between(least: number, most: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return least + (state / MODULUS) * (most - least);
  }

  function whole(least: number, most: number): number {
    return Math.floor(between(least, most + 1));
  }

  return {
    between,
    whole,
    happens: probability => between(0, 1) < probability,
    oneOf: items => items[whole(0, items.length - 1)] as (typeof items)[number],
  };
}
