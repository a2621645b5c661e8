import type { StudentCollectionName, CollectionName, RecordTypes } from '../collections';
import type { LocalDate } from '../common/dates';
import type { Library } from '../library/library';
import { isUnreleased } from '../memberships/memberships';
import { isTombstone, type StoredRecord } from '../records';

type ClosingField = 'closedBy' | 'previousClosingId' | 'coverageKeys';

export interface RecordFilter {
  field: ClosingField | 'studentId' | 'seatId' | 'shiftIds' | 'planId' | 'mobile';
  /** For an array, one of its items. */
  value: string;
  /** Keeps only records whose `endDate` is on or after this date. */
  minEndDate?: LocalDate;
  /** A source may return more than this many records. */
  limit?: number;
  /** The caller drops whatever the archive can hold, so a phone need not wait for it. */
  isArchiveSkipped?: boolean;
}

/** Where a mutator's reads go: the phone's view, or a server transaction. */
export interface RecordSource {
  readonly library: Library;
  readRecord<Name extends CollectionName>(
    collectionName: Name,
    id: string,
  ): Promise<StoredRecord<Name> | null>;
  /** Whether a new record, which belongs to `studentId` if to anyone, cannot have `id`. */
  hasRecordId(collectionName: CollectionName, id: string, studentId?: string): Promise<boolean>;
  /** Without a `filter`, resolves with the whole collection. */
  queryRecords<Name extends CollectionName>(
    collectionName: Name,
    filter?: RecordFilter,
  ): Promise<readonly StoredRecord<Name>[]>;
}

export function matchesFilter(record: object, filter: RecordFilter): boolean {
  const value: unknown = Reflect.get(record, filter.field);
  if (Array.isArray(value) ? !value.includes(filter.value) : value !== filter.value) return false;
  return !filter.minEndDate || Reflect.get(record, 'endDate') >= filter.minEndDate;
}

/**
 * The lookups that a mutator may use. None of them grows with the library's history, and each
 * combination of filters needs an entry in `firestore.indexes.json`.
 */
export function createRecordReader(source: RecordSource) {
  async function listRecords<Name extends CollectionName>(
    collectionName: Name,
    filter?: RecordFilter,
  ) {
    const records = await source.queryRecords(collectionName, filter);
    return records.filter((record): record is RecordTypes[Name] => !isTombstone(record));
  }

  async function listHolds(field: 'seatId' | 'shiftIds', value: string, minEndDate: LocalDate) {
    const memberships = await listRecords('memberships', {
      field,
      value,
      minEndDate,
      isArchiveSkipped: true,
    });
    return memberships.filter(isUnreleased);
  }

  return {
    library: source.library,

    async getRecord<Name extends CollectionName>(
      collectionName: Name,
      id: string,
    ): Promise<RecordTypes[Name] | null> {
      const record = await source.readRecord(collectionName, id);
      return record && !isTombstone(record) ? record : null;
    },

    /** For the collections whose size has a limit. */
    listAll<
      Name extends
        'shifts' | 'lockers' | 'seats' | 'rooms' | 'plans' | 'templates' | 'monthlyBills',
    >(collectionName: Name) {
      return listRecords(collectionName);
    },

    listStudentRecords<Name extends StudentCollectionName>(
      collectionName: Name,
      studentId: string,
    ) {
      return listRecords(collectionName, { field: 'studentId', value: studentId });
    },

    /** On a phone it can lack the enquiries that were closed before this month. */
    listEnquiriesByMobile(mobile: string) {
      return listRecords('enquiries', { field: 'mobile', value: mobile, isArchiveSkipped: true });
    },

    listStudentsByMobile(mobile: string) {
      return listRecords('students', { field: 'mobile', value: mobile });
    },

    /** Unreleased memberships that end on or after `fromDate`. */
    listSeatMemberships(seatId: string, fromDate: LocalDate) {
      return listHolds('seatId', seatId, fromDate);
    },

    /** Unreleased memberships that end on or after `fromDate`. */
    listShiftMemberships(shiftId: string, fromDate: LocalDate) {
      return listHolds('shiftIds', shiftId, fromDate);
    },

    /** Any one closing that matches. */
    async findClosing(field: ClosingField, value: string) {
      const [closing] = await listRecords('closings', { field, value, limit: 1 });
      return closing ?? null;
    },

    async hasMembershipWith(field: 'planId' | 'shiftIds' | 'seatId', value: string) {
      const memberships = await listRecords('memberships', { field, value, limit: 1 });
      return memberships.length > 0;
    },
  };
}

export type RecordReader = ReturnType<typeof createRecordReader>;
