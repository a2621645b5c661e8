import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';

import { AlertLink } from '../../components';
import { getClosingAlerts } from '../../domain/closings';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { formatDate, getStaffName, t } from '../../i18n';

function openClosings() {
  router.push('/closings');
}

/** Home's links to the closings that need attention. It renders nothing while none does. */
export function ClosingAlertLines() {
  const { library, today } = useLibrary();
  const isOwner = useAccess('owner');
  const { overdueDrawers, unconfirmedClosings } = useLibraryQuery(getClosingAlerts);
  const [firstDrawer] = overdueDrawers;
  return (
    <>
      {firstDrawer && (
        <AlertLink
          icon={Clock}
          label={
            overdueDrawers.length > 1
              ? t('closings:alert.overdueCount', { staffCount: overdueDrawers.length })
              : t('closings:alert.overdue', {
                  name: getStaffName(library, firstDrawer.userId),
                  date: formatDate(firstDrawer.sinceDate, today),
                })
          }
          onPress={openClosings}
        />
      )}
      {isOwner && unconfirmedClosings.length > 0 && (
        <AlertLink
          icon={Banknote}
          label={t('closings:alert.unconfirmed', { count: unconfirmedClosings.length })}
          onPress={openClosings}
        />
      )}
    </>
  );
}
