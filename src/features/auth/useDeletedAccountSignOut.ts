import { useSnackbar } from '../../components';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

/** Returns the function that ends the session of a deleted account, and tells its user. */
export function useDeletedAccountSignOut() {
  const session = useSession();
  const showSnackbar = useSnackbar();
  return async function signOutDeletedAccount(): Promise<void> {
    await session.signOut();
    showSnackbar(t('auth:accountDeleted'));
  };
}
