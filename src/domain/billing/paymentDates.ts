import { addDaysToDate, getLaterDate, type LocalDate } from '../common/dates';
import type { MutationContext } from '../mutations/definition';
import { rejectWith, type Rejected } from '../mutations/rejections';

/** How far back a manager can date money. The owner confirms an earlier date. */
export const BACKDATING_DAY_COUNT = 7;

export function getBackdatingLimit(today: LocalDate): LocalDate {
  return addDaysToDate(today, -BACKDATING_DAY_COUNT);
}

/**
 * Checks the date of a payment, a refund or any other money that changes hands.
 *
 * The limit counts from the day of the entry and not of its sync, which can be weeks later. A
 * device date that was set back does not move it: the entry cannot predate `invoiceIssuedOn`.
 */
export function checkPaymentDate(
  paidOn: LocalDate,
  { member, today }: MutationContext,
  invoiceIssuedOn: LocalDate = today,
): Rejected | null {
  if (paidOn > today) return rejectWith({ code: 'futureDate' });
  if (member.role === 'owner') return null;
  const earliestDate = getBackdatingLimit(getLaterDate(today, invoiceIssuedOn));
  return paidOn < earliestDate ? rejectWith({ code: 'paymentDateTooEarly', earliestDate }) : null;
}
