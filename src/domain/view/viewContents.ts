import {
  isLedgerCollection,
  LEDGER_COLLECTION_NAMES,
  TABLE_NAMES,
  type LedgerCollectionName,
  type RecordTypes,
  type TableName,
} from '../collections';
import { isTombstone, type RecordChange } from '../records';
import { applyLedgerChange, createLedger, type Ledger } from './ledger';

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
  /**
   * The student id of each ledger record, by its id. A record never moves to another student, so
   * entries are only added, and all versions of a view share these maps.
   */
  studentIds: Record<LedgerCollectionName, Map<string, string>>;
}

function createMaps<Maps>(names: readonly string[]): Maps {
  return Object.fromEntries(names.map((name) => [name, new Map()])) as Maps;
}

export function createEmptyContents(): ViewContents {
  return {
    tables: createMaps(TABLE_NAMES),
    openLedgers: new Map(),
    archivedLedgers: new Map(),
    isArchiveLoaded: true,
    studentIds: createMaps(LEDGER_COLLECTION_NAMES),
  };
}

export function findLedger(contents: ViewContents, studentId: string): Ledger | undefined {
  return contents.openLedgers.get(studentId) ?? contents.archivedLedgers.get(studentId);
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
    const { record } = change;
    const studentIds = contents.studentIds[change.collectionName];
    if (!isTombstone(record)) studentIds.set(record.id, record.studentId);
    const studentId = studentIds.get(record.id) ?? '';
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
