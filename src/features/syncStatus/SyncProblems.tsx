import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';

import { Banner, Icon, ListRow } from '../../components';
import { formatRupees, type LibraryView, type Member } from '../../domain';
import { sumUnresolvedPayments } from '../../domain/rejectedPayments';
import { useSyncState } from '../../hooks/useSession';
import { findOtherFailedLibraryId } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { DamagedValuesPanel } from './DamagedValuesPanel';

function RejectedPaymentsRow({ view, member }: { view: LibraryView; member: Member }) {
  const unresolvedPaise = sumUnresolvedPayments(view, member);
  if (unresolvedPaise === 0) return null;
  return (
    <ListRow
      icon={IndianRupee}
      title={t('rejectedPayments:title')}
      subtitle={t('rejectedPayments:unresolvedAmount', { amount: formatRupees(unresolvedPaise) })}
      trailing={<Icon icon={ChevronRight} tone="secondary" />}
      onPress={() => router.push('/review')}
    />
  );
}

/** Every problem of the library besides its entries. None hides another. */
export function SyncProblems({ libraryId }: { libraryId: string }) {
  const { isOnline, queues, openLibrary } = useSyncState((state) => state);
  const queue = queues[libraryId];
  const library = openLibrary?.libraryId === libraryId ? openLibrary : null;
  const isFailing = queue?.sendStatus === 'failing' || library?.isFetchFailing;
  const failedLibraryId = findOtherFailedLibraryId(queues, libraryId);

  return (
    <>
      {queue?.sendStatus === 'updateRequired' && (
        <Banner tone="warning" message={t('syncStatus:problem.updateRequired')} />
      )}
      {!isOnline && <Banner tone="offline" message={t('syncStatus:problem.offline')} />}
      {queue?.sendStatus === 'dailyLimitReached' && (
        <Banner tone="warning" message={t('syncStatus:problem.dailyLimit')} />
      )}
      {isOnline && isFailing && <Banner tone="warning" message={t('syncStatus:problem.failing')} />}
      {library?.isStorageFull && (
        <Banner tone="warning" message={t('syncStatus:problem.storageFull')} />
      )}
      {failedLibraryId && (
        <Banner
          tone="warning"
          message={t('syncStatus:banner.otherLibrary')}
          action={{
            label: t('syncStatus:review'),
            onPress: () => router.push(`/sync?libraryId=${failedLibraryId}`),
          }}
        />
      )}
      {queue?.unreadableValueCount ? <DamagedValuesPanel libraryId={libraryId} /> : null}
      {library?.view && library.member && (
        <RejectedPaymentsRow view={library.view} member={library.member} />
      )}
    </>
  );
}
