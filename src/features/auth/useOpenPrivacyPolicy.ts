import { useSnackbar } from '../../components';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export function useOpenPrivacyPolicy(): () => Promise<void> {
  const { links, privacyPolicyUrl } = useServices();
  const showSnackbar = useSnackbar();

  return async function openPrivacyPolicy() {
    if (await links.openUrl(privacyPolicyUrl)) return;
    showSnackbar(t('settings:privacyPolicy.failed', { url: privacyPolicyUrl }));
  };
}
