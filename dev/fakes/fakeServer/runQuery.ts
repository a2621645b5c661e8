import { DOCUMENT_ID_FIELD, type DocumentQuery, type QueryFilter } from '../../../src/domain';

type FieldValue = string | number | null;

export type StoredEntry = readonly [documentId: string, document: object];

function getFieldValue([documentId, document]: StoredEntry, field: string): FieldValue {
  return field === DOCUMENT_ID_FIELD ? documentId : Reflect.get(document, field);
}

/** As in Firestore, `null` sorts first. */
function compareValues(first: FieldValue, second: FieldValue): number {
  if (first === second) return 0;
  if (first === null) return -1;
  if (second === null) return 1;
  return first < second ? -1 : 1;
}

function isFilterMatch(entry: StoredEntry, { field, operator, value }: QueryFilter): boolean {
  const fieldValue = getFieldValue(entry, field);
  if (operator === 'array-contains') return Array.isArray(fieldValue) && fieldValue.includes(value);
  if (typeof fieldValue !== typeof value) return false;
  const order = compareValues(fieldValue, value);
  if (operator === '==') return order === 0;
  return operator === '>' ? order > 0 : order >= 0;
}

export function runQuery(entries: readonly StoredEntry[], query: DocumentQuery): object[] {
  const { filters = [], orderBy, startAfter, limit } = query;
  const sortFields = orderBy?.fields ?? [DOCUMENT_ID_FIELD];
  const sign = orderBy?.direction === 'desc' ? -1 : 1;

  function compareKeys(key: readonly FieldValue[], bound: readonly FieldValue[]): number {
    for (const [index, boundValue] of bound.entries()) {
      const order = compareValues(key[index] ?? null, boundValue);
      if (order !== 0) return sign * order;
    }
    return 0;
  }

  return entries
    .filter((entry) => filters.every((filter) => isFilterMatch(entry, filter)))
    .map((entry) => ({ entry, key: sortFields.map((field) => getFieldValue(entry, field)) }))
    .filter(({ key }) => !startAfter || compareKeys(key, startAfter) > 0)
    .sort((first, second) => compareKeys(first.key, second.key))
    .slice(0, limit)
    .map(({ entry: [, document] }) => document);
}
