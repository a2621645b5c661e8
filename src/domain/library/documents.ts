import type { CollectionName } from '../collections';

// Where documents are stored and how they are queried, for the app and the server alike.

export const NOTICES_PATH = 'notices';
export const SUBSCRIPTION_PLANS_PATH = 'subscriptionPlans';

export type LibraryCollectionName = CollectionName | 'members' | 'invites' | 'mutations';

export function getLibraryPath(libraryId: string): string {
  return `libraries/${libraryId}`;
}

export function getLibraryCollectionPath(
  libraryId: string,
  collectionName: LibraryCollectionName,
): string {
  return `${getLibraryPath(libraryId)}/${collectionName}`;
}

export function getLibraryDocumentPath(
  libraryId: string,
  collectionName: LibraryCollectionName,
  documentId: string,
): string {
  return `${getLibraryCollectionPath(libraryId, collectionName)}/${documentId}`;
}

export function getMemberPath(libraryId: string, userId: string): string {
  return getLibraryDocumentPath(libraryId, 'members', userId);
}

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getDashboardPrefsPath(userId: string, libraryId: string): string {
  return `${getUserPath(userId)}/dashboardPrefs/${libraryId}`;
}

export function getDeletedLibrariesPath(userId: string): string {
  return `${getUserPath(userId)}/deletedLibraries`;
}

export function getDeletedLibraryPath(userId: string, libraryId: string): string {
  return `${getDeletedLibrariesPath(userId)}/${libraryId}`;
}

export function getEntitlementPath(userId: string): string {
  return `entitlements/${userId}`;
}

/** Firestore's name for a document's id in a sort order. */
export const DOCUMENT_ID_FIELD = '__name__';

export interface QueryFilter {
  field: string;
  operator: '==' | '>=' | '>' | 'array-contains';
  value: string | number;
}

/** A query as plain data, so that it can be checked against `firestore.indexes.json`. */
export interface DocumentQuery {
  /** For a collection group, the id that its collections share. */
  collectionPath: string;
  isCollectionGroup?: boolean;
  filters?: readonly QueryFilter[];
  orderBy?: { fields: readonly string[]; direction: 'asc' | 'desc' };
  /** Values for the leading fields of `orderBy`. */
  startAfter?: readonly (string | number | null)[];
  limit?: number;
}

export function createEqualityFilter(field: string, value: string): QueryFilter {
  return { field, operator: '==', value };
}

export function createUserMembersQuery(userId: string): DocumentQuery {
  return {
    collectionPath: 'members',
    isCollectionGroup: true,
    filters: [createEqualityFilter('userId', userId)],
  };
}

export function createLibraryCollectionQuery(
  libraryId: string,
  collectionName: LibraryCollectionName,
): DocumentQuery {
  return { collectionPath: getLibraryCollectionPath(libraryId, collectionName) };
}
