import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useFeedback } from '../../hooks/useFeedback';
import { useSession } from '../../hooks/useSession';
import { describeAccessLoss } from './AccessLossBanners';

/**
 * Dismisses the snackbar when the user or the open library changes, because it can name a student
 * and act on them. It also announces the loss of a library while another is open.
 */
export function useAccountSnackbars(): void {
  const session = useSession();
  const account = useStore(session.store, (state) => state.account);
  const { showSnackbar, dismissSnackbar } = useFeedback();

  // These listeners run during the change, so a snackbar that follows it stays.
  useEffect(
    () =>
      session.store.subscribe((state, previous) => {
        if (state.account !== previous.account) dismissSnackbar();
      }),
    [session, dismissSnackbar],
  );

  useEffect(
    () =>
      account?.store.subscribe((state, previous) => {
        if (state.libraryId !== previous.libraryId) dismissSnackbar();
        const newLoss = state.accessLosses.find(
          (loss) => !previous.accessLosses.some(({ libraryId }) => libraryId === loss.libraryId),
        );
        if (newLoss && state.libraryId !== null) showSnackbar(describeAccessLoss(newLoss));
      }),
    [account, showSnackbar, dismissSnackbar],
  );
}
