import { normalizeSearchText } from '../common/text';

export interface NamedRecord {
  name: string;
  isArchived: boolean;
}

/** Plans and shifts are chosen by name, so two with one name could not be told apart. */
export function isNameTaken(name: string, records: readonly NamedRecord[]): boolean {
  const nameKey = normalizeSearchText(name);
  return records.some(
    (record) => !record.isArchived && normalizeSearchText(record.name) === nameKey,
  );
}

/** A record that keeps its name passes, since release 1.0 could store two with one name. */
export function isNewNameTaken(
  record: NamedRecord,
  previous: NamedRecord | null,
  otherRecords: readonly NamedRecord[],
): boolean {
  const isNameKept = previous?.name === record.name && !previous.isArchived;
  return !record.isArchived && !isNameKept && isNameTaken(record.name, otherRecords);
}
