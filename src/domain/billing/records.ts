import { z } from 'zod';

import type { LocalDate, Period } from '../common/dates';
import { dateSchema, noteSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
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
  /** Payments less refunds, without voided entries. */
  paidPaise: number;
  issuedOn: LocalDate;
  planName: string;
  shiftName: string | null;
  seatLabel: string;
}

export interface Payment extends BaseRecord, PaymentFields {
  invoiceId: string;
  studentId: string;
  kind: 'payment' | 'refund';
  recordedBy: string;
  recordedAtMs: number;
  /** How far a refund lowered its invoice's amount; voiding the refund restores it. */
  invoiceReductionPaise: number;
  /** `null` unless the entry is voided. */
  voidReason: string | null;
}
