import { useState } from 'react';

import type { Mutation } from '../../domain';
import { useSaveMutation } from '../../hooks/useSave';
import type { RejectedEntry } from '../../sync';

/** Saves a form's mutation in place of `correctedEntry`, and keeps the message of a failure. */
export function useFormSave(correctedEntry: RejectedEntry | undefined) {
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
