import indexDefinitions from '../../../firestore.indexes.json';
import { DOCUMENT_ID_FIELD, type DocumentQuery } from '../../../src/domain';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** Equality fields come first, then the range field or the sort order. */
function listIndexFields({ filters = [], orderBy }: DocumentQuery): IndexField[] {
  const sortFields = orderBy?.fields.filter((field) => field !== DOCUMENT_ID_FIELD) ?? [];
  const sortOrder = orderBy?.direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return [
    ...filters
      .filter(({ field }) => !sortFields.includes(field))
      .map(({ field, operator }) =>
        operator === 'array-contains'
          ? { fieldPath: field, arrayConfig: 'CONTAINS' }
          : { fieldPath: field, order: 'ASCENDING' },
      ),
    ...sortFields.map((fieldPath) => ({ fieldPath, order: sortOrder })),
  ];
}

function formatFields(fields: readonly IndexField[]): string {
  return fields
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`)
    .join(', ');
}

/**
 * Throws for a query that production would refuse. Firestore indexes each single field of a
 * collection by itself, and the emulator requires no index at all.
 */
export function requireIndex(query: DocumentQuery): void {
  const collectionId = query.collectionPath.split('/').at(-1);
  const queryScope = query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const fields = listIndexFields(query);
  if (fields.length === 0 || (fields.length === 1 && !query.isCollectionGroup)) return;

  const singleFieldIndexes = indexDefinitions.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map((index) => ({
        collectionGroup,
        queryScope: index.queryScope,
        fields: [{ fieldPath, order: index.order }],
      })),
  );
  const hasIndex = [...indexDefinitions.indexes, ...singleFieldIndexes].some(
    (index) =>
      index.collectionGroup === collectionId &&
      index.queryScope === queryScope &&
      formatFields(index.fields) === formatFields(fields),
  );
  if (!hasIndex) {
    throw new Error(
      `firestore.indexes.json has no ${queryScope} index on ${collectionId} (${formatFields(fields)})`,
    );
  }
}
