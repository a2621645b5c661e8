import { router } from 'expo-router';

import { formatCount } from '../../domain';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../display/Banner';

const reviewAction = { label: 'Review', onPress: () => router.push('/sync') };

/** One line about the open library's sync, or nothing while all is well. */
export function SyncBanner() {
  const { isOnline, pendingCount, rejectedCount, isFailing, isUpdateRequired } = useSyncStatus();
  const pendingText =
    pendingCount > 0 ? ` · ${formatCount(pendingCount, 'change')} saved on this phone` : '';

  if (rejectedCount > 0) {
    return (
      <Banner
        tone="error"
        message={`${formatCount(rejectedCount, 'change')} not saved`}
        action={reviewAction}
      />
    );
  }
  if (isUpdateRequired)
    return <Banner tone="warning" message={`Update Baithak to sync${pendingText}`} />;
  if (!isOnline) return <Banner tone="offline" message={`Offline${pendingText}`} />;
  if (isFailing) return <Banner tone="offline" message={`Cannot reach the server${pendingText}`} />;
  return null;
}
