import { z } from 'zod';

import { sumCharges } from '../billing/invoices/invoiceLines';
import { calculateInvoiceTotal } from '../billing/invoices/invoices';
import { getActDetails, paymentActSchema, recordPaymentAct } from '../billing/payments/paymentAct';
import { chargesSchema, type Invoice } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { amountPaiseSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { hasAccess } from '../library/library';
import {
  acceptChanges,
  createRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { changeMembership } from './membershipChanges';
import { checkMembership } from './membershipChecks';
import { agreedPriceChangeSchema } from './pricing/agreedPrice';
import type { SaleTerms } from './pricing/saleQuote';
import { membershipFieldsSchema, type Membership } from './records';
import { checkQuotedSale, readSaleTerms } from './saleChecks';

export const newMembershipSchema = membershipFieldsSchema.extend({ id: idSchema });

/** A membership with its invoice and first payment: the body of an admission, renewal or rejoin. */
export const enrolmentSchema = z.strictObject({
  membership: newMembershipSchema,
  agreedPrice: agreedPriceChangeSchema.optional(),
  invoice: z.strictObject({
    id: idSchema,
    feePaise: amountPaiseSchema,
    /** The part of `feePaise` that an imported student owed for earlier periods. */
    earlierDuePaise: amountPaiseSchema.optional(),
    registrationFeePaise: amountPaiseSchema,
    charges: chargesSchema.optional(),
    discountPaise: amountPaiseSchema,
  }),
  payment: paymentActSchema.nullable(),
});

export type Enrolment = z.infer<typeof enrolmentSchema>;

export interface EnrolmentOptions {
  studentId: string;
  isFirstAdmission: boolean;
  /** For a membership that predates the app. The defaults describe one sold today. */
  issuedOn?: LocalDate;
  seatAssignedOn?: LocalDate | null;
  releasedOn?: LocalDate | null;
  pauses?: Membership['pauses'];
  isImported?: true;
}

export function buildMembership(fields: Enrolment['membership'], studentId: string): Membership {
  return { studentId, ...fields, sequenceNumber: null, seatAssignedOn: null, releasedOn: null };
}

/** Without the `fees` permission, the invoice is issued unpaid at the quoted price. */
function checkUnpaidSale(
  { invoice, payment, agreedPrice }: Enrolment,
  membership: Membership,
  terms: SaleTerms,
  isFirstAdmission: boolean,
): Rejected | null {
  if (
    payment ||
    agreedPrice ||
    invoice.discountPaise > 0 ||
    invoice.earlierDuePaise ||
    invoice.charges?.some(({ kind }) => kind !== 'locker')
  )
    return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
  const registrationFeePaise = isFirstAdmission ? terms.plan.registrationFeePaise : 0;
  if (invoice.registrationFeePaise !== registrationFeePaise)
    return rejectWith({ code: 'priceMismatch' });
  return checkQuotedSale(terms, membership, invoice);
}

export async function enrolStudent(
  recordReader: RecordReader,
  enrolment: Enrolment,
  mutationContext: MutationContext,
  options: EnrolmentOptions,
): Promise<MutationOutcome> {
  const { invoice, payment } = enrolment;
  const { studentId, seatAssignedOn = null, releasedOn = null, pauses } = options;
  const membership = changeMembership(
    buildMembership(enrolment.membership, studentId),
    { seatAssignedOn, releasedOn, ...(pauses && { pauses }) },
    'sale',
    mutationContext,
  );
  const checked = await checkMembership(recordReader, membership, null);
  if (!checked.isAccepted) return checked;

  if (!hasAccess(mutationContext.member, 'fees')) {
    const terms = await readSaleTerms(recordReader, membership, checked.plan);
    const rejection = checkUnpaidSale(enrolment, membership, terms, options.isFirstAdmission);
    if (rejection) return rejection;
  }

  const amounts = {
    amountPaise: invoice.feePaise + invoice.registrationFeePaise + sumCharges(invoice.charges),
    discountPaise: invoice.discountPaise,
    paidPaise: 0,
  };
  const totalPaise = calculateInvoiceTotal(amounts);
  if (amounts.amountPaise > LIMITS.amountPaise) return rejectWith({ code: 'amountAboveLimit' });
  if (totalPaise < 0) return rejectWith({ code: 'discountAboveAmount' });

  const { registrationFeePaise, earlierDuePaise = 0, charges = [] } = invoice;
  const newInvoice: Invoice = {
    sequenceNumber: null,
    id: invoice.id,
    studentId,
    membershipId: membership.id,
    receiptNo: null,
    ...amounts,
    ...(registrationFeePaise > 0 && { registrationFeePaise }),
    ...(earlierDuePaise > 0 && { earlierDuePaise }),
    ...(charges.length > 0 && { charges }),
    issuedOn: options.issuedOn ?? mutationContext.today,
    planName: checked.plan.name,
    shiftName: checked.shiftName,
    seatLabel: checked.seat?.label ?? '',
    startDate: membership.startDate,
    endDate: membership.endDate,
  };
  const entryFields = options.isImported && { isImported: options.isImported };
  const paid = await recordPaymentAct(
    recordReader,
    payment,
    { studentId, newInvoice, entryFields },
    mutationContext,
  );
  if (!paid.isAccepted) return paid;
  return acceptChanges([createRecord('memberships', membership), ...paid.changes], {
    studentId,
    invoiceId: invoice.id,
    ...amounts,
    amountPaise: totalPaise,
    ...(payment && getActDetails(payment)),
  });
}
