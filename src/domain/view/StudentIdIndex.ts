import { LEDGER_COLLECTION_NAMES, type LedgerCollectionName } from '../collections';
import type { Ledger } from './ledger';

/**
 * The student id of each ledger record, by its id. A record never moves to another student, so
 * entries are only added, and all versions of a view share one index.
 */
export class StudentIdIndex {
  private readonly studentIds = Object.fromEntries(
    LEDGER_COLLECTION_NAMES.map((name) => [name, new Map()]),
  ) as Record<LedgerCollectionName, Map<string, string>>;
  private pendingLedgers: Ledger[] = [];

  /** The first screens look up no record by id, so the ledger is indexed only when one does. */
  addLedger(ledger: Ledger): void {
    this.pendingLedgers.push(ledger);
  }

  setStudentId(collectionName: LedgerCollectionName, id: string, studentId: string): void {
    this.studentIds[collectionName].set(id, studentId);
  }

  findStudentId(collectionName: LedgerCollectionName, id: string): string | undefined {
    if (this.pendingLedgers.length > 0) this.indexPendingLedgers();
    return this.studentIds[collectionName].get(id);
  }

  indexPendingLedgers(): void {
    for (const name of LEDGER_COLLECTION_NAMES) {
      const studentIds = this.studentIds[name];
      this.pendingLedgers.forEach((ledger) =>
        ledger[name].forEach((record) => studentIds.set(record.id, record.studentId)),
      );
    }
    this.pendingLedgers = [];
  }
}
