import { useState } from 'react';

import type { Mutation } from '../domain';
import type { RejectedEntry } from '../sync';
import { useSaveMutation } from './useSave';

/**
 * `saveForm` resolves with whether the mutation was accepted, and `saveError` holds the message of
 * the last failure. The mutation replaces `correctedEntry` in the queue.
 */
export function useFormSave(correctedEntry?: RejectedEntry) {
  const saveMutation = useSaveMutation();
  const [saveError, setSaveError] = useState<string | null>(null);

  async function saveForm(mutation: Mutation): Promise<boolean> {
    const replacedMutationId = correctedEntry?.entry.mutationId;
    const result = await saveMutation(mutation, { replacedMutationId });
    setSaveError(result.isAccepted ? null : result.message);
    return result.isAccepted;
  }

  return { saveForm, saveError };
}
