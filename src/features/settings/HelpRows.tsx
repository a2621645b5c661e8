import Bug from 'lucide-react-native/icons/bug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Platform } from 'react-native';

import { MenuRow, RowGroup, useSnackbar } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import { useOpenPrivacyPolicy } from '../auth/useOpenPrivacyPolicy';

export function HelpRows() {
  const { appVersion, errorLog } = useServices();
  const shareText = useShareText();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const showSnackbar = useSnackbar();

  async function shareErrorLog() {
    const lines = await errorLog.listLines();
    if (lines.length === 0) return showSnackbar(t('settings:errorLog.empty'));
    const heading = `Baithak ${appVersion} ${Platform.OS} ${Platform.Version}`;
    const isShared = await shareText([heading, ...lines].join('\n'));
    if (!isShared) showSnackbar(t('settings:errorLog.failed'));
  }

  return (
    <RowGroup>
      <MenuRow icon={ShieldCheck} label={t('settings:privacyPolicy')} onPress={openPrivacyPolicy} />
      <MenuRow
        icon={Bug}
        label={t('settings:errorLog.share')}
        description={t('settings:errorLog.description')}
        hasChevron={false}
        onPress={shareErrorLog}
      />
    </RowGroup>
  );
}
