import { getCollection, type CollectionName } from '../collections';
import { isTombstone, type RecordChange, type StoredRecord } from '../records';

/**
 * The fields whose changes the activity log keeps, with the kind of their values. The log is never
 * erased, so a `private` field is logged without its values.
 */
export const LOGGED_FIELDS = {
  name: 'text',
  label: 'text',
  mobile: 'private',
  altMobile: 'private',
  address: 'private',
  photoPath: 'private',
  note: 'private',
  title: 'private',
  body: 'private',
  planId: 'plan',
  shiftIds: 'shifts',
  seatId: 'seat',
  startDate: 'date',
  endDate: 'date',
  paidOn: 'date',
  date: 'date',
  leftAt: 'date',
  startTime: 'time',
  endTime: 'time',
  amountPaise: 'amount',
  discountPaise: 'amount',
  pricePaise: 'amount',
  shiftPricesPaise: 'shiftPrices',
  registrationFeePaise: 'amount',
  depositPaise: 'amount',
  isUnreserved: 'flag',
  unitCount: 'text',
  durationUnit: 'durationUnit',
  mode: 'mode',
  category: 'category',
  isActive: 'flag',
  isArchived: 'flag',
  upiId: 'private',
  expiringDays: 'text',
  graceDays: 'text',
  countryCode: 'text',
  nextReceiptNo: 'text',
} as const;

export type LoggedField = keyof typeof LOGGED_FIELDS;

export type LoggedValue = string | number | boolean | null | string[] | Record<string, number>;

/** An added record has only `next`, a deleted one only `previous`, and a private field neither. */
export interface FieldChange {
  field: LoggedField;
  previous?: LoggedValue;
  next?: LoggedValue;
}

type LoggedValues = Partial<Record<LoggedField, LoggedValue>>;

const FIELD_NAMES = Object.keys(LOGGED_FIELDS) as LoggedField[];

/** What the log keeps of an added or deleted record. */
const DATE_FIELDS: readonly LoggedField[] = ['startDate', 'endDate', 'paidOn', 'date'];

export function listChangedFields(
  previous: LoggedValues,
  next: LoggedValues,
  personalFields: object = {},
): FieldChange[] {
  return FIELD_NAMES.filter(
    (field) => JSON.stringify(previous[field] ?? null) !== JSON.stringify(next[field] ?? null),
  ).map((field) =>
    LOGGED_FIELDS[field] === 'private' || field in personalFields
      ? { field }
      : { field, previous: previous[field] ?? null, next: next[field] ?? null },
  );
}

function listDates(values: LoggedValues, side: 'previous' | 'next'): FieldChange[] {
  return DATE_FIELDS.filter((field) => values[field]).map((field) => ({
    field,
    [side]: values[field],
  }));
}

function toLoggedValues(record: StoredRecord<CollectionName> | null): LoggedValues | null {
  return record && !isTombstone(record) ? (record as LoggedValues) : null;
}

/** Compares `change` with the stored record that it replaces. */
export function listFieldChanges(
  storedRecord: StoredRecord | null,
  { collectionName, record }: RecordChange,
): FieldChange[] {
  const previous = toLoggedValues(storedRecord);
  const next = toLoggedValues(record);
  if (previous && next) {
    return listChangedFields(previous, next, getCollection(collectionName).personalFields);
  }
  // A closing's `startDate` is that of its author's first one, and its `date` is the entry's own.
  if (collectionName === 'closings') return [];
  return next ? listDates(next, 'next') : listDates(previous ?? {}, 'previous');
}
