import {
  isLedgerCollection,
  type CollectionName,
  type LedgerCollectionName,
  type RecordTypes,
} from '../collections';
import { isDateInPeriod, type LocalDate, type Period } from '../common/dates';
import type { SeatedMembership } from '../memberships/records';
import { getEarliestRecentDate, isSeated } from '../seats/seats';
import type { Ledger } from './ledger';
import type { LibraryView } from './LibraryView';
import { memoize } from './memoize';

/** The keys of `Row` that an index can group by. */
type IndexedField<Row> = {
  [Key in keyof Row]-?: Row[Key] extends string | null | undefined ? Key : never;
}[keyof Row] &
  string;

/** What has been derived from one list so far, by name. */
const getDerivedValues = memoize((_list: readonly object[]) => new Map<string, unknown>());

function deriveOnce<Value>(list: readonly object[], name: string, computeValue: () => Value) {
  const values = getDerivedValues(list);
  if (!values.has(name)) values.set(name, computeValue());
  return values.get(name) as Value;
}

/** The records of one collection across `ledgers`. */
export function collectRecords<Name extends LedgerCollectionName>(
  ledgers: readonly Ledger[],
  collectionName: Name,
): readonly RecordTypes[Name][] {
  return deriveOnce(ledgers, collectionName, () => {
    const records: object[] = [];
    for (const ledger of ledgers) records.push(...ledger[collectionName]);
    return records as RecordTypes[Name][];
  });
}

/**
 * Returns a function that joins the rows that `selectRows` takes from each of a list of ledgers.
 * After a save, `selectRows` runs again only for the ledgers that changed.
 */
export function createRowCollector<Parameters extends unknown[], Row>(
  selectRows: (ledger: Ledger, ...parameters: Parameters) => readonly Row[],
): (ledgers: readonly Ledger[], ...parameters: Parameters) => Row[] {
  const listLedgerRows = memoize(selectRows);
  return memoize((ledgers: readonly Ledger[], ...parameters: Parameters) => {
    const rows: Row[] = [];
    ledgers.forEach((ledger) => rows.push(...listLedgerRows(ledger, ...parameters)));
    return rows;
  });
}

/** Groups `records` by the value of `field`, or by each item of an array, once for each list. */
export function getIndex<Row extends object>(
  records: readonly Row[],
  field: string,
): ReadonlyMap<unknown, readonly Row[]> {
  return deriveOnce(records, field, () => {
    const index = new Map<unknown, Row[]>();
    function addToGroup(value: unknown, record: Row) {
      const group = index.get(value);
      if (group) group.push(record);
      else index.set(value, [record]);
    }
    records.forEach((record) => {
      const value = record[field as keyof Row];
      if (Array.isArray(value)) value.forEach((item) => addToGroup(item, record));
      else addToGroup(value, record);
    });
    return index;
  });
}

/** The collection's records apart from those of archived ledgers, which a save rarely changes. */
function listRecordLists<Name extends CollectionName>(view: LibraryView, name: Name) {
  type Records = readonly RecordTypes[Name][];
  const lists = isLedgerCollection(name)
    ? view.listLedgerTiers().map((ledgers) => collectRecords(ledgers, name))
    : [view.listRecords(name), []];
  return lists as [open: Records, archived: Records];
}

/** In no particular order. */
export function listRecordsBy<Name extends CollectionName>(
  view: LibraryView,
  collectionName: Name,
  field: IndexedField<RecordTypes[Name]>,
  value: string,
): readonly RecordTypes[Name][] {
  return listRecordLists(view, collectionName).flatMap(
    (records) => getIndex(records, field).get(value) ?? [],
  );
}

/** The records whose `dateField` lies in `period`, in no particular order. */
export function listRecordsInPeriod<Name extends CollectionName>(
  view: LibraryView,
  collectionName: Name,
  dateField: IndexedField<RecordTypes[Name]>,
  period: Period,
): RecordTypes[Name][] {
  const { startDate, endDate } = period;
  const [open, archived] = listRecordLists(view, collectionName);
  // A save replaces the open list, and one pass over it costs less than a new index.
  const records = open.filter((record) => {
    const date = record[dateField] as LocalDate;
    return date >= startDate && date <= endDate;
  });
  getIndex(archived, dateField).forEach((dayRecords, date) => {
    if (isDateInPeriod(date as LocalDate, period)) records.push(...dayRecords);
  });
  return records;
}

/** The seat's unreleased memberships, past ones included. The archive holds none. */
export function listSeatHolds(
  view: LibraryView,
  seatId: string | null,
): readonly SeatedMembership[] {
  const memberships = collectRecords(view.listOpenLedgers(), 'memberships');
  return getIndex(memberships, 'seatId').get(seatId)?.filter(isSeated) ?? [];
}

const collectSeatHolds = createRowCollector(({ memberships }, firstEndDate: LocalDate) =>
  memberships.filter(({ endDate }) => endDate >= firstEndDate).filter(isSeated),
);

/** Those of `listSeatHolds` that end on or after `date`. A recent `date` skips the past ones. */
export function listSeatHoldsFrom(
  view: LibraryView,
  today: LocalDate,
  seatId: string,
  date: LocalDate,
): SeatedMembership[] {
  const recentDate = getEarliestRecentDate(view.library, today);
  const holds =
    date < recentDate
      ? listSeatHolds(view, seatId)
      : getIndex(collectSeatHolds(view.listOpenLedgers(), recentDate), 'seatId').get(seatId);
  return holds?.filter(({ endDate }) => endDate >= date) ?? [];
}
