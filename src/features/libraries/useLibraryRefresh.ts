import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../hooks/useServices';
import { useAccount, useIsOnline, useUser } from '../../hooks/useSession';
import { useDeletedAccountSignOut } from '../auth/useDeletedAccountSignOut';

export const INVITES_QUERY_NAME = 'invites';

/** Fetches the user's libraries and invitations, again whenever the phone reconnects. */
export function useLibraryRefresh() {
  const { backend } = useServices();
  const account = useAccount();
  const { userId, isEmailVerified } = useUser();
  const isOnline = useIsOnline();
  const signOutDeletedAccount = useDeletedAccountSignOut();

  const membersQuery = useQuery({
    queryKey: ['memberRefresh', userId],
    queryFn: () => account.refreshMembers().then(() => null),
    enabled: isOnline,
  });

  // The libraries do not wait for this function, whose cold start can take seconds.
  const invitesQuery = useQuery({
    queryKey: [INVITES_QUERY_NAME, userId, isEmailVerified],
    async queryFn() {
      const response = await backend.callFunction('listInvites', {});
      if (response.isAccepted) return response.invites;
      if (response.rejection.code === 'accountDeleted') await signOutDeletedAccount();
      return [];
    },
    enabled: isOnline,
  });

  return {
    invites: invitesQuery.data ?? [],
    isUnreachable: membersQuery.isError || invitesQuery.isError || !isOnline,
    async refreshLibraries(): Promise<void> {
      await Promise.all([membersQuery.refetch(), invitesQuery.refetch()]);
    },
  };
}
