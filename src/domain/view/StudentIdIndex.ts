import type { LedgerCollectionName } from '../collections';
import type { Ledger } from './ledger';

/**
 * The student id of each record of some ledgers, by its id. The first screens look up no record by
 * id, so a collection is indexed when one first does.
 */
export class StudentIdIndex {
  private readonly studentIds = new Map<LedgerCollectionName, Map<string, string>>();

  constructor(private readonly ledgers: ReadonlyMap<string, Ledger> = new Map()) {}

  getStudentIds(collectionName: LedgerCollectionName): Map<string, string> {
    const builtIds = this.studentIds.get(collectionName);
    if (builtIds) return builtIds;
    const studentIds = new Map<string, string>();
    this.ledgers.forEach((ledger, studentId) =>
      ledger[collectionName].forEach((record) => studentIds.set(record.id, studentId)),
    );
    this.studentIds.set(collectionName, studentIds);
    return studentIds;
  }
}
