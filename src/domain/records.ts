import type { LocalDate, Period } from './dates';
import type {
  ExpenseFields,
  MembershipFields,
  PaymentFields,
  PlanFields,
  ShiftFields,
  StudentFields,
  TemplateFields,
} from './recordSchemas';

interface BaseRecord {
  id: string;
  /** The library's counter at the record's last change; `null` until the server accepts it. */
  sequenceNumber: number | null;
}

export interface Shift extends BaseRecord, ShiftFields {
  isArchived: boolean;
}

export interface Seat extends BaseRecord {
  label: string;
  isActive: boolean;
}

export interface Plan extends BaseRecord, PlanFields {
  isArchived: boolean;
}

export interface Template extends BaseRecord, TemplateFields {}

/** Records that WhatsApp was opened with a reminder, not that a message was sent. */
export interface Reminder {
  openedOn: LocalDate;
  openedAtMs: number;
  openedBy: string;
}

export interface Student extends BaseRecord, StudentFields {
  joinedOn: LocalDate;
  leftAt: LocalDate | null;
  isErased: boolean;
  lastReminder: Reminder | null;
}

export interface Membership extends BaseRecord, MembershipFields {
  studentId: string;
  /** The date of the last move. The seat is held from the later of this and `startDate`. */
  seatAssignedOn: LocalDate | null;
  /** A released membership never holds a seat again. */
  releasedOn: LocalDate | null;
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

export interface Expense extends BaseRecord, ExpenseFields {
  recordedBy: string;
  recordedAtMs: number;
}

export interface RecordTypes {
  shifts: Shift;
  seats: Seat;
  plans: Plan;
  templates: Template;
  students: Student;
  memberships: Membership;
  invoices: Invoice;
  payments: Payment;
  expenses: Expense;
}

export type CollectionName = keyof RecordTypes;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'shifts',
  'seats',
  'plans',
  'templates',
  'students',
  'memberships',
  'invoices',
  'payments',
  'expenses',
];

/** Replaces a deleted record on the server, so that delta sync carries the deletion. */
export interface Tombstone extends BaseRecord {
  isDeleted: true;
}

export type StoredRecord<Name extends CollectionName = CollectionName> =
  RecordTypes[Name] | Tombstone;

export type RecordChange<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { collectionName: Key; record: StoredRecord<Key>; isNew?: boolean };
}[Name];

export function isTombstone(record: BaseRecord): record is Tombstone {
  return 'isDeleted' in record;
}

export function isPendingSync(record: BaseRecord): boolean {
  return record.sequenceNumber === null;
}

/** Returns the fields of `edited` that differ from `original`: the input of an edit mutation. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in edited) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(original[key])) changes[key] = edited[key];
  }
  return changes;
}
