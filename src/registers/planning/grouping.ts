import { groupItems } from '../../domain';
import { cacheByText, foldText } from '../reading/words';

/** Ignores case, spaces and dashes: `Full-day` and `FULL DAY` are one name. */
export const getNameKey = cacheByText((name) => foldText(name).replace(/[\s_-]/g, ''));

/** The smallest of equally frequent values wins. */
export function findMostFrequent(values: readonly number[]): number | undefined {
  const groups = [...groupItems(values, (value) => value).values()];
  return groups.sort(
    (first, second) => second.length - first.length || first[0] - second[0],
  )[0]?.[0];
}
