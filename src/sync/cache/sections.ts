import {
  ALWAYS,
  getCollection,
  getLastOpenDate,
  TABLE_NAMES,
  type Ledger,
  type LibraryView,
  type LocalDate,
  type RecordTypes,
  type StoredLedger,
  type TableName,
} from '../../domain';

/** Rows of one kind, which are stored in chunks of their own. */
export interface Section<Row = unknown> {
  name: TableName | 'ledgers';
  listIds(view: LibraryView): string[];
  getRow(view: LibraryView, id: string): Row | undefined;
  getLastDeskDate(row: Row): LocalDate;
  toStoredRow(row: Row): object;
}

function createTableSection<Name extends TableName>(name: Name): Section<RecordTypes[Name]> {
  const collection = getCollection(name);
  return {
    name,
    listIds: (view) => view.listRecords(name).map(({ id }) => id),
    getRow: (view, id) => view.getRecord(name, id),
    getLastDeskDate: (record) =>
      collection.tier === 'dated' ? collection.getLastDeskDate(record) : ALWAYS,
    toStoredRow: (record) => record,
  };
}

const LEDGER_SECTION: Section<Ledger> = {
  name: 'ledgers',
  listIds: (view) => view.listLedgers().map(({ student }) => student.id),
  getRow: (view, id) => view.getLedger(id),
  getLastDeskDate: getLastOpenDate,
  toStoredRow: ({ student, ...records }): StoredLedger => ({ id: student.id, records }),
};

/** In the order of loading: a ledger needs its student. */
export const SECTIONS: readonly Section[] = [
  ...TABLE_NAMES.map(createTableSection),
  LEDGER_SECTION,
];
