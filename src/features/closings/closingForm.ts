import { z } from 'zod';

import { amountTextSchema, encodeIssue, noteSchema } from '../../domain';
import { calculateKeptCash, type UnsavedCash } from '../../domain/closings';
import { isDuplicateBill, listMovedMoney } from '../../domain/rejectedPayments';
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

/**
 * Each key is the one that the money has once it is saved, so no later closing counts it again.
 * A monthly bill that another phone has recorded was paid once, from that phone's drawer.
 */
export function listUnsavedCash(rejectedEntries: readonly RejectedEntry[]): UnsavedCash[] {
  return rejectedEntries
    .filter((rejectedEntry) => !isDuplicateBill(rejectedEntry))
    .flatMap(({ entry }) =>
      listMovedMoney(entry)
        .filter(({ mode }) => mode === 'cash')
        .map(({ id, kind, amountPaise, upiPaise = 0 }) => ({
          key: id,
          cashPaise: kind === 'payment' ? amountPaise - upiPaise : -amountPaise,
          recordedOn: entry.localDate,
        })),
    );
}
