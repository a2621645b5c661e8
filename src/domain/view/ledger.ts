import {
  COLLECTIONS,
  LEDGER_COLLECTION_NAMES,
  type LedgerCollectionName,
  type RecordTypes,
} from '../collections';
import type { LocalDate } from '../common/dates';
import { isTombstone, type RecordChange } from '../records';
import type { Student } from '../students/records';
import { ALWAYS, findLastDate, getMonthEndBound } from './deskDates';

/** Each list is in no particular order. */
export type LedgerRecords = {
  readonly [Name in LedgerCollectionName]: readonly RecordTypes[Name][];
};

/** A student with all of their records. A change to any of them gives a new ledger. */
export interface Ledger extends LedgerRecords {
  readonly student: Student;
}

const EMPTY_LEDGER: LedgerRecords = Object.assign(
  { student: null },
  ...LEDGER_COLLECTION_NAMES.map((name) => ({ [name]: [] })),
);

export function createLedger(student: Student, records?: Partial<LedgerRecords>): Ledger {
  return { ...EMPTY_LEDGER, ...records, student };
}

export function listLedgerRecords<Name extends LedgerCollectionName>(
  ledger: LedgerRecords,
  collectionName: Name,
): readonly RecordTypes[Name][] {
  return ledger[collectionName];
}

export function applyLedgerChange(
  ledger: Ledger,
  { collectionName, record }: RecordChange<LedgerCollectionName>,
): Ledger {
  const records = listLedgerRecords(ledger, collectionName).slice();
  const index = records.findIndex(({ id }) => id === record.id);
  if (!isTombstone(record)) records[index === -1 ? records.length : index] = record;
  else if (index !== -1) records.splice(index, 1);
  return { ...ledger, [collectionName]: records };
}

/**
 * The last date on which the ledger is open. After it the student has left, owes and holds nothing,
 * and counts in no figure of the month, so the ledger belongs to the archive.
 */
export function getLastOpenDate(ledger: Ledger): LocalDate {
  const { leftAt } = ledger.student;
  if (leftAt === null) return ALWAYS;
  const dates = LEDGER_COLLECTION_NAMES.map((name) =>
    COLLECTIONS[name].getLastDeskDate(ledger[name] as never),
  );
  return findLastDate([getMonthEndBound(leftAt), ...dates]);
}
