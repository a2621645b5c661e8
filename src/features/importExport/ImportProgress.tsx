import { router } from 'expo-router';

import { Banner, Panel, ProgressBar, Text } from '../../components';
import { formatCount } from '../../domain';
import { useSyncState } from '../../hooks/useSession';
import { useImportProgress } from './useImportProgress';

/** Follows the queue, and renders nothing once every imported student has synced. */
export function ImportProgress() {
  const { totalCount, unsentCount, rejectedCount } = useImportProgress();
  const isOnline = useSyncState((state) => state.isOnline);
  return (
    <>
      {unsentCount > 0 && (
        <Panel label="Import in progress">
          <ProgressBar
            label={isOnline ? 'Syncing students' : 'Waiting for the internet'}
            completedCount={totalCount - unsentCount}
            totalCount={totalCount}
          />
          <Text variant="secondary">
            They are saved on this phone. Syncing carries on whenever Baithak is open and online.
          </Text>
        </Panel>
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(rejectedCount, 'imported student')} could not be saved.`}
          action={{ label: 'Review', onPress: () => router.push('/sync') }}
        />
      )}
    </>
  );
}
