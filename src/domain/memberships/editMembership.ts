import { z } from 'zod';

import { editInvoiceAmounts } from '../billing/invoices/invoiceChanges';
import { calculateInvoiceTotal } from '../billing/invoices/invoices';
import { expectedInvoiceSchema, type Invoice } from '../billing/records';
import { getEarlierDate, getLaterDate } from '../common/dates';
import { amountPaiseSchema, createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { hasAccess } from '../library/library';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type MutationContext,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { hasSameShifts } from '../plans/shifts';
import type { RecordChange } from '../records';
import { findUnbilledChange } from './billedPeriod';
import {
  changeMembership,
  checkExpectedMembership,
  rejectMembershipChange,
} from './membershipChanges';
import { checkMembership, type CheckedMembership } from './membershipChecks';
import {
  applyMembershipEdit,
  findMembershipInvoice,
  isUnreleased,
  listInvoiceMemberships,
} from './memberships';
import { membershipFieldsSchema, type Membership, type MembershipFields } from './records';
import { readSaleTerms } from './saleChecks';

interface Correction {
  isAccepted: true;
  membership: Membership;
  invoice: Invoice | undefined;
}

/** Copies only what the edit changed: a rename or a Move since the issue leaves the invoice alone. */
function correctInvoice(
  invoice: Invoice,
  previous: Membership,
  edited: Membership,
  { plan, shiftName, seat }: CheckedMembership,
  otherParts: readonly Membership[],
): Invoice {
  return {
    ...invoice,
    // The invoice also covers the days before a rejoin, and those on the other side of a plan change.
    startDate: otherParts
      .map(({ startDate }) => startDate)
      .reduce(getEarlierDate, edited.startDate),
    endDate: otherParts
      .filter(isUnreleased)
      .map(({ endDate }) => endDate)
      .reduce(getLaterDate, edited.endDate),
    ...(edited.planId !== previous.planId && { planName: plan.name }),
    ...(!hasSameShifts(edited.shiftIds, previous.shiftIds) && { shiftName }),
    ...(edited.seatId !== previous.seatId && { seatLabel: seat?.label ?? '' }),
  };
}

async function correctMembership(
  recordReader: RecordReader,
  previous: Membership,
  changes: Partial<MembershipFields>,
  mutationContext: MutationContext,
): Promise<Correction | Rejected> {
  const { member, today } = mutationContext;
  if (!isUnreleased(previous)) return rejectMembershipChange('membershipReleased', previous);
  const edited = applyMembershipEdit(previous, changes, today);
  const [checked, previousPlan, memberships, invoices] = await Promise.all([
    checkMembership(recordReader, edited, previous),
    recordReader.getRecord('plans', previous.planId),
    recordReader.listStudentRecords('memberships', previous.studentId),
    recordReader.listStudentRecords('invoices', previous.studentId),
  ]);
  if (!checked.isAccepted) return checked;
  if (!previousPlan) return rejectAsNotFound('plans');
  if (!hasAccess(member, 'fees')) {
    const [terms, storedTerms] = await Promise.all([
      readSaleTerms(recordReader, edited, checked.plan),
      readSaleTerms(recordReader, previous, previousPlan),
    ]);
    const stored = { ...storedTerms, endDate: previous.endDate };
    const rejection = findUnbilledChange({ ...terms, endDate: edited.endDate }, stored, today);
    if (rejection) return rejectWith(rejection);
  }
  const invoice = findMembershipInvoice({ memberships, invoices }, previous);
  const otherParts = listInvoiceMemberships(memberships, previous).filter(
    ({ id }) => id !== previous.id,
  );
  return {
    isAccepted: true,
    membership: changeMembership(edited, {}, 'edit', mutationContext),
    invoice: invoice && correctInvoice(invoice, previous, edited, checked, otherParts),
  };
}

function listCorrectionChanges({ membership, invoice }: Correction): RecordChange[] {
  const membershipChange = updateRecord('memberships', membership);
  return invoice ? [membershipChange, updateRecord('invoices', invoice)] : [membershipChange];
}

/** Moves the renewals that the user saw on the seat of `previous` to `seatId`. */
async function moveRenewals(
  recordReader: RecordReader,
  {
    previous,
    seatId,
    renewalIds,
  }: { previous: Membership; seatId: string | null; renewalIds: string[] },
  mutationContext: MutationContext,
): Promise<{ isAccepted: true; changes: RecordChange[] } | Rejected> {
  const changes: RecordChange[] = [];
  for (const renewalId of renewalIds) {
    const renewal = await recordReader.getRecord('memberships', renewalId);
    if (renewal?.studentId !== previous.studentId) return rejectAsNotFound('memberships');
    if (renewal.seatId !== previous.seatId) {
      return rejectMembershipChange('membershipChanged', renewal);
    }
    const moved = await correctMembership(recordReader, renewal, { seatId }, mutationContext);
    if (!moved.isAccepted) return moved;
    changes.push(...listCorrectionChanges(moved));
  }
  return { isAccepted: true, changes };
}

export const editMembership = defineMutation({
  permission: 'students',
  inputSchema: z.strictObject({
    membershipId: idSchema,
    changes: createChangesSchema(membershipFieldsSchema),
    expectedMembership: membershipFieldsSchema.optional(),
    /** The renewals on the old seat that move with this membership. */
    movedRenewalIds: z.array(idSchema).max(LIMITS.invoicesPerMutation).optional(),
    /** The invoice's amount before discount, present only when the user changed it. */
    invoiceAmountPaise: amountPaiseSchema.optional(),
    expectedInvoice: expectedInvoiceSchema.optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { invoiceAmountPaise, expectedInvoice, movedRenewalIds: renewalIds = [] } = input;
    if (invoiceAmountPaise !== undefined && !hasAccess(mutationContext.member, 'fees')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    }
    const previous = await recordReader.getRecord('memberships', input.membershipId);
    if (!previous) return rejectAsNotFound('memberships');
    const corrected =
      checkExpectedMembership(previous, input.expectedMembership) ??
      (await correctMembership(recordReader, previous, input.changes, mutationContext));
    if (!corrected.isAccepted) return corrected;

    const { studentId, seatId } = corrected.membership;
    const moved = await moveRenewals(
      recordReader,
      { previous, seatId, renewalIds },
      mutationContext,
    );
    if (!moved.isAccepted) return moved;

    let { invoice } = corrected;
    const previousAmountPaise = invoice ? calculateInvoiceTotal(invoice) : 0;
    if (invoiceAmountPaise !== undefined) {
      if (!invoice) return rejectAsNotFound('invoices');
      const edit = { changes: { amountPaise: invoiceAmountPaise }, expectedInvoice };
      const repriced = editInvoiceAmounts(invoice, edit, mutationContext);
      if (!repriced.isAccepted) return repriced;
      invoice = repriced.invoice;
    }
    return acceptChanges([...listCorrectionChanges({ ...corrected, invoice }), ...moved.changes], {
      studentId,
      ...(invoice && {
        invoiceId: invoice.id,
        previousAmountPaise,
        amountPaise: calculateInvoiceTotal(invoice),
      }),
    });
  },
});
