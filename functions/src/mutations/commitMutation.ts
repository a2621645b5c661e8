import type { ZodSafeParseResult } from 'zod';

import {
  addDaysToDate,
  executeMutation,
  getLibraryDocumentPath,
  getLibraryPath,
  getMemberPath,
  isMutationType,
  rejectAsInvalid,
  rejectWith,
  type ActivityEntry,
  type Library,
  type LocalDate,
  type Member,
  type MutationEnvelope,
  type MutationOutcome,
  type MutationResult,
  type RecordSource,
} from '../../../src/domain';
import type { ServerContext } from '../serverContext';
import { createTransactionSource } from './transactionSource';
import { writeOutcome } from './writeChanges';

export interface ReceivedMutation {
  libraryId: string;
  userId: string;
  mutationId: string;
  envelope: ZodSafeParseResult<MutationEnvelope>;
}

function toUtcDate(instantMs: number): LocalDate {
  return new Date(instantMs).toISOString().slice(0, 10);
}

function toResult({ mutationId, sequenceNumber, rejection }: ActivityEntry): MutationResult {
  if (rejection) return { mutationId, ...rejectWith(rejection) };
  if (sequenceNumber === null) {
    throw new Error(`The entry of mutationId ${mutationId} has no rejection or sequenceNumber`);
  }
  return { mutationId, isAccepted: true, sequenceNumber };
}

async function evaluateMutation(
  source: RecordSource,
  member: Member,
  envelope: ReceivedMutation['envelope'],
  serverDate: LocalDate,
): Promise<MutationOutcome> {
  if (!envelope.success) return rejectAsInvalid(envelope.error);
  const { localDate, createdAtMs } = envelope.data;
  // No time zone is more than one calendar day ahead of UTC.
  if (localDate > addDaysToDate(serverDate, 1)) {
    return rejectWith({ code: 'clockAhead', deviceDate: localDate });
  }
  return executeMutation(source, envelope.data, { member, today: localDate, createdAtMs });
}

/** Runs one mutation in one transaction, at most once for each user and `mutationId`. */
export function commitMutation(
  server: ServerContext,
  { libraryId, userId, mutationId, envelope }: ReceivedMutation,
): Promise<MutationResult> {
  const entryId = `${userId}_${mutationId}`;
  const entryPath = getLibraryDocumentPath(libraryId, 'mutations', entryId);

  return server.database.runTransaction(async (transaction) => {
    const [storedEntry, library, member] = await Promise.all([
      transaction.getDocument<ActivityEntry>(entryPath),
      transaction.getDocument<Library>(getLibraryPath(libraryId)),
      transaction.getDocument<Member>(getMemberPath(libraryId, userId)),
    ]);
    // Before the member check: a payment whose response was lost stays saved after a revocation.
    if (storedEntry) return toResult(storedEntry);
    if (!library) return { mutationId, ...rejectWith({ code: 'libraryDeleted' }) };
    if (member?.status !== 'active') return { mutationId, ...rejectWith({ code: 'notMember' }) };

    const serverTimeMs = server.getNowMs();
    const serverDate = toUtcDate(serverTimeMs);
    const source = createTransactionSource(server.database, transaction, library);
    const outcome = await evaluateMutation(source, member, envelope, serverDate);

    const type = envelope.data?.type ?? '';
    const entry: ActivityEntry = {
      id: entryId,
      mutationId,
      type: isMutationType(type) ? type : 'unknown',
      userId,
      localDate: envelope.data?.localDate ?? serverDate,
      serverTimeMs,
      isAccepted: outcome.isAccepted,
      sequenceNumber: outcome.isAccepted ? await writeOutcome(transaction, library, outcome) : null,
      rejection: outcome.isAccepted ? null : outcome.rejection,
      details: outcome.isAccepted ? outcome.details : {},
    };
    transaction.setDocument(entryPath, entry);
    return toResult(entry);
  });
}
