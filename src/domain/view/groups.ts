import { joinLists, groupItems } from '../common/lists';
import type { LocalDate, Period } from '../common/dates';
import { memoize } from './memoize';

/** Each item is a parameter of its own, so that the memo compares them one by one. */
const createGroup = memoize((first: object, ...others: object[]) => [first, ...others]);

/**
 * Consecutive parts of `items`. A part whose items are unchanged keeps its identity, so a selector
 * that is memoised for each part passes over few items after a save.
 */
export const splitIntoGroups = memoize((items: readonly object[], groupSize: number) => {
  const groups: object[][] = [];
  for (let index = 0; index < items.length; index += groupSize) {
    groups.push(createGroup(...(items.slice(index, index + groupSize) as [object])));
  }
  return groups;
}) as <Item extends object>(items: readonly Item[], groupSize: number) => (readonly Item[])[];

export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Finds the rows of a period without passing over those of other months. */
export function createPeriodIndex<Group extends object, Row>(
  listRows: (group: Group) => readonly Row[],
  getDate: (row: Row) => LocalDate,
) {
  const indexGroup = memoize((group: Group) =>
    groupItems(listRows(group), (row) => getMonthKey(getDate(row))),
  );

  /** In no particular order. */
  function listPeriodRows(groups: readonly Group[], { startDate, endDate }: Period): Row[] {
    const firstMonth = getMonthKey(startDate);
    const lastMonth = getMonthKey(endDate);
    const isInPeriod = (row: Row) => getDate(row) >= startDate && getDate(row) <= endDate;
    const lists: Row[][] = [];
    for (const group of groups) {
      indexGroup(group).forEach((rows, month) => {
        if (month < firstMonth || month > lastMonth) return;
        lists.push(month === firstMonth || month === lastMonth ? rows.filter(isInPeriod) : rows);
      });
    }
    return joinLists(lists);
  }

  return { indexGroup, listPeriodRows };
}
