import { z } from 'zod';

import type { LocalDate, Period } from '../common/dates';
import {
  amountPaiseSchema,
  createParagraphSchema,
  dateSchema,
  idSchema,
  positiveAmountPaiseSchema,
} from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { encodeIssue } from '../common/validationIssues';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';
import { paymentNoteSchema } from '../students/privacy/paymentNotes';

export const PAYMENT_MODES = ['cash', 'upi', 'card', 'bank', 'other'] as const;

export type PaymentMode = (typeof PAYMENT_MODES)[number];

/** Money that the library holds for a student. It is no income until it pays an invoice. */
export const HELD_KINDS = ['deposit', 'advance'] as const;

export type HeldKind = (typeof HELD_KINDS)[number];

/** With a `HeldKind`, the entry moves money between that balance and an invoice, and no cash. */
export type EntryMode = PaymentMode | HeldKind;

export const paymentFieldsSchema = z.strictObject({
  amountPaise: positiveAmountPaiseSchema,
  mode: z.enum(PAYMENT_MODES),
  paidOn: dateSchema,
  note: paymentNoteSchema,
});

export const voidReasonSchema = paymentNoteSchema.min(1, encodeIssue('reasonRequired'));

export type PaymentFields = z.infer<typeof paymentFieldsSchema>;

export const allocationSchema = z.strictObject({
  invoiceId: idSchema,
  amountPaise: positiveAmountPaiseSchema,
});

export function hasDistinctInvoices(allocations: readonly { invoiceId: string }[]): boolean {
  return new Set(allocations.map(({ invoiceId }) => invoiceId)).size === allocations.length;
}

export const allocationsSchema = z
  .array(allocationSchema)
  .max(LIMITS.invoicesPerMutation)
  .refine(hasDistinctInvoices, encodeIssue('listedTwice'));

export const chargeSchema = z.strictObject({
  kind: z.enum(['locker', 'other']),
  /** A locker's label, or the user's name for the charge. Erasing the student empties it. */
  name: createParagraphSchema(LIMITS.nameLength),
  amountPaise: positiveAmountPaiseSchema,
});

export type Charge = z.infer<typeof chargeSchema>;

/** The fee, the registration fee and earlier dues take the other three lines. */
export const MAX_CHARGE_COUNT = LIMITS.invoiceLineCount - 3;

export const chargesSchema = z.array(chargeSchema).max(MAX_CHARGE_COUNT);

/** An invoice's amounts as the user saw them: the precondition of an entry that changes them. */
export const expectedInvoiceSchema = z.strictObject({
  amountPaise: amountPaiseSchema,
  discountPaise: amountPaiseSchema,
  paidPaise: amountPaiseSchema,
});

export type ExpectedInvoice = z.infer<typeof expectedInvoiceSchema>;

/** The share of a refund that returns one payment. */
export const refundPartSchema = z.strictObject({
  paymentId: idSchema,
  amountPaise: positiveAmountPaiseSchema,
});

export type RefundPart = z.infer<typeof refundPartSchema>;

export interface InvoiceChange extends Attribution {
  action: 'payment' | 'refund' | 'void' | 'correction' | 'edit' | 'waiver' | 'cancellation';
}

/** The names and the seat label are copies from the time of issue. */
export interface Invoice extends BaseRecord, Period {
  studentId: string;
  /** `null` on the invoice of a deposit or advance that was kept. */
  membershipId: string | null;
  /** `null` until the server assigns it. */
  receiptNo: number | null;
  /** All charges, before discount. `listInvoiceLines` itemises it. */
  amountPaise: number;
  /** A part of `amountPaise`, absent from most invoices. */
  registrationFeePaise?: number;
  /** The part of `amountPaise` that an imported student owed for earlier periods. */
  earlierDuePaise?: number;
  /** Further parts of `amountPaise`. What no part claims is the fee. */
  charges?: Charge[];
  discountPaise: number;
  /** The part of `discountPaise` that was granted by waiving a due. */
  waivedPaise?: number;
  /** Payments less refunds, without voided entries. */
  paidPaise: number;
  issuedOn: LocalDate;
  planName: string;
  shiftName: string | null;
  seatLabel: string;
  /** A cancelled invoice keeps its amounts, and its total is 0. */
  cancelledOn?: LocalDate;
  /** Counts the edits of `amountPaise`. An edit supersedes the reductions of earlier refunds. */
  amountEditCount?: number;
  /** Absent until the amounts first change. A conflict reports it. */
  lastChange?: InvoiceChange;
}

/** One movement of a student's money, from `mode` to an invoice or a held balance, or back. */
export interface Payment extends BaseRecord, Omit<PaymentFields, 'mode'> {
  mode: EntryMode;
  /** `null` exactly when `heldAs` is set. */
  invoiceId: string | null;
  /** The balance that a payment is taken into, or that a refund is returned from. */
  heldAs?: HeldKind;
  /** Copied from another register, so it moved no cash here. */
  isImported?: true;
  studentId: string;
  kind: 'payment' | 'refund';
  /** Who took or returned the money. A correction keeps it. */
  recordedBy: string;
  recordedAtMs: number;
  /** The server's time, for an entry that reached it more than a day after `recordedAtMs`. */
  arrivedAtMs?: number;
  /** Shared by the parts of one act of paying. Read it with `getPaymentGroupId`. */
  groupId?: string;
  /** Who entered this payment in place of a wrong one. */
  correctedBy?: string;
  /** The act of paying that this payment corrects or records late. Read it with `getPaymentOrigin`. */
  origin?: { groupId: string; recordedAtMs: number };
  /** The payments that a refund returns. Refunds of release 1.0 name none. */
  refundParts?: RefundPart[];
  /** How far a refund lowered its invoice's amount. */
  invoiceReductionPaise: number;
  /** The invoice's `amountEditCount` at the time of a refund. */
  invoiceEditCount?: number;
  /** `null` unless the entry is voided: the user's text, or one of `VOID_REASON_CODES`. */
  voidReason: string | null;
  /** Absent from entries that release 1.0 voided. */
  voided?: Attribution;
}
