import type { CollectionName, RecordTypes } from './collections';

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

/** Ignores the order of keys, which Firestore does not keep. */
export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object') return false;
  return Object.keys({ ...first, ...second }).every((key) =>
    isSameValue(Reflect.get(first, key), Reflect.get(second, key)),
  );
}

/** Returns the fields of `edited` that differ from `original`: the input of an edit mutation. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in edited) {
    if (!isSameValue(edited[key], original[key])) changes[key] = edited[key];
  }
  return changes;
}

/**
 * Returns a field whose value is neither the one that the user saw nor the one that they are
 * saving: another phone has changed it since. A field that `expected` lacks is not checked.
 */
export function findOverwrittenField<Fields extends object>(
  current: NoInfer<Fields>,
  expected: Partial<Fields> = {},
  changes: NoInfer<Partial<Fields>> = {},
): keyof Fields | undefined {
  const fieldNames = Object.keys(expected) as (keyof Fields)[];
  return fieldNames.find((name) => {
    const isBeingSaved = changes[name] !== undefined && isSameValue(current[name], changes[name]);
    return !isBeingSaved && !isSameValue(current[name], expected[name]);
  });
}
