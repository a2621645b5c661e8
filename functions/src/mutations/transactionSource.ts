import {
  createEqualityFilter,
  getLibraryCollectionPath,
  getLibraryDocumentPath,
  type Library,
  type QueryFilter,
  type RecordFilter,
  type RecordSource,
} from '../../../src/domain';
import type { DocumentReader } from '../database/database';

function toQueryFilters({ field, value, minEndDate }: RecordFilter): QueryFilter[] {
  const filters = [createEqualityFilter(field, value)];
  if (minEndDate) filters.push({ field: 'endDate', operator: '>=', value: minEndDate });
  return filters;
}

export function createTransactionSource(reader: DocumentReader, library: Library): RecordSource {
  return {
    library,
    readRecord: (collectionName, id) =>
      reader.getDocument(getLibraryDocumentPath(library.id, collectionName, id)),
    queryRecords: (collectionName, filter) =>
      reader.queryDocuments({
        collectionPath: getLibraryCollectionPath(library.id, collectionName),
        filters: filter ? toQueryFilters(filter) : [],
        limit: filter?.limit,
      }),
  };
}
