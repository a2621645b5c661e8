import { getPaymentGroupId, isVoided } from '../billing/payments/payments';
import type { Payment } from '../billing/records';
import { getPaymentMovement, type DrawerMovement } from '../finance/drawerMovements';
import type { Member } from '../library/library';
import type { RecordReader } from '../mutations/recordReader';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { isTombstone, type RecordChange } from '../records';

/** A correction and a recorded refusal represent money that moved earlier. */
export function getOriginTimeMs(payment: Payment): number {
  return payment.origin?.recordedAtMs ?? payment.arrivedAtMs ?? payment.recordedAtMs;
}

export function getOriginGroupId(payment: Payment): string {
  return payment.origin?.groupId ?? getPaymentGroupId(payment);
}

export function getPaymentOrigin(payment: Payment): NonNullable<Payment['origin']> {
  return { groupId: getOriginGroupId(payment), recordedAtMs: getOriginTimeMs(payment) };
}

/** Shared by all records of one exchange of money, so that no closing counts it a second time. */
export function getEntryKey(movement: DrawerMovement): string {
  return movement.kind === 'expense' ? movement.id : getOriginGroupId(movement.payment);
}

/** With `userId` in the key, a closing covers only its author's entries. */
export function getCoverageKey(userId: string, entryKey: string): string {
  return `${userId}/${entryKey}`;
}

export function getMovementCoverageKey(movement: DrawerMovement): string {
  return getCoverageKey(movement.recordedBy, getEntryKey(movement));
}

/** The coverage key of the entry that `change` voids, edits or deletes. */
async function findAlteredKey(recordReader: RecordReader, change: RecordChange) {
  if (change.isNew) return null;
  if (change.collectionName === 'expenses') {
    const expense = await recordReader.getRecord('expenses', change.record.id);
    return expense && getCoverageKey(expense.recordedBy, expense.id);
  }
  if (change.collectionName !== 'payments') return null;
  // An erasure also writes payments, and changes only their text.
  if (!isTombstone(change.record) && !isVoided(change.record)) return null;
  const payment = await recordReader.getRecord('payments', change.record.id);
  const movement = payment && !isVoided(payment) ? getPaymentMovement(payment) : null;
  return movement && getMovementCoverageKey(movement);
}

/** Only the owner alters an entry that a closing covers. It costs one query for each such entry. */
export async function checkClosedEntries(
  recordReader: RecordReader,
  changes: readonly RecordChange[],
  member: Member,
): Promise<Rejected | null> {
  if (member.role === 'owner' || recordReader.library.closingStartDate === undefined) return null;
  const keys = await Promise.all(changes.map((change) => findAlteredKey(recordReader, change)));
  const closings = await Promise.all(
    [...new Set(keys)].map((key) => (key ? recordReader.findClosing('coverageKeys', key) : null)),
  );
  const closing = closings.find((candidate) => candidate !== null);
  if (!closing) return null;
  const closed = { userId: closing.closedBy, date: closing.date };
  return rejectWith({ code: 'entryClosed', closed });
}
