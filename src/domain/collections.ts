import type { AttendanceMonth } from './attendance/records';
import { eraseVoidReason } from './billing/corrections/voidReasons';
import type { Invoice, Payment } from './billing/records';
import type { Closing } from './closings/records';
import { getMonthPeriod, type LocalDate } from './common/dates';
import { clearText, clearValue, type Erasers } from './common/erasers';
import type { Enquiry } from './enquiries/records';
import type { DeletedExpense, Expense } from './finance/records';
import { getHeldBalances, sumHeldBalances } from './heldMoney/heldBalances';
import { createEqualityFilter, type QueryFilter } from './library/documents';
import { hasAccess, type AccessRequirement, type Member } from './library/library';
import type { Locker } from './lockers/records';
import type { Membership } from './memberships/records';
import type { Template } from './messages/records';
import type { MonthlyBill } from './monthlyBills/records';
import type { Plan, Shift } from './plans/records';
import type { RejectedPayment } from './rejectedPayments/records';
import type { ReviewItem } from './review/records';
import type { Room } from './rooms/records';
import type { Seat } from './seats/records';
import type { Student } from './students/records';
import { ALWAYS, findLastDate, getMonthEndBound, isInvoiceSettled, NEVER } from './view/deskDates';

/** The record of each collection under a library. Its row in `COLLECTIONS` declares the rest. */
export interface RecordTypes {
  shifts: Shift;
  seats: Seat;
  rooms: Room;
  plans: Plan;
  templates: Template;
  students: Student;
  memberships: Membership;
  lockers: Locker;
  attendance: AttendanceMonth;
  invoices: Invoice;
  payments: Payment;
  expenses: Expense;
  deletedExpenses: DeletedExpense;
  monthlyBills: MonthlyBill;
  closings: Closing;
  rejectedPayments: RejectedPayment;
  enquiries: Enquiry;
  reviewItems: ReviewItem;
}

export type CollectionName = keyof RecordTypes;

/** `getLastDeskDate` returns the last date on which the phone loads the records at start-up. */
type CacheTier<Row> =
  /** Always loaded at start-up. */
  | { tier: 'desk' }
  /** Each record joins the archive after its own date. */
  | { tier: 'dated'; getLastDeskDate(record: Row): LocalDate }
  /** Part of the ledger of the record's `studentId`, which joins the archive as a whole. */
  | { tier: 'ledger'; getLastDeskDate(studentRecords: readonly Row[]): LocalDate };

export type CollectionDefinition<Row> = CacheTier<Row> & {
  /** `firestore.rules` enforces the same. */
  readers: AccessRequirement;
  /**
   * Holds the id of one more reader. It needs an index with `sequenceNumber`, and such a record is
   * never deleted, because its tombstone would not reach that reader.
   */
  authorField?: keyof Row & string;
  /** What erasing a student clears. Only a record with a `studentId`, or a student, has any. */
  personalFields: Erasers<Row>;
};

/** Stored since release 1.0. Screens show their own words for a student with `isErased`. */
export const ERASED_STUDENT_NAME = 'Former student';

const STUDENT_READERS = ['students', 'fees', 'seats', 'reports', 'finance_view'] as const;
const MONEY_READERS = ['fees', 'finance_view'] as const;
const EXPENSE_READERS = ['expenses', 'finance_view'] as const;

export const COLLECTIONS = {
  shifts: { readers: 'member', tier: 'desk', personalFields: {} },
  seats: { readers: 'member', tier: 'desk', personalFields: {} },
  plans: { readers: 'member', tier: 'desk', personalFields: {} },
  templates: { readers: 'member', tier: 'desk', personalFields: {} },
  students: {
    readers: STUDENT_READERS,
    tier: 'desk',
    personalFields: {
      name: () => ERASED_STUDENT_NAME,
      mobile: clearText,
      altMobile: clearText,
      address: clearText,
      photoPath: clearValue,
      lastReminder: clearValue,
      guardianName: clearText,
      guardianMobile: clearText,
      exam: clearText,
      notes: clearText,
      idType: clearValue,
      idLastFour: clearText,
    },
  },
  memberships: {
    readers: STUDENT_READERS,
    tier: 'ledger',
    getLastDeskDate: (memberships) =>
      memberships.some(({ releasedOn }) => releasedOn === null) ? ALWAYS : NEVER,
    personalFields: { pauses: { reason: clearText } },
  },
  lockers: { readers: STUDENT_READERS, tier: 'desk', personalFields: {} },
  rooms: { readers: 'member', tier: 'desk', personalFields: {} },
  attendance: {
    readers: STUDENT_READERS,
    tier: 'dated',
    getLastDeskDate: ({ month }) => getMonthPeriod(month, 1).endDate,
    personalFields: {},
  },
  invoices: {
    readers: MONEY_READERS,
    tier: 'ledger',
    getLastDeskDate: (invoices) => (invoices.every(isInvoiceSettled) ? NEVER : ALWAYS),
    personalFields: { charges: { name: clearText } },
  },
  payments: {
    readers: MONEY_READERS,
    tier: 'ledger',
    getLastDeskDate: (payments) =>
      sumHeldBalances(getHeldBalances(payments)) > 0
        ? ALWAYS
        : getMonthEndBound(findLastDate(payments.map(({ paidOn }) => paidOn))),
    personalFields: { note: clearText, voidReason: eraseVoidReason },
  },
  expenses: {
    readers: EXPENSE_READERS,
    tier: 'dated',
    getLastDeskDate: (expense) => getMonthEndBound(expense.date),
    personalFields: {},
  },
  deletedExpenses: {
    readers: EXPENSE_READERS,
    tier: 'dated',
    getLastDeskDate: () => NEVER,
    personalFields: {},
  },
  monthlyBills: { readers: EXPENSE_READERS, tier: 'desk', personalFields: {} },
  closings: {
    readers: 'finance_view',
    authorField: 'closedBy',
    tier: 'dated',
    getLastDeskDate: () => NEVER,
    personalFields: {},
  },
  rejectedPayments: {
    readers: 'owner',
    authorField: 'recordedBy',
    tier: 'desk',
    personalFields: { payer: () => null },
  },
  reviewItems: {
    readers: 'owner',
    tier: 'dated',
    getLastDeskDate: ({ reviewedOn }) => (reviewedOn ? getMonthEndBound(reviewedOn) : ALWAYS),
    personalFields: {},
  },
  enquiries: {
    readers: 'students',
    tier: 'dated',
    getLastDeskDate: ({ closedOn }) => (closedOn === null ? ALWAYS : getMonthEndBound(closedOn)),
    personalFields: { name: () => ERASED_STUDENT_NAME, mobile: clearText, note: clearText },
  },
} satisfies { [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]> };

export type LedgerCollectionName = {
  [Name in CollectionName]: (typeof COLLECTIONS)[Name]['tier'] extends 'ledger' ? Name : never;
}[CollectionName];

export type StudentCollectionName = {
  [Name in CollectionName]: 'studentId' extends keyof RecordTypes[Name] ? Name : never;
}[CollectionName];

/** The collections that are no part of a student's ledger. */
export type TableName = Exclude<CollectionName, LedgerCollectionName>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as readonly CollectionName[];

export function getCollection<Name extends CollectionName>(collectionName: Name) {
  return COLLECTIONS[collectionName] as CollectionDefinition<RecordTypes[Name]>;
}

export function isLedgerCollection(name: CollectionName): name is LedgerCollectionName {
  return COLLECTIONS[name].tier === 'ledger';
}

export const LEDGER_COLLECTION_NAMES = COLLECTION_NAMES.filter(isLedgerCollection);

export const TABLE_NAMES = COLLECTION_NAMES.filter(
  (name): name is TableName => !isLedgerCollection(name),
);

/** Whether `member` reads every record of the collection. */
export function canReadCollection(member: Member, collectionName: CollectionName): boolean {
  return hasAccess(member, COLLECTIONS[collectionName].readers);
}

/** The filter that `member`'s queries need, when they read only the records that they wrote. */
export function getAuthorFilter(
  member: Member,
  collectionName: CollectionName,
): QueryFilter | null {
  const { authorField } = getCollection(collectionName);
  if (!authorField || !hasAccess(member, 'member')) return null;
  return canReadCollection(member, collectionName)
    ? null
    : createEqualityFilter(authorField, member.userId);
}

/** The collections of which `member` reads every record, or the ones that they wrote. */
export function listReadableCollections(member: Member): CollectionName[] {
  return COLLECTION_NAMES.filter(
    (name) => canReadCollection(member, name) || getAuthorFilter(member, name) !== null,
  );
}
