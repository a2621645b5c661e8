import { useState } from 'react';

import { useServices } from './useServices';

/**
 * The id that a form saves under: `existingId`, or one that is made when the form opens, so that a
 * second tap cannot create a second record.
 */
export function useRecordId(existingId?: string): string {
  const { generateId } = useServices();
  const [recordId] = useState(() => existingId ?? generateId());
  return recordId;
}
