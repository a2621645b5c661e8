import {
  createEqualityFilter,
  getLibraryCollectionPath,
  getLibraryDocumentPath,
  type CollectionName,
  type DocumentQuery,
  type Library,
  type QueryFilter,
  type RecordFilter,
  type RecordSource,
  type StoredRecord,
} from '../../../src/domain';
import type { Database, Transaction } from '../database/database';

/** The database failed, as opposed to the mutator that read it. A retry can succeed. */
export class RecordReadError extends Error {}

function throwReadError(cause: unknown): never {
  throw new RecordReadError(`A record read failed: ${String(cause)}`, { cause });
}

/** The filters of each query that `filter` needs. A membership of release 1.0 has only `shiftId`. */
function toQueryFilters({ field, value, minEndDate }: RecordFilter): QueryFilter[][] {
  if (field === 'coverageKeys') return [[{ field, operator: 'array-contains', value }]];
  const valueFilters: QueryFilter[] =
    field === 'shiftIds'
      ? [{ field, operator: 'array-contains', value }, createEqualityFilter('shiftId', value)]
      : [createEqualityFilter(field, value)];
  return valueFilters.map((valueFilter) =>
    minEndDate
      ? [valueFilter, { field: 'endDate', operator: '>=', value: minEndDate }]
      : [valueFilter],
  );
}

/**
 * The library's records as they were when `transaction` read `library`. Nothing is read twice.
 *
 * Every change to a record also writes the library, so the transaction commits only if no record
 * has changed since that read. Queries therefore need no locks of their own.
 */
export function createTransactionSource(
  database: Database,
  transaction: Transaction,
  library: Library,
): RecordSource {
  const resultsByQuery = new Map<string, Promise<unknown[]>>();

  function readRecord<Name extends CollectionName>(collectionName: Name, id: string) {
    const path = getLibraryDocumentPath(library.id, collectionName, id);
    return transaction.getDocument<StoredRecord<Name>>(path).catch(throwReadError);
  }

  function runQuery(query: DocumentQuery) {
    const queryKey = JSON.stringify(query);
    const result =
      resultsByQuery.get(queryKey) ?? database.queryDocuments(query).catch(throwReadError);
    resultsByQuery.set(queryKey, result);
    return result;
  }

  return {
    library,
    readRecord,
    hasRecordId: async (collectionName, id) => (await readRecord(collectionName, id)) !== null,
    async queryRecords<Name extends CollectionName>(collectionName: Name, filter?: RecordFilter) {
      const collectionPath = getLibraryCollectionPath(library.id, collectionName);
      const results = await Promise.all(
        (filter ? toQueryFilters(filter) : [[]]).map((filters) =>
          runQuery({ collectionPath, filters, limit: filter?.limit }),
        ),
      );
      return results.flat() as StoredRecord<Name>[];
    },
  };
}
