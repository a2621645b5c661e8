import {
  COLLECTION_NAMES,
  createLibraryCollectionQuery,
  createRecord,
  deleteRecord,
  getLibraryPath,
  getMemberPath,
  isTombstone,
  LIMITS,
  PERMISSIONS,
  rejectWith,
  STARTER_TEMPLATES,
  type CallableRequest,
  type CallableResponse,
  type Library,
  type Member,
  type RecordChange,
  type Seat,
  type StoredRecord,
} from '../../../src/domain';
import { readDailyQuota, type DailyQuota } from '../dailyUsage';
import { acquireLock } from '../database/acquireLock';
import type { Transaction } from '../database/database';
import { stampChanges, writeChanges } from '../mutations/libraryChanges';
import { getCallerName, type Caller, type ServerContext } from '../serverContext';
import { isAccountDeleted } from './accountDeletions';
import { getDeletionPath } from './deleteLibrary';
import { getOwnedLibrariesLockPath, listOwnerMembers } from './ownerAccess';

type CreateLibraryRequest = CallableRequest<'createLibrary'>;

function buildOwner(caller: Caller, { libraryId, name, ownerName }: CreateLibraryRequest): Member {
  return {
    libraryId,
    libraryName: name,
    userId: caller.userId,
    displayName: ownerName ?? getCallerName(caller),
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
    graceDays: 0,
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

function listSeatLabels(seatCount: number): string[] {
  return Array.from({ length: seatCount }, (_, index) => `S${index + 1}`);
}

function buildSeats(server: ServerContext, labels: readonly string[]): RecordChange[] {
  return labels.map((label) =>
    createRecord('seats', { id: server.generateId(), label, isActive: true }),
  );
}

function buildStarterRecords(server: ServerContext, seatCount: number): RecordChange[] {
  const templates = STARTER_TEMPLATES.map((template) =>
    createRecord('templates', { id: server.generateId(), ...template }),
  );
  return [...buildSeats(server, listSeatLabels(seatCount)), ...templates];
}

async function listSeatChanges(
  server: ServerContext,
  { libraryId, seatCount }: CreateLibraryRequest,
): Promise<RecordChange[]> {
  const storedSeats = await server.database.queryDocuments<StoredRecord<'seats'>>(
    createLibraryCollectionQuery(libraryId, 'seats'),
  );
  const seats = storedSeats.filter((seat): seat is Seat => !isTombstone(seat));
  const labels = listSeatLabels(seatCount);
  const missingLabels = labels.filter((label) => !seats.some((seat) => seat.label === label));
  const extraSeats = seats.filter((seat) => !labels.includes(seat.label));
  return [
    ...buildSeats(server, missingLabels),
    ...extraSeats.map(({ id }) => deleteRecord('seats', id)),
  ];
}

async function hasActivity({ database }: ServerContext, libraryId: string): Promise<boolean> {
  const query = { ...createLibraryCollectionQuery(libraryId, 'mutations'), limit: 1 };
  return (await database.queryDocuments(query)).length > 0;
}

/**
 * The response to an earlier call was lost, and the form may have been edited since. The edits
 * apply unless the library is already in use.
 */
async function repeatCreation(
  server: ServerContext,
  transaction: Transaction,
  stored: { library: Library; owner: Member; quota: DailyQuota },
  request: CreateLibraryRequest,
): Promise<CallableResponse<'createLibrary'>> {
  const { library, quota } = stored;
  const { libraryId, name, address } = request;
  const seatChanges = await listSeatChanges(server, request);
  const isEdited = name !== library.name || address !== library.address || seatChanges.length > 0;
  if (!isEdited) return { isAccepted: true, member: stored.owner };
  if (await hasActivity(server, libraryId)) return rejectWith({ code: 'libraryInUse' });
  if (quota.getRemainingCount('libraryCreationCount') <= 0) {
    return rejectWith({ code: 'dailyLimitReached' });
  }

  const owner = { ...stored.owner, libraryName: name };
  transaction.setDocument(getMemberPath(libraryId, owner.userId), owner);
  writeChanges(transaction, stampChanges({ ...library, name, address }, seatChanges));
  quota.addUsage('libraryCreationCount', 1);
  return { isAccepted: true, member: owner };
}

export function createLibrary(
  server: ServerContext,
  caller: Caller,
  request: CreateLibraryRequest,
): Promise<CallableResponse<'createLibrary'>> {
  const { libraryId } = request;
  const { database } = server;
  return database.runTransaction(async (transaction) => {
    const [storedLibrary, storedMember, pendingDeletion, isDeleted, quota] = await Promise.all([
      transaction.getDocument<Library>(getLibraryPath(libraryId)),
      transaction.getDocument<Member>(getMemberPath(libraryId, caller.userId)),
      transaction.getDocument(getDeletionPath(libraryId)),
      isAccountDeleted(transaction, caller),
      readDailyQuota(transaction, caller.userId, server.getNowMs()),
    ]);
    if (isDeleted) return rejectWith({ code: 'accountDeleted' });
    if (storedLibrary && storedMember?.role === 'owner') {
      const stored = { library: storedLibrary, owner: storedMember, quota };
      return repeatCreation(server, transaction, stored, request);
    }
    // A pending deletion still has records under this id, which a new owner could read.
    if (storedLibrary || pendingDeletion) return rejectWith({ code: 'alreadyExists' });
    if (quota.getRemainingCount('libraryCreationCount') <= 0) {
      return rejectWith({ code: 'dailyLimitReached' });
    }
    await acquireLock(transaction, getOwnedLibrariesLockPath(caller.userId));
    const ownerMembers = await listOwnerMembers(database, caller.userId);
    if (ownerMembers.length >= LIMITS.ownedLibraryCount) {
      return rejectWith({ code: 'limitReached', limitName: 'ownedLibraryCount' });
    }

    const owner = buildOwner(caller, request);
    const library = buildLibrary(owner, request, server.getNowMs());
    transaction.setDocument(getMemberPath(libraryId, owner.userId), owner);
    const starterRecords = buildStarterRecords(server, request.seatCount);
    writeChanges(transaction, stampChanges(library, starterRecords));
    quota.addUsage('libraryCreationCount', 1);
    return { isAccepted: true, member: owner };
  });
}
