import { router } from 'expo-router';

import { Banner, Panel, ProgressBar } from '../../components';
import type { MutationType } from '../../domain';
import { useEntryCounts } from '../../hooks/useEntryCounts';
import { useIsOnline } from '../../hooks/useSession';
import { t } from '../../i18n';

const BATCH_TYPES: readonly MutationType[] = ['addClosureDays', 'endPause'];

interface ClosureProgressProps {
  /** The size of the last batch that this screen saved. */
  totalCount: number;
  queuedCount: number | null;
}

/** Follows the save and then the queue, and renders nothing once every student has synced. */
export function ClosureProgress({ totalCount, queuedCount }: ClosureProgressProps) {
  const { unsentCount, rejectedCount } = useEntryCounts(BATCH_TYPES);
  const isOnline = useIsOnline();
  const batchSize = Math.max(totalCount, unsentCount);
  const syncLabel = t(isOnline ? 'pauses:closure.syncing' : 'pauses:closure.offline');
  return (
    <>
      {(queuedCount !== null || unsentCount > 0) && (
        <Panel>
          <ProgressBar
            label={queuedCount === null ? syncLabel : t('pauses:closure.saving')}
            completedCount={queuedCount ?? batchSize - unsentCount}
            totalCount={batchSize}
          />
        </Panel>
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          message={t('pauses:closure.notSaved', { count: rejectedCount })}
          action={{ label: t('pauses:closure.review'), onPress: () => router.push('/sync') }}
        />
      )}
    </>
  );
}
