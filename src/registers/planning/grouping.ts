import { cacheByText, foldText } from '../reading/words';

/** Ignores case, spaces and dashes: `Full-day` and `FULL DAY` are one name. */
export const getNameKey = cacheByText((name) => foldText(name).replace(/[\s_-]/g, ''));

/** Groups and their items keep the order of `items`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The smallest of equally frequent values wins. */
export function findMostFrequent(values: readonly number[]): number | undefined {
  const groups = [...groupItems(values, (value) => value).values()];
  return groups.sort(
    (first, second) => second.length - first.length || first[0] - second[0],
  )[0]?.[0];
}
