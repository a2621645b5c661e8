import { z } from 'zod';

import { createChangesSchema, createCountSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { acceptChanges, defineMutation } from '../mutations/definition';
import { rejectWith } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import type { Library } from './library';
import { libraryProfileSchema, type LibraryProfile } from './profile';

export const receiptNoSchema = createCountSchema(1, LIMITS.receiptNo);

/** Stays true after the invoices are deleted, because receipt numbers are never reused. */
export function hasIssuedReceipts(library: Library): boolean {
  return library.collectionSequenceNumbers.invoices > 0;
}

export const editLibrary = defineMutation({
  permission: 'owner',
  inputSchema: z.strictObject({
    changes: createChangesSchema(libraryProfileSchema),
    /** The values that the user saw in the changed fields. */
    expectedFields: createChangesSchema(libraryProfileSchema).optional(),
  }),
  async applyMutation({ library }, { changes, expectedFields }) {
    const fieldName = findOverwrittenField<LibraryProfile>(library, expectedFields, changes);
    if (fieldName) return rejectWith({ code: 'profileChanged', fieldName });
    return acceptChanges([], {}, changes);
  },
});

export const setFirstReceiptNo = defineMutation({
  permission: 'owner',
  inputSchema: z.strictObject({ receiptNo: receiptNoSchema }),
  async applyMutation(recordReader, { receiptNo }) {
    if (hasIssuedReceipts(recordReader.library))
      return rejectWith({ code: 'receiptsAlreadyIssued' });
    return acceptChanges([], {}, { nextReceiptNo: receiptNo });
  },
});
