import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** A day's only source of randomness. */
export interface Random {
  /** Returns a number in [0, 1). */
  readonly getFraction: () => number;
  /** `min` and `max` are inclusive. */
  readonly getInteger: (min: number, max: number) => number;
  readonly getBoolean: (probability?: number) => boolean;
  readonly pickItem: <Item>(items: readonly Item[]) => Item;
  readonly pickWeightedItem: <Item extends { weight: number }>(items: readonly Item[]) => Item;
  readonly createId: () => string;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);

  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('items is empty');
    return items[uniformInt(generator, 0, items.length - 1)] as Item;
  }

  return {
    getFraction: () => uniformFloat64(generator),
    getInteger: (min, max) => uniformInt(generator, min, max),
    getBoolean: (probability = 0.5) => uniformFloat64(generator) < probability,
    pickItem,
    pickWeightedItem: (items) =>
      pickItem(items.flatMap((item) => Array.from({ length: item.weight }, () => item))),
    createId: () => UUID_TEMPLATE.replace(/x/g, () => uniformInt(generator, 0, 15).toString(16)),
  };
}
