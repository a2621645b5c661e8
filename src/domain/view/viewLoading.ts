import type { RecordTypes, TableName } from '../collections';
import type { LocalDate } from '../common/dates';
import type { Library } from '../library/library';
import { createLedger, getLastOpenDate, type Ledger, type LedgerRecords } from './ledger';
import { LibraryView } from './LibraryView';
import { StudentIdIndex } from './StudentIdIndex';
import { createEmptyContents } from './viewContents';

/** A ledger without its student, who is stored with the other students. `id` is the student's. */
export interface StoredLedger {
  id: string;
  records: Partial<LedgerRecords>;
}

/** Collects stored rows, first those of the desk and then those of the archive. */
export class ViewBuilder {
  private contents = createEmptyContents();
  private loadedLedgers = new Map<string, Ledger>();
  /** The tables that the desk view uses, which must be copied before they change. */
  private sharedTables = new Set<object>();

  constructor(private readonly library: Library) {}

  addRecords<Name extends TableName>(name: Name, records: readonly RecordTypes[Name][]): void {
    const { tables } = this.contents;
    if (this.sharedTables.has(tables[name])) {
      this.contents = { ...this.contents, tables: { ...tables, [name]: new Map(tables[name]) } };
    }
    const table = this.contents.tables[name] as Map<string, RecordTypes[Name]>;
    records.forEach((record) => table.set(record.id, record));
  }

  /** Add the students first. Throws for a ledger without its student or its `records`. */
  addLedgers(storedLedgers: readonly StoredLedger[]): void {
    const { tables } = this.contents;
    storedLedgers.forEach(({ id, records }) => {
      const student = tables.students.get(id);
      if (!student) throw new Error(`The ledger with id ${id} has no student`);
      if (!records) throw new Error(`The ledger with id ${id} has no records`);
      this.loadedLedgers.set(id, createLedger(student, records));
    });
  }

  /** The ledgers that were added so far are those that are open on `today`. */
  buildDeskView(today: LocalDate): LibraryView {
    const openLedgers = this.loadedLedgers;
    this.loadedLedgers = new Map();
    this.sharedTables = new Set(Object.values(this.contents.tables));
    const archivedLedgers = new Map<string, Ledger>();
    this.contents.tables.students.forEach((student, id) => {
      if (!openLedgers.has(id)) archivedLedgers.set(id, createLedger(student));
    });
    const tiers = { openLedgers, archivedLedgers, archivedOn: today };
    const openIds = new StudentIdIndex(openLedgers);
    this.contents = { ...this.contents, ...tiers, openIds, isArchiveLoaded: false };
    return new LibraryView(this.library, this.contents);
  }

  /** Call it after `buildDeskView` and the rows of the archive. */
  buildWholeView(): LibraryView {
    const archivedLedgers = this.loadedLedgers;
    const archivedIds = new StudentIdIndex(archivedLedgers);
    const archive = { archivedLedgers, archivedIds, isArchiveLoaded: true };
    return new LibraryView(this.library, { ...this.contents, ...archive });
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
  const tiers = { openLedgers, archivedLedgers, archivedOn: today };
  return new LibraryView(view.library, { ...view.contents, ...tiers });
}
