import {
  calculateInvoiceDue,
  isTombstone,
  isUnreleased,
  type CollectionName,
  type Membership,
  type RecordTypes,
  type StoredRecord,
} from '../../domain';
import type { CachedRecord, Chunk } from './cacheFormat';

// `getHomeFigures` needs a record until the end of the month of its "home expiry date".

export const NEVER_EXPIRES = '9999-12-31';
const ALREADY_EXPIRED = '';

export interface DatedRecord {
  record: CachedRecord;
  homeExpiryDate: string;
}

const EXPIRY_RULES: { [Name in CollectionName]?: (record: RecordTypes[Name]) => string } = {
  memberships: (membership) => (isUnreleased(membership) ? membership.endDate : ALREADY_EXPIRED),
  invoices: (invoice) => (calculateInvoiceDue(invoice) > 0 ? NEVER_EXPIRES : ALREADY_EXPIRED),
  payments: (payment) => payment.paidOn,
  expenses: (expense) => expense.date,
};

/** A student's latest unreleased membership is the one exception: it never expires. */
export function getHomeExpiryDate<Name extends CollectionName>(
  collectionName: Name,
  record: RecordTypes[Name],
): string {
  return EXPIRY_RULES[collectionName]?.(record) ?? NEVER_EXPIRES;
}

/**
 * Covers `changed` and each unchanged membership that becomes, or stops being, the latest of its
 * student. Memberships are deleted only with their student, so a deletion promotes none.
 */
function assignMembershipExpiryDates(
  changed: readonly Membership[],
  chunks: readonly Chunk[],
  changesById: ReadonlyMap<string, StoredRecord>,
): DatedRecord[] {
  const latestEndDates = new Map(changed.map(({ studentId }) => [studentId, '']));
  const siblings: { membership: Membership; wasLatest: boolean }[] = [];
  for (const chunk of chunks) {
    for (const membership of chunk.recordsById.values() as Iterable<Membership>) {
      if (!latestEndDates.has(membership.studentId) || changesById.has(membership.id)) continue;
      siblings.push({ membership, wasLatest: chunk.homeExpiryDate === NEVER_EXPIRES });
    }
  }
  for (const membership of changed.concat(siblings.map((sibling) => sibling.membership))) {
    const { studentId, endDate } = membership;
    if (isUnreleased(membership) && endDate > (latestEndDates.get(studentId) ?? '')) {
      latestEndDates.set(studentId, endDate);
    }
  }

  function isLatest(membership: Membership) {
    return (
      isUnreleased(membership) && membership.endDate === latestEndDates.get(membership.studentId)
    );
  }

  const moved = siblings.filter(({ membership, wasLatest }) => isLatest(membership) !== wasLatest);
  return changed.concat(moved.map(({ membership }) => membership)).map((record) => ({
    record,
    homeExpiryDate: isLatest(record) ? NEVER_EXPIRES : getHomeExpiryDate('memberships', record),
  }));
}

/** Lists the records that `changesById` writes or moves, without the deleted ones. */
export function assignExpiryDates(
  collectionName: CollectionName,
  chunks: readonly Chunk[],
  changesById: ReadonlyMap<string, StoredRecord>,
): DatedRecord[] {
  const records = [...changesById.values()].filter(
    (record): record is CachedRecord => !isTombstone(record),
  );
  if (collectionName === 'memberships') {
    return assignMembershipExpiryDates(records as Membership[], chunks, changesById);
  }
  return records.map((record) => ({
    record,
    homeExpiryDate: getHomeExpiryDate<CollectionName>(collectionName, record),
  }));
}
