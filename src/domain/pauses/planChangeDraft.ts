import {
  allocateRefund,
  listRefundablePayments,
  type Refund,
} from '../billing/corrections/refunds';
import { getExpectedInvoice } from '../billing/invoices/invoiceChanges';
import { calculateInvoiceOverpayment } from '../billing/invoices/invoices';
import type { Invoice } from '../billing/records';
import { addDaysToDate, isDateInPeriod, type LocalDate } from '../common/dates';
import { calculateProratedPaise } from '../common/money';
import {
  getMembershipDraft,
  type MembershipChoices,
  type MembershipDraft,
} from '../memberships/drafts/membershipDraft';
import { getMembershipFields } from '../memberships/membershipChanges';
import { findMembershipInvoice, isUnreleased } from '../memberships/memberships';
import { getSaleTerms, quoteSale, type SaleTerms } from '../memberships/pricing/saleQuote';
import type { Membership } from '../memberships/records';
import { getStudentRecords, type StudentRecords } from '../memberships/studentRecords';
import type { MutationInput } from '../mutations/registry';
import { hasSameShifts } from '../plans/shifts';
import type { LibraryView } from '../view/LibraryView';
import { countBilledDays } from './pausedDays';
import { getBilledRate, splitMembership } from './planChange';

/** A choice that is absent stays as the membership has it. */
export interface PlanChangeChoices extends Partial<
  Pick<MembershipChoices, 'planId' | 'shiftIds' | 'seatId'>
> {
  studentId: string;
  changeDate: LocalDate;
}

export interface PlanChangeDraft {
  records: StudentRecords;
  membership: Membership;
  invoice: Invoice;
  changeDate: LocalDate;
  booking: MembershipDraft;
  /** The plan or the shifts differ from the membership's. */
  isChanged: boolean;
  /** The billed days from `changeDate`, and their price on the old and on the new plan. */
  dayCount: number;
  oldPaise: number;
  newPaise: number;
  hasLaterRenewal: boolean;
}

/** The price of `dayCount` days of `membership` under `terms`, which start on its first day. */
export function quoteChangedDays(terms: SaleTerms, membership: Membership, dayCount: number) {
  const wholeDayCount = countBilledDays(membership);
  const endDate = addDaysToDate(terms.startDate, wholeDayCount - 1);
  return calculateProratedPaise(quoteSale(terms, { endDate }).feePaise, dayCount, wholeDayCount);
}

/** Returns `null` when no invoiced membership covers `changeDate`. */
export function draftPlanChange(
  view: LibraryView,
  today: LocalDate,
  { studentId, changeDate, ...choices }: PlanChangeChoices,
): PlanChangeDraft | null {
  const records = getStudentRecords(view, studentId);
  const memberships = records.memberships.filter(isUnreleased);
  const membership = memberships.find((candidate) => isDateInPeriod(changeDate, candidate));
  const invoice = membership && findMembershipInvoice(records, membership);
  if (!membership || !invoice) return null;

  const { remaining } = splitMembership(membership, changeDate);
  const booking = getMembershipDraft(view, today, {
    studentId,
    previous: remaining,
    choices: { ...getMembershipFields(remaining), periodCount: 1, ...choices },
  });
  const { plan, shiftIds } = booking;
  const { startDate } = membership;
  const dayCount = countBilledDays(remaining);
  const terms = plan && getSaleTerms(view, studentId, { plan, shiftIds, startDate });
  const rate = getBilledRate(records.memberships, membership, invoice);
  return {
    records,
    membership,
    invoice,
    changeDate,
    booking,
    isChanged: plan?.id !== membership.planId || !hasSameShifts(shiftIds, membership.shiftIds),
    dayCount,
    oldPaise: calculateProratedPaise(rate.feePaise, dayCount, rate.dayCount),
    newPaise: terms ? quoteChangedDays(terms, membership, dayCount) : 0,
    hasLaterRenewal: memberships.some((other) => other.startDate > membership.endDate),
  };
}

/** What goes back to the student. A lower price first takes off what is still due. */
export function calculateCreditPaise(invoice: Invoice, differencePaise: number): number {
  const lowered = { ...invoice, amountPaise: invoice.amountPaise + differencePaise };
  return Math.max(0, Math.min(-differencePaise, calculateInvoiceOverpayment(lowered)));
}

interface PlanChangeTerms {
  newMembershipId: string;
  differencePaise: number;
  /** Used only when the change leaves a credit. */
  refund: Pick<Refund, 'id' | 'mode' | 'paidOn'>;
}

/** Returns `null` while the booking has an error. */
export function buildPlanChange(
  { records, membership, invoice, changeDate, booking }: PlanChangeDraft,
  { newMembershipId, differencePaise, refund }: PlanChangeTerms,
): MutationInput<'changePlan'> | null {
  if (!booking.fields) return null;
  const { planId, shiftIds, seatId } = booking.fields;
  const amountPaise = calculateCreditPaise(invoice, differencePaise);
  const refundParts = allocateRefund(
    listRefundablePayments(records.payments, invoice.id),
    amountPaise,
  );
  return {
    studentId: membership.studentId,
    membershipId: membership.id,
    expectedMembership: getMembershipFields(membership),
    expectedInvoice: getExpectedInvoice(invoice),
    newMembershipId,
    changeDate,
    booking: { planId, shiftIds, seatId },
    differencePaise,
    refund: amountPaise > 0 ? { ...refund, amountPaise, note: '', refundParts } : null,
  };
}
