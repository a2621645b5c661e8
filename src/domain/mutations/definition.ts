import type { z } from 'zod';

import type { CollectionName, RecordTypes } from '../collections';
import type { LocalDate } from '../common/dates';
import type { AccessRequirement, Library, Member } from '../library/library';
import type { LibraryProfile } from '../library/profile';
import type { RecordChange } from '../records';
import type { ActivityDetails } from './activityDetails';
import type { RecordReader } from './recordReader';
import type { Rejected } from './rejections';

export interface MutationContext {
  member: Member;
  /** The device's date and time when the user saved, which can be days before the sync. */
  today: LocalDate;
  createdAtMs: number;
  /** Absent on the phone. */
  server?: { nowMs: number; libraryCreatedAtMs: number };
}

export type LibraryChanges = Partial<
  LibraryProfile & Pick<Library, 'closingStartDate' | 'nextReceiptNo' | 'openEnquiryCount'>
>;

export interface Accepted {
  isAccepted: true;
  changes: RecordChange[];
  libraryChanges: LibraryChanges;
  details: ActivityDetails;
}

export type MutationOutcome = Accepted | Rejected;

export interface MutationDefinition<Input> {
  inputSchema: z.ZodType<Input>;
  permission: AccessRequirement;
  applyMutation(
    recordReader: RecordReader,
    input: Input,
    mutationContext: MutationContext,
  ): Promise<MutationOutcome>;
}

export function defineMutation<Input>(definition: MutationDefinition<Input>) {
  return definition;
}

export function acceptChanges(
  changes: RecordChange[],
  details: ActivityDetails,
  libraryChanges: LibraryChanges = {},
): Accepted {
  return { isAccepted: true, changes, libraryChanges, details };
}

export function createRecord<Name extends CollectionName>(
  collectionName: Name,
  fields: Omit<RecordTypes[Name], 'sequenceNumber'>,
): RecordChange<Name> {
  const record = { ...fields, sequenceNumber: null } as RecordTypes[Name];
  return { collectionName, record, isNew: true };
}

export function updateRecord<Name extends CollectionName>(
  collectionName: Name,
  record: RecordTypes[Name],
  changes: Partial<RecordTypes[Name]> = {},
): RecordChange<Name> {
  return { collectionName, record: { ...record, ...changes, sequenceNumber: null } };
}

export function deleteRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string,
): RecordChange<Name> {
  return { collectionName, record: { id, sequenceNumber: null, isDeleted: true } };
}
