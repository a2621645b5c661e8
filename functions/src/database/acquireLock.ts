import type { Transaction } from './database';

interface Lock {
  revision: number;
}

/**
 * Serialises the transactions that acquire `lockPath`: this one commits only if no other has
 * committed since this call. It writes, so it must follow the transaction's other reads.
 */
export async function acquireLock(transaction: Transaction, lockPath: string): Promise<void> {
  const storedLock = await transaction.getDocument<Lock>(lockPath);
  const lock: Lock = { revision: (storedLock?.revision ?? 0) + 1 };
  transaction.setDocument(lockPath, lock);
}
