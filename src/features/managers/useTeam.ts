import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSnackbar } from '../../components';
import type { CallableRequest } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { useCallFunction, type SaveResult } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';

type TeamFunctionName = 'inviteManager' | 'cancelInvite' | 'updateManager' | 'revokeManager';

export function useTeam() {
  const { backend } = useServices();
  const { libraryId } = useMember();
  return useQuery({ queryKey: ['team', libraryId], queryFn: () => backend.fetchTeam(libraryId) });
}

/** Calls a function that changes the team, and then fetches the team again. */
export function useChangeTeam() {
  const queryClient = useQueryClient();
  const callFunction = useCallFunction();

  return async function changeTeam<Name extends TeamFunctionName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<SaveResult> {
    const result = await callFunction(name, request);
    if (result.isAccepted) await queryClient.invalidateQueries({ queryKey: ['team'] });
    return result;
  };
}

export function useShareInvitation() {
  const shareText = useShareText();
  const { libraryName, displayName } = useMember();
  const showSnackbar = useSnackbar();

  return async function shareInvitation(email: string): Promise<void> {
    const text = t('managers:invite.shareText', { ownerName: displayName, libraryName, email });
    if (!(await shareText(text))) showSnackbar(t('managers:invite.shareFailed'));
  };
}
