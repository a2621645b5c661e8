import { getDailyUsagePath } from '../dailyUsage';
import type { DocumentReader, Transaction } from '../database/database';
import type { Caller, ServerContext } from '../serverContext';

// An ID token stays valid for up to an hour after its user is deleted. An `AccountDeletion` keeps
// the user's other phones from creating or joining a library in that time.

const ACCOUNT_DELETIONS_PATH = 'accountDeletions';
const RETENTION_MS = 24 * 60 * 60 * 1000;

interface AccountDeletion {
  userId: string;
  deletedAtMs: number;
}

function getAccountDeletionPath(userId: string): string {
  return `${ACCOUNT_DELETIONS_PATH}/${userId}`;
}

export function writeAccountDeletion(transaction: Transaction, deletion: AccountDeletion): void {
  transaction.setDocument(getAccountDeletionPath(deletion.userId), deletion);
}

/** A later sign-in shows that the deletion failed before it reached the Auth user. */
export async function isAccountDeleted(reader: DocumentReader, caller: Caller): Promise<boolean> {
  const deletion = await reader.getDocument<AccountDeletion>(getAccountDeletionPath(caller.userId));
  return deletion !== null && caller.signedInAtMs <= deletion.deletedAtMs;
}

export async function purgeAccountDeletions({ database, getNowMs }: ServerContext): Promise<void> {
  const deletions = await database.queryDocuments<AccountDeletion>({
    collectionPath: ACCOUNT_DELETIONS_PATH,
  });
  for (const { userId, deletedAtMs } of deletions) {
    if (getNowMs() - deletedAtMs < RETENTION_MS) continue;
    await database.deleteRecursively(getDailyUsagePath(userId));
    await database.deleteRecursively(getAccountDeletionPath(userId));
  }
}
