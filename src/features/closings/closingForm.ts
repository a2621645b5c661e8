import { z } from 'zod';

import {
  amountTextSchema,
  calculateKeptCash,
  encodeIssue,
  listMovedMoney,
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

/** A monthly bill that another phone has recorded was paid once, from that phone's drawer. */
function findUnsavedExpense({ entry, rejection }: RejectedEntry) {
  if (entry.type === 'addExpense') return entry.input;
  if (entry.type !== 'recordMonthlyBill') return null;
  return rejection.code === 'billSettled' && !rejection.isSkipped ? null : entry.input;
}

/** Each key is the one that the money has once it is saved, so no later closing counts it again. */
export function listUnsavedCash(rejectedEntries: readonly RejectedEntry[]): UnsavedCash[] {
  return rejectedEntries.flatMap((rejectedEntry) => {
    const recordedOn = rejectedEntry.entry.localDate;
    const expense = findUnsavedExpense(rejectedEntry);
    if (expense?.mode === 'cash') {
      return [{ key: expense.id, cashPaise: -expense.amountPaise, recordedOn }];
    }
    return listMovedMoney(rejectedEntry.entry)
      .filter(({ mode }) => mode === 'cash')
      .map(({ id, kind, amountPaise, upiPaise = 0 }) => ({
        key: id,
        cashPaise: kind === 'refund' ? -amountPaise : amountPaise - upiPaise,
        recordedOn,
      }));
  });
}
