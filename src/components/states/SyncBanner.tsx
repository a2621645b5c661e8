import { router } from 'expo-router';

import { formatRupees, joinDetails } from '../../domain';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { Banner } from '../display/Banner';

function createReviewAction(href: string) {
  return { label: t('syncStatus:review'), onPress: () => router.push(href) };
}

/** One line about the most urgent sync problem, or nothing while all is well. */
export function SyncBanner() {
  const status = useSyncStatus();
  const { pendingCount, rejectedCount, failedLibraryId, unresolvedPaise } = status;

  function addPendingCount(text: string): string {
    return joinDetails([
      text,
      pendingCount > 0 && t('syncStatus:banner.pending', { count: pendingCount }),
    ]);
  }

  if (rejectedCount > 0 || status.hasDamagedValues) {
    const message =
      rejectedCount > 0
        ? t('syncStatus:banner.rejected', { count: rejectedCount })
        : t('syncStatus:status.damaged');
    return <Banner tone="error" message={message} action={createReviewAction('/sync')} />;
  }
  if (status.isUpdateRequired) {
    return (
      <Banner tone="warning" message={addPendingCount(t('syncStatus:status.updateRequired'))} />
    );
  }
  if (status.isDailyLimitReached) {
    return <Banner tone="warning" message={addPendingCount(t('syncStatus:banner.dailyLimit'))} />;
  }
  if (!status.isOnline || status.isFailing) {
    const text = t(status.isOnline ? 'syncStatus:banner.failing' : 'syncStatus:status.offline');
    return <Banner tone="offline" message={addPendingCount(text)} />;
  }
  if (failedLibraryId) {
    return (
      <Banner
        tone="warning"
        message={t('syncStatus:banner.otherLibrary')}
        action={createReviewAction(`/sync?libraryId=${failedLibraryId}`)}
      />
    );
  }
  if (unresolvedPaise > 0) {
    return (
      <Banner
        tone="warning"
        message={t('rejectedPayments:unresolvedAmount', { amount: formatRupees(unresolvedPaise) })}
        action={createReviewAction('/review')}
      />
    );
  }
  return null;
}
