import { z } from 'zod';

import type { LocalDate, Period } from '../common/dates';
import {
  amountPaiseSchema,
  dateSchema,
  idSchema,
  noteSchema,
  positiveAmountPaiseSchema,
} from '../common/fieldSchemas';
import { encodeIssue } from '../common/validationIssues';
import type { BaseRecord } from '../records';

export const PAYMENT_MODES = ['cash', 'upi', 'card', 'bank', 'other'] as const;

export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const paymentFieldsSchema = z.strictObject({
  amountPaise: positiveAmountPaiseSchema,
  mode: z.enum(PAYMENT_MODES),
  paidOn: dateSchema,
  note: noteSchema,
});

export const voidReasonSchema = noteSchema.min(1, encodeIssue('reasonRequired'));

export type PaymentFields = z.infer<typeof paymentFieldsSchema>;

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

/** Who made a change, and on which device date. */
export interface Attribution {
  userId: string;
  date: LocalDate;
}

export interface InvoiceChange extends Attribution {
  action: 'payment' | 'refund' | 'void' | 'correction' | 'edit' | 'waiver' | 'cancellation';
}

/** The names and the seat label are copies from the time of issue. */
export interface Invoice extends BaseRecord, Period {
  studentId: string;
  membershipId: string;
  /** `null` until the server assigns it. */
  receiptNo: number | null;
  /** All charges, before discount. `splitInvoiceAmount` itemises it. */
  amountPaise: number;
  /** A part of `amountPaise`, absent from most invoices. */
  registrationFeePaise?: number;
  /** The part of `amountPaise` that an imported student owed for earlier periods. */
  earlierDuePaise?: number;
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

export interface Payment extends BaseRecord, PaymentFields {
  invoiceId: string;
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
