import {
  collection,
  collectionGroup,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import type { DocumentQuery } from '../../domain';

export function buildQuery(firestore: Firestore, documentQuery: DocumentQuery): Query {
  const { collectionPath, filters = [], orderBy: order } = documentQuery;
  const constraints: QueryConstraint[] = [
    ...filters.map(({ field, operator, value }) => where(field, operator, value)),
    ...(order?.fields.map((field) => orderBy(field, order.direction)) ?? []),
  ];
  if (documentQuery.startAfter) constraints.push(startAfter(...documentQuery.startAfter));
  if (documentQuery.limit !== undefined) constraints.push(limit(documentQuery.limit));
  const source = documentQuery.isCollectionGroup
    ? collectionGroup(firestore, collectionPath)
    : collection(firestore, collectionPath);
  return query(source, ...constraints);
}
