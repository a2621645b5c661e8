import type { ReactNode } from 'react';

import type { AccessRequirement } from '../../domain';
import { useAccess, useIsLoaded, type DataScope } from '../../hooks/useLibrary';
import { useAccount, useSyncState } from '../../hooks/useSession';
import { t } from '../../i18n';
import { ProgressBar } from '../display/ProgressBar';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { Skeleton } from './Skeleton';
import { ErrorState, NotPermittedState } from './stateMessages';

/** The body of a screen whose library has not loaded yet. */
export function LibraryLoadingState({ shape }: { shape?: 'list' | 'panel' }) {
  const { sync } = useAccount();
  const isDownloading = useSyncState((state) => state.openLibrary?.status === 'downloading');
  const isUnreachable = useSyncState(
    (state) => !state.isOnline || state.openLibrary?.isFetchFailing,
  );
  const progress = useSyncState((state) => state.openLibrary?.downloadProgress);

  if (isDownloading && isUnreachable) {
    return (
      <ErrorState
        title={t('components:download.offlineTitle')}
        message={t('components:download.offlineMessage')}
        onRetry={() => sync.syncNow()}
      />
    );
  }
  return (
    <>
      {isDownloading && (
        <ProgressBar
          label={t('components:download.progress')}
          completedCount={progress?.loadedCount}
          totalCount={progress?.totalCount}
        />
      )}
      <Skeleton shape={shape} />
    </>
  );
}

interface LibraryGateProps {
  title: string;
  requirement: AccessRequirement;
  /** The default, `archive`, waits for the whole library. */
  dataScope?: DataScope;
  /** A tab has no back button. */
  isTab?: boolean;
  skeletonShape?: 'list' | 'panel';
  children: ReactNode;
}

/** Renders a screen once its records have loaded, and only for a member who may use it. */
export function LibraryGate({
  title,
  requirement,
  dataScope = 'archive',
  isTab = false,
  skeletonShape,
  children,
}: LibraryGateProps) {
  const isPermitted = useAccess(requirement);
  const isReady = useIsLoaded(dataScope);
  if (isPermitted && isReady) return children;
  return (
    <Screen header={<Header title={title} hasBackButton={!isTab} />}>
      {isPermitted ? <LibraryLoadingState shape={skeletonShape} /> : <NotPermittedState />}
    </Screen>
  );
}
