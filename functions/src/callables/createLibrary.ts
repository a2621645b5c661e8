import {
  COLLECTION_NAMES,
  createRecord,
  createUserMembersQuery,
  getLibraryPath,
  getMemberPath,
  LIMITS,
  PERMISSIONS,
  rejectWith,
  STARTER_TEMPLATES,
  type CallableRequest,
  type CallableResponse,
  type Library,
  type Member,
  type RecordChange,
} from '../../../src/domain';
import { acquireLock } from '../database/acquireLock';
import { stampChanges, writeChanges } from '../mutations/libraryChanges';
import { getCallerName, type Caller, type ServerContext } from '../serverContext';
import { getDeletionPath } from './deleteLibrary';
import { getOwnedLibrariesLockPath } from './ownerAccess';

type CreateLibraryRequest = CallableRequest<'createLibrary'>;

function buildOwner(caller: Caller, { libraryId, name }: CreateLibraryRequest): Member {
  return {
    libraryId,
    libraryName: name,
    userId: caller.userId,
    displayName: getCallerName(caller),
    email: caller.email,
    role: 'owner',
    permissions: [...PERMISSIONS],
    status: 'active',
  };
}

function buildLibrary(
  owner: Member,
  { address, studentLanguage = 'en' }: CreateLibraryRequest,
  createdAtMs: number,
): Library {
  const zeroEntries = COLLECTION_NAMES.map((collectionName) => [collectionName, 0]);
  return {
    id: owner.libraryId,
    name: owner.libraryName,
    address,
    expiringDays: 5,
    countryCode: '+91',
    upiId: '',
    studentLanguage,
    ownerId: owner.userId,
    createdAtMs,
    sequenceNumber: 0,
    collectionSequenceNumbers: Object.fromEntries(zeroEntries),
    nextReceiptNo: 1,
    staffNames: { [owner.userId]: owner.displayName },
  };
}

function buildStarterRecords(server: ServerContext, seatCount: number): RecordChange[] {
  const seats = Array.from({ length: seatCount }, (_, index) =>
    createRecord('seats', { id: server.generateId(), label: `S${index + 1}`, isActive: true }),
  );
  const templates = STARTER_TEMPLATES.map((template) =>
    createRecord('templates', { id: server.generateId(), ...template }),
  );
  return [...seats, ...templates];
}

export function createLibrary(
  server: ServerContext,
  caller: Caller,
  request: CreateLibraryRequest,
): Promise<CallableResponse<'createLibrary'>> {
  const { libraryId } = request;
  const { database } = server;
  return database.runTransaction(async (transaction) => {
    const [storedLibrary, pendingDeletion] = await Promise.all([
      transaction.getDocument(getLibraryPath(libraryId)),
      transaction.getDocument(getDeletionPath(libraryId)),
    ]);
    await acquireLock(transaction, getOwnedLibrariesLockPath(caller.userId));
    const userMembers = await database.queryDocuments<Member>(
      createUserMembersQuery(caller.userId),
    );
    const ownerMembers = userMembers.filter((member) => member.role === 'owner');
    const storedOwner = ownerMembers.find((member) => member.libraryId === libraryId);
    if (storedOwner) return { isAccepted: true, member: storedOwner };
    // A pending deletion still has records under this id, which a new owner could read.
    if (storedLibrary || pendingDeletion) return rejectWith({ code: 'alreadyExists' });
    if (ownerMembers.length >= LIMITS.ownedLibraryCount) {
      return rejectWith({ code: 'limitReached', limitName: 'ownedLibraryCount' });
    }

    const owner = buildOwner(caller, request);
    const library = buildLibrary(owner, request, server.getNowMs());
    transaction.setDocument(getMemberPath(libraryId, owner.userId), owner);
    const starterRecords = buildStarterRecords(server, request.seatCount);
    writeChanges(transaction, stampChanges(library, starterRecords));
    return { isAccepted: true, member: owner };
  });
}
