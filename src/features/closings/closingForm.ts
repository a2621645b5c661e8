import { z } from 'zod';

import {
  amountTextSchema,
  calculateKeptCash,
  encodeIssue,
  getMovedMoney,
  noteSchema,
  type UnsavedCash,
} from '../../domain';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';

export const closingFormSchema = z
  .object({
    openingPaise: amountTextSchema,
    // An empty field must not pass as a count of 0.
    countedPaise: z
      .string()
      .refine((text) => text.trim() !== '', { error: () => t('closings:countRequired') })
      .pipe(amountTextSchema),
    handedOverPaise: amountTextSchema,
    note: noteSchema,
  })
  .refine((count) => calculateKeptCash(count) >= 0, {
    path: ['handedOverPaise'],
    message: encodeIssue('handoverAboveCount'),
    when: ({ issues }) => issues.length === 0,
  });

export type ClosingFormValues = z.input<typeof closingFormSchema>;

/** A larger difference is more likely a typing error, and a closing cannot be changed. */
export const MAX_UNQUESTIONED_DIFFERENCE_PAISE = 100_00;

export function listUnsavedCash(rejectedEntries: readonly RejectedEntry[]): UnsavedCash[] {
  return rejectedEntries.flatMap(({ entry }) => {
    const recordedOn = entry.localDate;
    if (entry.type === 'addExpense' && entry.input.mode === 'cash') {
      return [{ key: entry.input.id, cashPaise: -entry.input.amountPaise, recordedOn }];
    }
    const money = getMovedMoney(entry);
    if (money?.mode !== 'cash') return [];
    const cashPaise = money.amountPaise - (money.upiPaise ?? 0);
    return [
      { key: money.id, cashPaise: money.kind === 'refund' ? -cashPaise : cashPaise, recordedOn },
    ];
  });
}
