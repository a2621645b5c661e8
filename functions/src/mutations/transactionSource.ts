import {
  createEqualityFilter,
  getLibraryCollectionPath,
  getLibraryDocumentPath,
  type Library,
  type QueryFilter,
  type RecordFilter,
  type RecordSource,
} from '../../../src/domain';
import type { Database, Transaction } from '../database/database';

function toQueryFilters({ field, value, minEndDate }: RecordFilter): QueryFilter[] {
  const filters = [createEqualityFilter(field, value)];
  if (minEndDate) filters.push({ field: 'endDate', operator: '>=', value: minEndDate });
  return filters;
}

/**
 * `transaction` must have read `library`. Every change to a record also writes the library, so the
 * transaction commits only if no record has changed since that read. Queries therefore take no
 * locks of their own, which the emulator would hold on that collection in every library.
 */
export function createTransactionSource(
  database: Database,
  transaction: Transaction,
  library: Library,
): RecordSource {
  return {
    library,
    readRecord: (collectionName, id) =>
      transaction.getDocument(getLibraryDocumentPath(library.id, collectionName, id)),
    queryRecords: (collectionName, filter) =>
      database.queryDocuments({
        collectionPath: getLibraryCollectionPath(library.id, collectionName),
        filters: filter ? toQueryFilters(filter) : [],
        limit: filter?.limit,
      }),
  };
}
