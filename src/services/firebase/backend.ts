import {
  createEqualityFilter,
  createLibraryCollectionQuery,
  createUserMembersQuery,
  DOCUMENT_ID_FIELD,
  getDashboardPrefsPath,
  getDeletedLibrariesPath,
  getDeletedLibraryPath,
  getLibraryPath,
  getMemberPath,
  getUserPath,
  NOTICES_PATH,
  type Invite,
  type Member,
  type SendMutationsRequest,
  type SendMutationsResponse,
} from '../../domain';
import type { AccountBackend, Backend, SyncBackend } from '../interfaces';
import { wrapWithDefaults } from './defaultingTransport';
import type { Transport } from './transport';

const NOTICE_LIST_LENGTH = 50;

/** An exchange has a function of its own, so a call carries one, or the mutations before it. */
function sendMutations(
  transport: Transport,
  request: SendMutationsRequest,
): Promise<SendMutationsResponse> {
  const exchangeIndex = request.mutations.findIndex(({ type }) => type === 'exchangeSeats');
  if (exchangeIndex === -1) return transport.callFunction('syncMutations', request);
  const isExchangeFirst = exchangeIndex === 0;
  return transport.callFunction(isExchangeFirst ? 'exchangeSeats' : 'syncMutations', {
    ...request,
    mutations: request.mutations.slice(0, isExchangeFirst ? 1 : exchangeIndex),
  });
}

function createSyncBackend(transport: Transport): SyncBackend {
  return {
    sendMutations: (request) => sendMutations(transport, request),
    async fetchServerTime() {
      const response = await transport.callFunction<{ serverTimeMs: number }>('getServerTime', {});
      return response.serverTimeMs;
    },
    fetchLibrary: (libraryId) => transport.getDocument(getLibraryPath(libraryId)),
    fetchRecordPage(libraryId, collectionName, { after, pageSize, authorFilter }) {
      const { sequenceNumber, recordId } = after;
      return transport.queryDocuments({
        ...createLibraryCollectionQuery(libraryId, collectionName),
        filters: authorFilter ? [authorFilter] : [],
        orderBy: { fields: ['sequenceNumber', DOCUMENT_ID_FIELD], direction: 'asc' },
        startAfter: recordId === undefined ? [sequenceNumber] : [sequenceNumber, recordId],
        limit: pageSize,
      });
    },
    countRecords: (libraryId, collectionName) =>
      transport.countDocuments(createLibraryCollectionQuery(libraryId, collectionName)),
    watchLibrary: (libraryId, listener) =>
      transport.watchDocument(getLibraryPath(libraryId), listener),
    watchMember: (libraryId, userId, listener) =>
      transport.watchDocument(getMemberPath(libraryId, userId), listener),
  };
}

function createAccountBackend(transport: Transport): AccountBackend {
  return {
    callFunction: (name, request) => transport.callFunction(name, request),
    fetchUserMembers: (userId) => transport.queryDocuments(createUserMembersQuery(userId)),
    fetchDeletedLibraries: (userId) =>
      transport.queryDocuments({ collectionPath: getDeletedLibrariesPath(userId) }),
    dismissDeletedLibrary: (userId, libraryId) =>
      transport.deleteDocument(getDeletedLibraryPath(userId, libraryId)),
    async fetchTeam(libraryId) {
      const [members, invites] = await Promise.all([
        transport.queryDocuments<Member>(createLibraryCollectionQuery(libraryId, 'members')),
        transport.queryDocuments<Invite>(createLibraryCollectionQuery(libraryId, 'invites')),
      ]);
      return { members, invites };
    },
    fetchActivityPage: (libraryId, { userId, after, pageSize }) =>
      transport.queryDocuments({
        ...createLibraryCollectionQuery(libraryId, 'mutations'),
        filters: userId === null ? [] : [createEqualityFilter('userId', userId)],
        orderBy: {
          fields: ['serverTimeMs', 'sequenceNumber', DOCUMENT_ID_FIELD],
          direction: 'desc',
        },
        startAfter: after ? [after.serverTimeMs, after.sequenceNumber, after.id] : undefined,
        limit: pageSize,
      }),
    fetchNotices: (publishedAfterMs = 0) =>
      transport.queryDocuments({
        collectionPath: NOTICES_PATH,
        orderBy: { fields: ['publishedAtMs'], direction: 'desc' },
        limit: NOTICE_LIST_LENGTH,
        filters: [{ field: 'publishedAtMs', operator: '>', value: publishedAfterMs }],
      }),
    fetchUserProfile: (userId) => transport.getDocument(getUserPath(userId)),
    saveUserProfile: (userId, fields) => transport.mergeDocument(getUserPath(userId), fields),
    fetchDashboardPrefs: (userId, libraryId) =>
      transport.getDocument(getDashboardPrefsPath(userId, libraryId)),
    saveDashboardPrefs: (userId, libraryId, prefs) =>
      transport.mergeDocument(getDashboardPrefsPath(userId, libraryId), prefs),
  };
}

export function createBackend(rawTransport: Transport): Backend {
  const transport = wrapWithDefaults(rawTransport);
  return { ...createSyncBackend(transport), ...createAccountBackend(transport) };
}
