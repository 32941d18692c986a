import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns an integer from 0 to `count - 1`. */
  drawIndex: (count: number) => number;
  /** Returns undefined if `items` is empty. */
  drawItem: <Item>(items: readonly Item[]) => Item | undefined;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawIndex = (count: number): number => uniformInt(generator, 0, Math.max(0, count - 1));
  return { drawIndex, drawItem: (items) => items[drawIndex(items.length)] };
}

/** Repeats each item as often as its weight, for `drawItem`. */
export function expandWeights<Item>(weightedItems: readonly [weight: number, item: Item][]): Item[] {
  return weightedItems.flatMap(([weight, item]) => Array.from({ length: weight }, () => item));
}
