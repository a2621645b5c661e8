import {
  getLibraryDocumentPath,
  getLibraryPath,
  getMemberPath,
  rejectWith,
  type ActivityEntry,
  type Library,
  type Member,
  type MutationResult,
  type SendMutationsResponse,
} from '../../../src/domain';
import { readDailyQuota } from '../dailyUsage';
import type { ServerContext } from '../serverContext';
import { MutationBatch, type ReceivedMutation } from './MutationBatch';
import { createTransactionSource } from './transactionSource';

function toResult({ mutationId, sequenceNumber, rejection }: ActivityEntry): MutationResult {
  if (rejection) return { mutationId, ...rejectWith(rejection) };
  if (sequenceNumber === null) {
    throw new Error(`The entry of mutationId ${mutationId} has no rejection or sequenceNumber`);
  }
  return { mutationId, isAccepted: true, sequenceNumber };
}

/**
 * Runs each mutation at most once, in one transaction. When a read fails, the batch is full or the
 * user's daily limit is reached, those before it are still committed, and the results end there.
 */
export function commitMutations(
  server: ServerContext,
  libraryId: string,
  userId: string,
  mutations: readonly ReceivedMutation[],
): Promise<SendMutationsResponse> {
  function reportMutationError(entryId: string, error: unknown): void {
    server.reportError(`addMutation libraryId=${libraryId} id=${entryId}`, error);
  }

  return server.database.runTransaction(async (transaction) => {
    const [library, member, quota, ...storedEntries] = await Promise.all([
      transaction.getDocument<Library>(getLibraryPath(libraryId)),
      transaction.getDocument<Member>(getMemberPath(libraryId, userId)),
      readDailyQuota(transaction, userId, server.getNowMs()),
      ...mutations.map(({ entryId }) =>
        transaction.getDocument<ActivityEntry>(
          getLibraryDocumentPath(libraryId, 'mutations', entryId),
        ),
      ),
    ]);

    if (!library || !member) {
      const rejected = rejectWith({ code: library ? 'notMember' : 'libraryDeleted' });
      // A payment whose response was lost is still reported as saved.
      const results = mutations.map(({ mutationId }, index) => {
        const storedEntry = storedEntries[index];
        return storedEntry ? toResult(storedEntry) : { mutationId, ...rejected };
      });
      return { results, stopReason: null };
    }

    const source = createTransactionSource(server.database, transaction, library);
    const batch = new MutationBatch(source, member, server.getNowMs(), reportMutationError);
    const limitName = member.role === 'owner' ? 'ownerMutationCount' : 'managerMutationCount';
    const remainingCount = quota.getRemainingCount(limitName);
    const newMutations = mutations.filter((_, index) => !storedEntries[index]);
    await batch.prefetchRecords(newMutations.slice(0, remainingCount));

    const results: MutationResult[] = [];
    let addedCount = 0;
    let stopReason: SendMutationsResponse['stopReason'] = null;
    for (const [index, mutation] of mutations.entries()) {
      if (batch.isFull()) break;
      const storedEntry = storedEntries[index];
      // A rejection would be final. Without a result, the mutation stays in the phone's queue.
      if (!storedEntry && addedCount >= remainingCount) {
        stopReason = 'dailyLimitReached';
        break;
      }
      try {
        results.push(toResult(storedEntry ?? (await batch.addMutation(mutation))));
        if (!storedEntry) addedCount += 1;
      } catch (error) {
        reportMutationError(mutation.entryId, error);
        stopReason = 'serverError';
        break;
      }
    }
    await batch.writeBatch(server.database, transaction);
    quota.addUsage(limitName, addedCount);
    return { results, stopReason };
  });
}
