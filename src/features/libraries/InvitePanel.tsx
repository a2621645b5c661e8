import { useQueryClient } from '@tanstack/react-query';

import {
  Avatar,
  Button,
  Columns,
  ListRow,
  Panel,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import type { ReceivedInvite } from '../../domain';
import { useCallFunction } from '../../hooks/useSave';
import { useAccount } from '../../hooks/useSession';
import { t } from '../../i18n';
import { describePermissions } from '../managers/permissionTexts';
import { INVITES_QUERY_NAME } from './useLibraryRefresh';

export function InvitePanel({ invite }: { invite: ReceivedInvite }) {
  const { libraryId, libraryName, ownerName, permissions } = invite;
  const account = useAccount();
  const queryClient = useQueryClient();
  const callFunction = useCallFunction();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  function refreshInvites() {
    return queryClient.invalidateQueries({ queryKey: [INVITES_QUERY_NAME] });
  }

  async function acceptInvite() {
    const result = await callFunction('acceptInvite', { libraryId });
    if (result.isAccepted) account.openNewLibrary(result.member);
    else showSnackbar(result.message);
    await refreshInvites();
  }

  async function declineInvite() {
    const isConfirmed = await requestConfirmation({
      title: t('libraries:invite.declineTitle'),
      message: t('libraries:invite.declineMessage', { libraryName, ownerName }),
      confirmLabel: t('libraries:invite.declineConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await callFunction('declineInvite', { libraryId });
    showSnackbar(result.isAccepted ? t('libraries:invite.declined') : result.message);
    await refreshInvites();
  }

  return (
    <Panel label={t('libraries:invite.title')}>
      <ListRow
        leading={<Avatar id={libraryId} name={libraryName} />}
        title={libraryName}
        titleVariant="rowTitle"
        subtitle={t('libraries:invite.from', { ownerName })}
      >
        <Text variant="secondaryStrong" tone="accent">
          {describePermissions(permissions)}
        </Text>
      </ListRow>
      <Columns>
        <Button
          compact
          variant="outline"
          label={t('libraries:invite.decline')}
          aria-label={t('libraries:invite.declineLabel', { libraryName })}
          onPress={declineInvite}
        />
        <Button
          compact
          label={t('libraries:invite.accept')}
          aria-label={t('libraries:invite.acceptLabel', { libraryName })}
          onPress={acceptInvite}
        />
      </Columns>
    </Panel>
  );
}
