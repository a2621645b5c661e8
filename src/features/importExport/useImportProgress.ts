import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useMember } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useSyncState } from '../../hooks/useSession';
import { createStoredValue } from '../../session';
import type { QueueState } from '../../sync';

function isImportedRow({ type }: { type: string }): boolean {
  return type === 'importStudent' || type === 'importRenewal';
}

/** The imported students that the server has not accepted yet. */
export function countUnsentStudents(queue: QueueState | undefined): number {
  const unsentEntries = queue?.pendingEntries.slice(queue.acceptedCount ?? 0) ?? [];
  return unsentEntries.filter(isImportedRow).length;
}

/** The queue removes an entry once it has synced, so the size of the import is stored beside it. */
export function useStoredImportSize() {
  const services = useServices();
  const { userId, libraryId } = useMember();
  return createStoredValue(services, `import/v1/${userId}/${libraryId}`, z.int());
}

export function useImportProgress() {
  const { libraryId } = useMember();
  const storedSize = useStoredImportSize();
  const queue = useSyncState((state) => state.queues[libraryId]);
  const [studentCount, setStudentCount] = useState(0);
  const unsentCount = countUnsentStudents(queue);
  const rejectedEntries = queue?.rejectedEntries ?? [];

  useEffect(() => {
    void storedSize.readValue().then((count) => setStudentCount(count ?? 0));
  }, [storedSize, unsentCount]);

  return {
    totalCount: Math.max(studentCount, unsentCount),
    unsentCount,
    rejectedCount: rejectedEntries.filter(({ entry }) => isImportedRow(entry)).length,
  };
}
