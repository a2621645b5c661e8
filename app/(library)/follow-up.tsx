import { LibraryGate } from '../../src/components';
import { FollowUpScreen } from '../../src/features/followUp/FollowUpScreen';
import { t } from '../../src/i18n';

export default function FollowUpRoute() {
  return (
    <LibraryGate title={t('followUp:title')} dataScope="desk" requirement={['students', 'fees']}>
      <FollowUpScreen />
    </LibraryGate>
  );
}
