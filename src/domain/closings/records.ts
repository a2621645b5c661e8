import { z } from 'zod';

import { PAYMENT_MODES } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { amountPaiseSchema, noteSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { sumBy } from '../common/sums';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';

/** The lines of a closing, in display order. `unsaved` is refused money, and its reversals. */
export const CASH_KINDS = [
  'payment',
  'deposit',
  'advance',
  'unsaved',
  'expense',
  'refund',
  'heldReturn',
] as const;

export type CashKind = (typeof CASH_KINDS)[number];

const MAX_SUM_PAISE = LIMITS.amountPaise * LIMITS.closingEntryCount;
const signedPaiseSchema = z.int().min(-MAX_SUM_PAISE).max(MAX_SUM_PAISE);

/** The entries that a closing covers, as its author saw them. Cash paid out is negative. */
export const drawerContentsSchema = z.strictObject({
  /** `key` is the result of `getEntryKey`. An entry that is voided or not cash has 0. */
  entries: z
    .array(
      z.strictObject({ key: z.string().regex(/^[\w/-]{1,160}$/), cashPaise: signedPaiseSchema }),
    )
    .max(LIMITS.closingEntryCount),
  cashByKind: z.record(z.enum(CASH_KINDS), signedPaiseSchema),
  /** What students paid in the other modes, less refunds. */
  cashlessTotals: z
    .array(
      z.strictObject({
        mode: z.enum(PAYMENT_MODES),
        entryCount: z.int().min(0).max(LIMITS.closingEntryCount),
        amountPaise: signedPaiseSchema,
      }),
    )
    .max(PAYMENT_MODES.length),
});

export type DrawerContents = z.infer<typeof drawerContentsSchema>;

export const cashCountSchema = z.strictObject({
  /** What the previous closing kept. The author states it at their first closing. */
  openingPaise: amountPaiseSchema,
  countedPaise: amountPaiseSchema,
  handedOverPaise: amountPaiseSchema,
  note: noteSchema,
});

export type CashCount = z.infer<typeof cashCountSchema>;

export interface HandoverConfirmation extends Attribution {
  receivedPaise: number;
}

/** One member's count of their own cash. Only `confirmation` changes afterwards. */
export interface Closing extends BaseRecord, DrawerContents, CashCount {
  closedBy: string;
  date: LocalDate;
  closedAtMs: number;
  /** The server's time when it accepted the closing. */
  arrivedAtMs?: number;
  /** A member's closings form one chain. */
  previousClosingId: string | null;
  /** Entries recorded before this date belong to no closing of the chain. */
  startDate: LocalDate;
  /** `getCoverageKey` of each entry: the array that the server queries. */
  coverageKeys: string[];
  confirmation: HandoverConfirmation | null;
}

export function sumEntryCash({ entries }: Pick<DrawerContents, 'entries'>): number {
  return sumBy(entries, ({ cashPaise }) => cashPaise);
}

type ExpectedCashFields = Pick<Closing, 'openingPaise' | 'entries'>;

/** Negative when the member paid out more than the drawer held. */
export function calculateExpectedCash(closing: ExpectedCashFields): number {
  return closing.openingPaise + sumEntryCash(closing);
}

/** Negative when the drawer is short. */
export function calculateCashDifference(closing: ExpectedCashFields & { countedPaise: number }) {
  return closing.countedPaise - calculateExpectedCash(closing);
}

export function calculateKeptCash(count: Pick<CashCount, 'countedPaise' | 'handedOverPaise'>) {
  return count.countedPaise - count.handedOverPaise;
}
