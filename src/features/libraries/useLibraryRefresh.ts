import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useAccount, useSyncState, useUser } from '../../hooks/useSession';

/** Fetches the user's libraries and accepts their invitations, again whenever the phone reconnects. */
export function useLibraryRefresh() {
  const { backend, reportError } = useServices();
  const account = useAccount();
  const { isEmailVerified } = useUser();
  const isOnline = useSyncState((state) => state.isOnline);
  const [hasFailed, setHasFailed] = useState(false);

  const refreshLibraries = useCallback(() => {
    async function acceptInvites() {
      if (!isEmailVerified) return;
      const response = await backend.callFunction('acceptInvites', {});
      if (response.isAccepted && response.libraryIds.length > 0) await account.refreshMembers();
    }

    // The list does not wait for the function, whose cold start can take seconds.
    return account
      .refreshMembers()
      .then(acceptInvites)
      .then(
        () => setHasFailed(false),
        (error) => {
          reportError('refresh libraries', error);
          setHasFailed(true);
        },
      );
  }, [account, backend, isEmailVerified, reportError]);

  useEffect(() => {
    if (isOnline) refreshLibraries();
  }, [isOnline, refreshLibraries]);

  return { refreshLibraries, isUnreachable: hasFailed || !isOnline };
}
