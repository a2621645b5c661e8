import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { Badge, MenuRow, RowGroup, SectionLabel } from '../../components';
import { useAccountState, useSyncState } from '../../hooks/useSession';
import { t } from '../../i18n';

/** Leads to the queue of every library that has one, also where the user has lost access. */
export function UnsyncedLibraryRows() {
  const queues = useSyncState((state) => state.queues);
  const members = useAccountState((state) => state.members);
  const unsyncedQueues = Object.entries(queues).filter(
    ([, queue]) => queue.pendingEntries.length + queue.rejectedEntries.length > 0,
  );
  if (unsyncedQueues.length === 0) return null;

  function getRowLabel(libraryId: string): string {
    const member = members?.find((candidate) => candidate.libraryId === libraryId);
    return member
      ? t('libraries:unsynced.library', { libraryName: member.libraryName })
      : t('libraries:unsynced.deletedLibrary');
  }

  return (
    <>
      <SectionLabel>{t('libraries:unsynced.title')}</SectionLabel>
      <RowGroup>
        {unsyncedQueues.map(([libraryId, { pendingEntries, rejectedEntries }]) => (
          <MenuRow
            key={libraryId}
            icon={CloudAlert}
            label={getRowLabel(libraryId)}
            value={
              rejectedEntries.length > 0 ? (
                <Badge
                  tone="error"
                  label={t('libraries:unsynced.rejected', { count: rejectedEntries.length })}
                />
              ) : (
                t('libraries:unsynced.pending', { count: pendingEntries.length })
              )
            }
            onPress={() => router.push({ pathname: '/sync', params: { libraryId } })}
          />
        ))}
      </RowGroup>
    </>
  );
}
