import type { Transaction } from './database/database';

/** What one user can do in a UTC day. Each value is far above real use. */
const DAILY_LIMITS = {
  /** Calls of the functions that create a library or add to its team. */
  callCount: 300,
  /** A creation writes up to 511 documents. */
  libraryCreationCount: 30,
  /** An import is one mutation for each of up to 5,000 rows, and can be repeated. */
  ownerMutationCount: 25_000,
  /** A busy desk makes about 100 a day, and can have been offline for weeks. */
  managerMutationCount: 3000,
} as const;

type DailyLimitName = keyof typeof DAILY_LIMITS;

interface DailyUsage {
  utcDate: string;
  counts: Partial<Record<DailyLimitName, number>>;
}

export interface DailyQuota {
  getRemainingCount(limitName: DailyLimitName): number;
  /** Writes, so it must follow the transaction's reads. */
  addUsage(limitName: DailyLimitName, count: number): void;
}

export function getDailyUsagePath(userId: string): string {
  return `dailyUsage/${userId}`;
}

export async function readDailyQuota(
  transaction: Transaction,
  userId: string,
  nowMs: number,
): Promise<DailyQuota> {
  const path = getDailyUsagePath(userId);
  const utcDate = new Date(nowMs).toISOString().slice(0, 10);
  const storedUsage = await transaction.getDocument<DailyUsage>(path);
  const counts = storedUsage?.utcDate === utcDate ? { ...storedUsage.counts } : {};
  return {
    getRemainingCount: (limitName) =>
      Math.max(0, DAILY_LIMITS[limitName] - (counts[limitName] ?? 0)),
    addUsage(limitName, count) {
      if (count === 0) return;
      counts[limitName] = (counts[limitName] ?? 0) + count;
      const usage: DailyUsage = { utcDate, counts };
      transaction.setDocument(path, usage);
    },
  };
}
