import { createRandom } from '../../dev/sample/random';

export const createDice = (seed: number) => {
  const { below } = createRandom(seed);
  const between = (least: number, most: number) =>
    least + below(most - least + 1);
  const pick = <Item>(items: readonly Item[]) => items[below(items.length)];
  return {
    between,
    /** Undefined if there are none. */
    pick,
    oneOf: <const Items extends readonly unknown[]>(...items: Items) =>
      pick(items) as Items[number],
    chance: (percent: number) => below(100) < percent,
    fraction: () => below(2 ** 30) / 2 ** 30,
  };
};

export type Dice = ReturnType<typeof createDice>;
