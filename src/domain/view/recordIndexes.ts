import {
  isLedgerCollection,
  type CollectionName,
  type LedgerCollectionName,
  type RecordTypes,
} from '../collections';
import { joinLists } from '../common/lists';
import { listLedgerRecords, type Ledger } from './ledger';
import type { LibraryView } from './LibraryView';
import { deriveOnce } from './memoize';

/** The keys of `Row` that an index can group by. */
type IndexedField<Row> = {
  [Key in keyof Row]-?: Row[Key] extends string | null | undefined ? Key : never;
}[keyof Row] &
  string;

/** The records of one collection across `ledgers`. */
export function collectRecords<Name extends LedgerCollectionName>(
  ledgers: readonly Ledger[],
  collectionName: Name,
): readonly RecordTypes[Name][] {
  return deriveOnce(ledgers, collectionName, () =>
    joinLists(ledgers.map((ledger) => listLedgerRecords(ledger, collectionName))),
  );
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

/** In no particular order. */
export function listRecordsBy<Name extends CollectionName>(
  view: LibraryView,
  collectionName: Name,
  field: IndexedField<RecordTypes[Name]>,
  value: string,
): readonly RecordTypes[Name][] {
  // The archive has an index of its own, which a save rarely replaces.
  const lists = isLedgerCollection(collectionName)
    ? [view.listOpenLedgers(), view.listArchivedLedgers()].map((ledgers) =>
        collectRecords(ledgers, collectionName),
      )
    : [view.listRecords(collectionName)];
  return joinLists(lists.map((records) => getIndex(records, field).get(value) ?? []));
}
