import DoorOpen from 'lucide-react-native/icons/door-open';

import { MenuRow, useConfirm, useSnackbar } from '../../components';
import type { Member } from '../../domain';
import { useCallFunction } from '../../hooks/useSave';
import { useAccount, useSyncState } from '../../hooks/useSession';
import { t } from '../../i18n';

export function LeaveLibraryRow({ member: { libraryId, libraryName } }: { member: Member }) {
  const account = useAccount();
  const callFunction = useCallFunction();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const pendingCount = useSyncState((state) => state.queues[libraryId]?.pendingEntries.length ?? 0);

  async function leaveLibrary() {
    // The server refuses what a former member sends.
    if (pendingCount > 0) {
      await requestConfirmation({
        title: t('settings:unsyncedCount', { count: pendingCount }),
        message: t('settings:leave.syncFirst'),
        confirmLabel: t('common:close'),
        cancelLabel: null,
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('settings:leave.title', { libraryName }),
      message: t('settings:leave.message'),
      confirmLabel: t('settings:leave.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await callFunction('leaveLibrary', { libraryId });
    if (!result.isAccepted) return showSnackbar(result.message);
    await account.removeLibrary(libraryId);
    showSnackbar(t('settings:leave.done', { libraryName }));
  }

  return (
    <MenuRow
      icon={DoorOpen}
      label={t('settings:leave.action')}
      tone="error"
      hasChevron={false}
      onPress={leaveLibrary}
    />
  );
}
