import { LEDGER_COLLECTION_NAMES, type RecordTypes, type TableName } from '../collections';
import type { LocalDate } from '../common/dates';
import type { Library } from '../library/library';
import { createLedger, getLastOpenDate, type Ledger, type LedgerRecords } from './ledger';
import { LibraryView } from './LibraryView';
import { createEmptyContents, type ViewContents } from './viewContents';

/** A ledger without its student, who is stored with the other students. `id` is the student's. */
export type StoredLedger = Partial<LedgerRecords> & { id: string };

/** Collects stored rows, first those of the desk and then those of the archive. */
export class ViewBuilder {
  private readonly studentIds = createEmptyContents().studentIds;
  private tables = createEmptyContents().tables;
  private openLedgers = new Map<string, Ledger>();
  private loadedLedgers = new Map<string, Ledger>();
  /** The tables that a finished view uses, which must be copied before they change. */
  private sharedTables = new Set<object>();

  constructor(private readonly library: Library) {}

  addRecords<Name extends TableName>(name: Name, records: readonly RecordTypes[Name][]): void {
    if (this.sharedTables.has(this.tables[name])) {
      this.tables = { ...this.tables, [name]: new Map(this.tables[name]) };
    }
    const table = this.tables[name] as Map<string, RecordTypes[Name]>;
    records.forEach((record) => table.set(record.id, record));
  }

  /** Add the students first. Throws for a ledger that has none. */
  addLedgers(storedLedgers: readonly StoredLedger[]): void {
    storedLedgers.forEach(({ id, ...records }) => {
      const student = this.tables.students.get(id);
      if (!student) throw new Error(`The ledger with id ${id} has no student`);
      const ledger = createLedger(student, records);
      this.loadedLedgers.set(id, ledger);
      for (const name of LEDGER_COLLECTION_NAMES) {
        const studentIds = this.studentIds[name];
        ledger[name].forEach((record) => studentIds.set(record.id, id));
      }
    });
  }

  /** The ledgers that were added so far are the open ones. */
  buildDeskView(): LibraryView {
    this.openLedgers = this.loadedLedgers;
    this.loadedLedgers = new Map();
    this.sharedTables = new Set(Object.values(this.tables));
    const archivedLedgers = new Map<string, Ledger>();
    this.tables.students.forEach((student, id) => {
      if (!this.openLedgers.has(id)) archivedLedgers.set(id, createLedger(student));
    });
    return this.buildView({ archivedLedgers, isArchiveLoaded: false });
  }

  /** Call it after `buildDeskView` and the rows of the archive. */
  buildWholeView(): LibraryView {
    return this.buildView({ archivedLedgers: this.loadedLedgers, isArchiveLoaded: true });
  }

  private buildView(archive: Pick<ViewContents, 'archivedLedgers' | 'isArchiveLoaded'>) {
    const { tables, openLedgers, studentIds } = this;
    return new LibraryView(this.library, { tables, openLedgers, studentIds, ...archive });
  }
}

/** Sorts the ledgers of a whole view into the two tiers. */
export function archiveLedgers(view: LibraryView, today: LocalDate): LibraryView {
  const openLedgers = new Map<string, Ledger>();
  const archivedLedgers = new Map<string, Ledger>();
  for (const ledger of view.listLedgers()) {
    const tier = getLastOpenDate(ledger) < today ? archivedLedgers : openLedgers;
    tier.set(ledger.student.id, ledger);
  }
  return new LibraryView(view.library, { ...view.contents, openLedgers, archivedLedgers });
}
