import type { Seat } from '../records';
import { getSeatLabelKey } from '../seats';

/** Ignores case, spaces, dashes and leading zeros, so that "s 7" finds S-07. */
function toSearchKey(text: string): string {
  return getSeatLabelKey(text)
    .replace(/[ -]/g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

const searchKeysBySeat = new WeakMap<Seat, string>();

export function getSeatSearchKey(seat: Seat): string {
  const searchKey = searchKeysBySeat.get(seat) ?? toSearchKey(seat.label);
  searchKeysBySeat.set(seat, searchKey);
  return searchKey;
}

/** S12 is an exact match for "s12" and for "12", and S112 is not. */
function isExactMatch(labelKey: string, searchKey: string): boolean {
  if (!labelKey.endsWith(searchKey)) return false;
  const precedingCharacter = labelKey.charAt(labelKey.length - searchKey.length - 1);
  return precedingCharacter < '0' || precedingCharacter > '9';
}

/** Matches any part of a label, and ranks exact matches first. */
export function searchSeats<Row extends { searchKey: string }>(
  rows: readonly Row[],
  searchText: string,
): readonly Row[] {
  const searchKey = toSearchKey(searchText);
  if (searchKey === '') return rows;
  const matches = rows.filter((row) => row.searchKey.includes(searchKey));
  return [
    ...matches.filter((row) => isExactMatch(row.searchKey, searchKey)),
    ...matches.filter((row) => !isExactMatch(row.searchKey, searchKey)),
  ];
}
