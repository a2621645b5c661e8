import { addDaysToDate, getLaterDate, toLocalDate, type LocalDate } from '../../common/dates';
import type { MutationContext } from '../../mutations/definition';
import { rejectWith, type Rejected } from '../../mutations/rejections';

/** How far back a manager can date money. The owner confirms an earlier date. */
const BACKDATING_DAY_COUNT = 7;

export function getBackdatingLimit(today: LocalDate): LocalDate {
  return addDaysToDate(today, -BACKDATING_DAY_COUNT);
}

/**
 * Checks the date of a payment, a refund or any other money that changes hands.
 *
 * The limit counts from the day of the entry and not of its sync, which can be weeks later. That
 * day cannot precede `invoiceIssuedOn` or the library's creation, whatever the device's date was.
 */
export function checkPaymentDate(
  paidOn: LocalDate,
  { member, today, server }: MutationContext,
  invoiceIssuedOn: LocalDate = today,
): Rejected | null {
  if (paidOn > today) return rejectWith({ code: 'futureDate' });
  if (member.role === 'owner') return null;
  const libraryCreatedOn = server ? toLocalDate(server.libraryCreatedAtMs) : today;
  const entryDate = [today, invoiceIssuedOn, libraryCreatedOn].reduce(getLaterDate);
  const earliestDate = getBackdatingLimit(entryDate);
  return paidOn < earliestDate ? rejectWith({ code: 'paymentDateTooEarly', earliestDate }) : null;
}

const LATE_ARRIVAL_MS = 86_400_000;

/**
 * The server cannot tell a phone that was offline from one whose clock was set back. It marks the
 * money of both, and Daily cash lists it on the day on which it arrived.
 */
export function pickLateArrival({ createdAtMs, server }: MutationContext): {
  arrivedAtMs?: number;
} {
  return server && server.nowMs - createdAtMs > LATE_ARRIVAL_MS
    ? { arrivedAtMs: server.nowMs }
    : {};
}
