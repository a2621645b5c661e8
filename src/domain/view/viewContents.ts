import {
  isLedgerCollection,
  TABLE_NAMES,
  type LedgerCollectionName,
  type RecordTypes,
  type TableName,
} from '../collections';
import type { LocalDate } from '../common/dates';
import { isTombstone, type RecordChange } from '../records';
import { NEVER } from './deskDates';
import { applyLedgerChange, createLedger, type Ledger } from './ledger';
import { StudentIdIndex } from './StudentIdIndex';

export type Tables = { readonly [Name in TableName]: ReadonlyMap<string, RecordTypes[Name]> };

/** By student id. */
export type LedgerMap = ReadonlyMap<string, Ledger>;

/** The records of a view. A change copies the maps that it touches, and shares the others. */
export interface ViewContents {
  tables: Tables;
  openLedgers: LedgerMap;
  /** Until the archive has loaded, these hold their student and no other record. */
  archivedLedgers: LedgerMap;
  isArchiveLoaded: boolean;
  /** No archived ledger has a payment in the month of this date, or later. */
  archivedOn: LocalDate;
  /**
   * Of the ledgers as they were loaded. A record never moves to another student, so changes only add
   * entries to `openIds`, and all later versions of the view share both.
   */
  openIds: StudentIdIndex;
  archivedIds: StudentIdIndex;
}

export function createEmptyContents(): ViewContents {
  return {
    tables: Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()])) as unknown as Tables,
    openLedgers: new Map(),
    archivedLedgers: new Map(),
    isArchiveLoaded: true,
    archivedOn: NEVER,
    openIds: new StudentIdIndex(),
    archivedIds: new StudentIdIndex(),
  };
}

export function findLedger(contents: ViewContents, studentId: string): Ledger | undefined {
  return contents.openLedgers.get(studentId) ?? contents.archivedLedgers.get(studentId);
}

export function findStudentId(contents: ViewContents, name: LedgerCollectionName, id: string) {
  const { openIds, archivedIds } = contents;
  return openIds.getStudentIds(name).get(id) ?? archivedIds.getStudentIds(name).get(id);
}

function isLedgerChange(change: RecordChange): change is RecordChange<LedgerCollectionName> {
  return isLedgerCollection(change.collectionName);
}

function applyTableChanges(tables: Tables, changes: readonly RecordChange[]): Tables {
  const copies: Record<string, Map<string, object>> = {};
  for (const { collectionName, record } of changes) {
    if (isLedgerCollection(collectionName)) continue;
    const table = (copies[collectionName] ??= new Map<string, object>(tables[collectionName]));
    if (isTombstone(record)) table.delete(record.id);
    else table.set(record.id, record);
  }
  return { ...tables, ...copies };
}

/** The new ledger of each student whom `changes` affect, or `undefined` for a deleted one. */
function buildChangedLedgers(contents: ViewContents, changes: readonly RecordChange[]) {
  const ledgers = new Map<string, Ledger | undefined>();
  for (const { collectionName, record } of changes) {
    if (collectionName !== 'students') continue;
    const previous = findLedger(contents, record.id);
    ledgers.set(record.id, isTombstone(record) ? undefined : createLedger(record, previous));
  }
  for (const change of changes.filter(isLedgerChange)) {
    const { collectionName, record } = change;
    if (!isTombstone(record)) {
      contents.openIds.getStudentIds(collectionName).set(record.id, record.studentId);
    }
    const studentId = findStudentId(contents, collectionName, record.id) ?? '';
    const ledger = ledgers.has(studentId)
      ? ledgers.get(studentId)
      : findLedger(contents, studentId);
    if (ledger) ledgers.set(studentId, applyLedgerChange(ledger, change));
  }
  return ledgers;
}

/** A changed ledger is open from then on, so that the archive rarely changes. */
export function applyChanges(
  contents: ViewContents,
  changes: readonly RecordChange[],
): ViewContents {
  const tables = applyTableChanges(contents.tables, changes);
  const changedLedgers = buildChangedLedgers(contents, changes);
  if (changedLedgers.size === 0) return { ...contents, tables };

  const openLedgers = new Map(contents.openLedgers);
  let archivedLedgers: Map<string, Ledger> | undefined;
  for (const [studentId, ledger] of changedLedgers) {
    if (ledger) openLedgers.set(studentId, ledger);
    else openLedgers.delete(studentId);
    if (!contents.archivedLedgers.has(studentId)) continue;
    archivedLedgers ??= new Map(contents.archivedLedgers);
    archivedLedgers.delete(studentId);
  }
  archivedLedgers ??= contents.archivedLedgers as Map<string, Ledger>;
  return { ...contents, tables, openLedgers, archivedLedgers };
}
