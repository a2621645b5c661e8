import { z } from 'zod';

import { waiveInvoiceDue } from '../../billing/invoices/invoiceChanges';
import { expectedInvoiceSchema, hasDistinctInvoices, type Invoice } from '../../billing/records';
import { idSchema, positiveAmountPaiseSchema } from '../../common/fieldSchemas';
import { LIMITS } from '../../common/limits';
import { sumAmounts } from '../../common/sums';
import { encodeIssue } from '../../common/validationIssues';
import { applyPaymentChanges } from '../../heldMoney/heldBalances';
import { applyHeldSettlement, heldSettlementSchema } from '../../heldMoney/heldSettlement';
import { hasAccess } from '../../library/library';
import { applyLockerReturn, lockerReturnSchema } from '../../lockers/mutations';
import { applyCancellation, cancellationSchema } from '../../memberships/cancellation';
import {
  changeMembership,
  checkExpectedMemberships,
  expectedMembershipsSchema,
} from '../../memberships/membershipChanges';
import { isUnreleased } from '../../memberships/memberships';
import { readStudentRecords, type StudentRecords } from '../../memberships/studentRecords';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../../mutations/rejections';
import type { RecordChange } from '../../records';
import { changeStudent, rejectStudentChange } from '../studentChanges';

const waiverSchema = z.strictObject({
  invoiceId: idSchema,
  amountPaise: positiveAmountPaiseSchema,
  expectedInvoice: expectedInvoiceSchema.optional(),
});

const departureSchema = z.strictObject({
  studentId: idSchema,
  /** The unreleased memberships that the user saw. */
  expectedMemberships: expectedMembershipsSchema.optional(),
  /** The renewals that have not started, and that the user chose to cancel. */
  cancellations: z.array(cancellationSchema).max(LIMITS.invoicesPerMutation).optional(),
  /** The dues that the user agreed to waive. Each becomes a discount. */
  waivers: z
    .array(waiverSchema)
    .max(LIMITS.invoicesPerMutation)
    .refine(hasDistinctInvoices, encodeIssue('listedTwice')),
  /** Absent when the deposit and the advance stay held. */
  heldSettlement: heldSettlementSchema.optional(),
  /** Absent when the student keeps the key for now. */
  lockerReturn: lockerReturnSchema.optional(),
});

type Departure = z.infer<typeof departureSchema>;

/** Cancels the chosen renewals, and releases every other membership. */
function endMemberships(
  records: StudentRecords,
  { cancellations = [] }: Departure,
  mutationContext: MutationContext,
): MutationOutcome {
  const changes: RecordChange[] = [];
  let paidPaise = 0;
  for (const cancellation of cancellations) {
    const cancelled = applyCancellation(records, cancellation, mutationContext);
    if (!cancelled.isAccepted) return cancelled;
    changes.push(...cancelled.changes);
    paidPaise += cancelled.details.paidPaise ?? 0;
  }
  for (const membership of records.memberships.filter(isUnreleased)) {
    if (changes.some(({ record }) => record.id === membership.id)) continue;
    const dates = { releasedOn: mutationContext.today };
    changes.push(
      updateRecord('memberships', changeMembership(membership, dates, 'release', mutationContext)),
    );
  }
  const recordCount = cancellations.length;
  return acceptChanges(changes, recordCount > 0 ? { recordCount, paidPaise } : {});
}

/** One invoice can be both paid from held money and waived. */
function settleDues(
  records: StudentRecords,
  { studentId, waivers, heldSettlement }: Departure,
  mutationContext: MutationContext,
): MutationOutcome {
  const changedInvoices = new Map<string, Invoice>();
  for (const waiver of waivers) {
    const invoice = records.invoices.find(({ id }) => id === waiver.invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const waived = waiveInvoiceDue(invoice, waiver, mutationContext);
    if (!waived.isAccepted) return waived;
    changedInvoices.set(invoice.id, waived.invoice);
  }
  const changes: RecordChange[] = [];
  if (heldSettlement) {
    const invoices = records.invoices.map((invoice) => changedInvoices.get(invoice.id) ?? invoice);
    const settled = applyHeldSettlement(
      studentId,
      { ...records, invoices },
      heldSettlement,
      mutationContext,
    );
    if (!settled.isAccepted) return settled;
    for (const invoice of settled.invoices) changedInvoices.set(invoice.id, invoice);
    changes.push(...settled.changes);
  }
  for (const invoice of changedInvoices.values()) changes.push(updateRecord('invoices', invoice));
  return acceptChanges(changes, {
    discountPaise: sumAmounts(waivers),
    ...(heldSettlement && {
      amountPaise: sumAmounts(heldSettlement.allocations),
      keptPaise: heldSettlement.keptPaise,
      returnedPaise: heldSettlement.returnedPaise,
      mode: heldSettlement.mode,
    }),
  });
}

export const markStudentLeft = defineMutation({
  permission: 'students',
  inputSchema: departureSchema,
  async applyMutation(recordReader, input, mutationContext) {
    const { studentId, expectedMemberships, waivers, lockerReturn } = input;
    const { member, today } = mutationContext;
    if (waivers.length > 0 && !hasAccess(member, 'fees')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
    }
    const student = await recordReader.getRecord('students', studentId);
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt !== null) return rejectStudentChange('studentLeft', student);
    const records = await readStudentRecords(recordReader, studentId);
    const unreleased = records.memberships.filter(isUnreleased);
    const conflict = checkExpectedMemberships(unreleased, expectedMemberships, records.memberships);
    if (conflict) return conflict;

    const ended = endMemberships(records, input, mutationContext);
    if (!ended.isAccepted) return ended;
    // Voiding a renewal gives back the advance that paid it.
    const payments = applyPaymentChanges(records.payments, ended.changes);
    const settled = settleDues({ ...records, payments }, input, mutationContext);
    if (!settled.isAccepted) return settled;
    const leftStudent = changeStudent(student, { leftAt: today }, 'departure', mutationContext);
    const changes = [updateRecord('students', leftStudent), ...ended.changes, ...settled.changes];
    if (lockerReturn) {
      const returned = await applyLockerReturn(
        recordReader,
        { studentId, ...lockerReturn },
        mutationContext,
      );
      if (!returned.isAccepted) return returned;
      changes.push(...returned.changes);
    }
    return acceptChanges(changes, { studentId, ...ended.details, ...settled.details });
  },
});
