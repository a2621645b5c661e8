import { useEffect, useState } from 'react';
import { z } from 'zod';

import type { MutationType } from '../../domain';
import { countUnsentEntries, useEntryCounts } from '../../hooks/useEntryCounts';
import { useMember } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { createStoredValue } from '../../session';
import type { QueueState } from '../../sync';

const IMPORT_TYPES: readonly MutationType[] = ['importStudent', 'importRenewal'];

/** The imported students that the server has not accepted yet. */
export function countUnsentStudents(queue: QueueState | undefined): number {
  return countUnsentEntries(queue, IMPORT_TYPES);
}

/** The queue removes an entry once it has synced, so the size of the import is stored beside it. */
export function useStoredImportSize() {
  const services = useServices();
  const { userId, libraryId } = useMember();
  return createStoredValue(services, `import/v1/${userId}/${libraryId}`, z.int());
}

export function useImportProgress() {
  const storedSize = useStoredImportSize();
  const [studentCount, setStudentCount] = useState(0);
  const { unsentCount, rejectedCount } = useEntryCounts(IMPORT_TYPES);

  useEffect(() => {
    void storedSize.readValue().then((count) => setStudentCount(count ?? 0));
  }, [storedSize, unsentCount]);

  return { totalCount: Math.max(studentCount, unsentCount), unsentCount, rejectedCount };
}
