import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { Badge, MenuRow, RowGroup, SectionLabel } from '../../components';
import { useAccountState, useSyncState } from '../../hooks/useSession';

/** Leads to the queue of every library that has one, also where the user has lost access. */
export function UnsyncedLibraryRows() {
  const queues = useSyncState((state) => state.queues);
  const members = useAccountState((state) => state.members);
  const unsyncedQueues = Object.entries(queues).filter(
    ([, queue]) => queue.pendingEntries.length + queue.rejectedEntries.length > 0,
  );
  if (unsyncedQueues.length === 0) return null;

  return (
    <>
      <SectionLabel>Only on this phone</SectionLabel>
      <RowGroup>
        {unsyncedQueues.map(([libraryId, { pendingEntries, rejectedEntries }]) => (
          <MenuRow
            key={libraryId}
            icon={CloudAlert}
            label={`Changes in ${members?.find((member) => member.libraryId === libraryId)?.libraryName ?? 'a deleted library'}`}
            value={
              rejectedEntries.length > 0 ? (
                <Badge tone="error" label={`${rejectedEntries.length} not saved`} />
              ) : (
                `${pendingEntries.length} waiting`
              )
            }
            onPress={() => router.push({ pathname: '/sync', params: { libraryId } })}
          />
        ))}
      </RowGroup>
    </>
  );
}
