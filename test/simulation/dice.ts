import {createHash} from 'node:crypto';

/** Random choices that one seed always repeats. */
export function createDice(seed: number) {
  let throws = 0;
  const digest = () =>
    createHash('sha256').update(`${seed}:${throws++}`).digest();
  const fraction = () => digest().readUInt32BE() / 2 ** 32;
  const below = (count: number) => Math.floor(fraction() * count);
  const oneOf = <Item>(items: readonly Item[]) => items[below(items.length)];

  return {
    below,
    oneOf,
    chance: (probability: number) => fraction() < probability,
    weighted: <Item>(choices: Array<[weight: number, item: Item]>): Item =>
      oneOf(choices.flatMap(([weight, item]) => Array(weight).fill(item))),
  };
}
