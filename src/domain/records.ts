import type { CollectionName, RecordTypes } from './collections';

export type { CollectionName, RecordTypes };

export interface BaseRecord {
  id: string;
  /** The library's counter at the record's last change; `null` until the server accepts it. */
  sequenceNumber: number | null;
}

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
