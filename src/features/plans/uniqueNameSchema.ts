import { nameSchema, normalizeSearchText } from '../../domain';

export interface NamedRecord {
  name: string;
  isArchived: boolean;
}

export function isNameTaken(name: string, records: readonly NamedRecord[]): boolean {
  const nameKey = normalizeSearchText(name);
  return records.some(
    (record) => !record.isArchived && normalizeSearchText(record.name) === nameKey,
  );
}

/** Plans and shifts are chosen by name, so two with one name could not be told apart. */
export function createUniqueNameSchema(noun: string, otherRecords: readonly NamedRecord[]) {
  return nameSchema.refine(
    (name) => !isNameTaken(name, otherRecords),
    `Another ${noun} has this name. Choose a different one.`,
  );
}
