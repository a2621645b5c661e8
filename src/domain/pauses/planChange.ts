import { z } from 'zod';

import { checkRefundedPayments, refundInvoice, refundSchema } from '../billing/corrections/refunds';
import {
  checkExpectedInvoice,
  editInvoiceAmounts,
  rejectAsInvoiceChanged,
} from '../billing/invoices/invoiceChanges';
import {
  calculateInvoiceOverpayment,
  calculateInvoiceTotal,
  splitInvoiceAmount,
} from '../billing/invoices/invoices';
import { expectedInvoiceSchema, type Invoice } from '../billing/records';
import { addDaysToDate, isDateInPeriod, type LocalDate } from '../common/dates';
import { dateSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { calculateProratedPaise } from '../common/money';
import { hasAccess } from '../library/library';
import {
  changeMembership,
  checkExpectedMembership,
  rejectMembershipChange,
} from '../memberships/membershipChanges';
import { checkMembership, type CheckedMembership } from '../memberships/membershipChecks';
import {
  applyMembershipEdit,
  findMembershipInvoice,
  isUnreleased,
  listResumptionChain,
} from '../memberships/memberships';
import { membershipFieldsSchema, type Membership } from '../memberships/records';
import { readStudentRecords, type StudentRecords } from '../memberships/studentRecords';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  updateRecord,
  type MutationContext,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import type { RecordChange } from '../records';
import { clipPeriods, countBilledDays, subtractPeriods } from './pausedDays';

const planChangeSchema = z.strictObject({
  studentId: idSchema,
  membershipId: idSchema,
  expectedMembership: membershipFieldsSchema,
  expectedInvoice: expectedInvoiceSchema,
  /** The id of the days from `changeDate`, unless those are the whole membership. */
  newMembershipId: idSchema,
  changeDate: dateSchema,
  booking: membershipFieldsSchema.pick({ planId: true, shiftIds: true, seatId: true }),
  /** What the invoice's fee rises by. Negative for a lower price. */
  differencePaise: z.int().min(-LIMITS.amountPaise).max(LIMITS.amountPaise),
  /** Returns, or keeps as an advance, what the lower price leaves overpaid. */
  refund: refundSchema.nullable(),
});

type PlanChange = z.infer<typeof planChangeSchema>;

/**
 * `earlier` is `null` when no billed day precedes `changeDate`. Paused days just before that date go
 * to `remaining`, because a membership never ends on one.
 */
export function splitMembership(membership: Membership, changeDate: LocalDate) {
  const { pauses = [] } = membership;
  const earlierDays = { startDate: membership.startDate, endDate: addDaysToDate(changeDate, -1) };
  const lastEarlierDate = subtractPeriods(earlierDays, pauses).at(-1)?.endDate;
  if (!lastEarlierDate) return { earlier: null, remaining: membership };
  const [earlier, remaining] = [
    { ...membership, endDate: lastEarlierDate },
    { ...membership, startDate: addDaysToDate(lastEarlierDate, 1) },
  ].map((part): Membership => ({ ...part, pauses: clipPeriods(pauses, part) }));
  return { earlier: earlier ?? null, remaining: remaining ?? membership };
}

/** What the days of `membership` were sold at, after the discount of the sale. */
export function getBilledRate(
  studentMemberships: readonly Membership[],
  membership: Membership,
  invoice: Invoice,
): NonNullable<Membership['billedRate']> {
  const chain = listResumptionChain(studentMemberships, membership);
  const saleDiscountPaise = invoice.discountPaise - (invoice.waivedPaise ?? 0);
  return (
    chain.find(({ billedRate }) => billedRate)?.billedRate ?? {
      feePaise: Math.max(0, splitInvoiceAmount(invoice).feePaise - saleDiscountPaise),
      dayCount: countBilledDays(chain.at(-1) ?? membership),
    }
  );
}

function joinNames(previousName: string, name: string): string {
  const firstName = previousName.split(' → ')[0];
  return firstName && firstName !== name ? `${firstName} → ${name}` : name;
}

/** An invoice that still bills days on the earlier plan names both. */
function renameInvoice(invoice: Invoice, checked: CheckedMembership, hasEarlierDays: boolean) {
  const { plan, shiftName, seat } = checked;
  const earlier = hasEarlierDays ? invoice : null;
  return {
    ...invoice,
    planName: joinNames(earlier?.planName ?? '', plan.name),
    shiftName: shiftName && joinNames(earlier?.shiftName ?? '', shiftName),
    seatLabel: joinNames(earlier?.seatLabel ?? '', seat?.label ?? earlier?.seatLabel ?? ''),
  };
}

function billDifference(
  invoice: Invoice,
  { payments }: StudentRecords,
  { differencePaise, expectedInvoice, refund }: PlanChange,
  mutationContext: MutationContext,
): { isAccepted: true; invoice: Invoice; changes: RecordChange[] } | Rejected {
  const conflict = checkExpectedInvoice(invoice, expectedInvoice);
  if (conflict) return conflict;
  if (-differencePaise > splitInvoiceAmount(invoice).feePaise) {
    return rejectWith({ code: 'differenceAboveFee' });
  }
  const changes = { amountPaise: invoice.amountPaise + differencePaise };
  const edited = editInvoiceAmounts(invoice, { changes }, mutationContext);
  if (!edited.isAccepted) return edited;
  // The difference adds to the amount and does not replace it, so earlier refunds stay reversible.
  const billed = { ...edited.invoice, amountEditCount: invoice.amountEditCount ?? 0 };
  if (!refund) return { isAccepted: true, invoice: billed, changes: [] };
  if (refund.amountPaise > calculateInvoiceOverpayment(billed)) {
    return rejectAsInvoiceChanged(invoice);
  }
  const refunded =
    checkRefundedPayments(payments, refund) ??
    refundInvoice(billed, payments, refund, mutationContext);
  return refunded.isAccepted ? { ...refunded, changes: [refunded.refundChange] } : refunded;
}

/** Both parts share one invoice, so that cancelling or resuming them needs no second case. */
export const changePlan = defineMutation({
  permission: 'students',
  inputSchema: planChangeSchema,
  async applyMutation(recordReader, input, mutationContext) {
    const { studentId, changeDate, refund } = input;
    const { member, today } = mutationContext;
    if (!hasAccess(member, 'fees')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    }
    const records = await readStudentRecords(recordReader, studentId);
    const previous = records.memberships.find(({ id }) => id === input.membershipId);
    if (!previous) return rejectAsNotFound('memberships');
    if (!isUnreleased(previous)) return rejectMembershipChange('membershipReleased', previous);
    const conflict = checkExpectedMembership(previous, input.expectedMembership);
    if (conflict) return conflict;
    if (!isDateInPeriod(changeDate, previous))
      return rejectWith({ code: 'pauseOutsideMembership' });
    const invoice = findMembershipInvoice(records, previous);
    if (!invoice) return rejectAsNotFound('invoices');

    const { earlier, remaining } = splitMembership(previous, changeDate);
    // It still has the id of `previous`, so the check treats it as an edit of those days.
    const edited = applyMembershipEdit(remaining, input.booking, today);
    const checked = await checkMembership(recordReader, edited, previous);
    if (!checked.isAccepted) return checked;
    const hasEarlierDays = earlier !== null || previous.changedFromId !== undefined;
    const renamed = renameInvoice(invoice, checked, hasEarlierDays);
    const billed = billDifference(renamed, records, input, mutationContext);
    if (!billed.isAccepted) return billed;

    const rate = getBilledRate(records.memberships, previous, invoice);
    const dayCount = countBilledDays(remaining);
    const unusedPaise = calculateProratedPaise(rate.feePaise, dayCount, rate.dayCount);
    const billedRate = { feePaise: Math.max(0, unusedPaise + input.differencePaise), dayCount };
    const changed = changeMembership(edited, { billedRate }, 'planChange', mutationContext);
    const changes = [updateRecord('invoices', billed.invoice), ...billed.changes];
    if (earlier) {
      const { resumedFromId: _resumedFromId, ...fields } = changed;
      const kept = changeMembership(earlier, { billedRate: rate }, 'planChange', mutationContext);
      changes.push(
        updateRecord('memberships', kept),
        createRecord('memberships', {
          ...fields,
          id: input.newMembershipId,
          changedFromId: previous.id,
        }),
      );
    } else {
      changes.push(updateRecord('memberships', changed));
    }
    return acceptChanges(changes, {
      studentId,
      invoiceId: invoice.id,
      recordId: checked.plan.id,
      previousAmountPaise: calculateInvoiceTotal(invoice),
      amountPaise: calculateInvoiceTotal(billed.invoice),
      ...(refund && { returnedPaise: refund.amountPaise, mode: refund.mode }),
    });
  },
});
