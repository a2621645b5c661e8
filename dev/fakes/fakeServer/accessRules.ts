import {
  canReadCollection,
  COLLECTION_NAMES,
  createUserMembersQuery,
  getAuthorFilter,
  getMemberPath,
  hasAccess,
  NOTICES_PATH,
  SUBSCRIPTION_PLANS_PATH,
  type DocumentQuery,
  type Member,
} from '../../../src/domain';
import type { FakeDatabase } from './FakeDatabase';

// The access table of firestore.rules, without its checks of field names and types.

/** `path` names a document or a collection. */
export function canReadPath(database: FakeDatabase, userId: string, path: string): boolean {
  const [rootName, rootId = '', collectionId] = path.split('/');
  if (rootName === NOTICES_PATH || rootName === SUBSCRIPTION_PLANS_PATH) return true;
  if (rootName === 'users' || rootName === 'entitlements') return rootId === userId;
  if (rootName !== 'libraries') return false;

  const memberPath = getMemberPath(rootId, userId);
  if (path === memberPath) return true;
  const member = database.peekDocument<Member>(memberPath);
  if (!member) return false;
  if (collectionId === undefined) return hasAccess(member, 'member');
  const collectionName = COLLECTION_NAMES.find((name) => name === collectionId);
  return collectionName ? canReadCollection(member, collectionName) : hasAccess(member, 'owner');
}

function isAuthorQuery(database: FakeDatabase, userId: string, query: DocumentQuery): boolean {
  const [, libraryId = '', collectionId] = query.collectionPath.split('/');
  const collectionName = COLLECTION_NAMES.find((name) => name === collectionId);
  const member = collectionName && database.peekDocument<Member>(getMemberPath(libraryId, userId));
  const authorFilter = member && getAuthorFilter(member, collectionName);
  return Boolean(authorFilter) && JSON.stringify(query.filters) === JSON.stringify([authorFilter]);
}

export function canRunQuery(database: FakeDatabase, userId: string, query: DocumentQuery): boolean {
  if (isAuthorQuery(database, userId, query)) return true;
  if (!query.isCollectionGroup) return canReadPath(database, userId, query.collectionPath);
  return JSON.stringify(query) === JSON.stringify(createUserMembersQuery(userId));
}

export function canWritePath(userId: string, path: string): boolean {
  const [rootName, rootId] = path.split('/');
  return rootName === 'users' && rootId === userId;
}
