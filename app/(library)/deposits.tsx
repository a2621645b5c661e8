import { LibraryGate } from '../../src/components';
import { DepositsScreen } from '../../src/features/heldMoney/DepositsScreen';
import { t } from '../../src/i18n';

export default function DepositsRoute() {
  return (
    <LibraryGate
      title={t('heldMoney:list.title')}
      dataScope="desk"
      requirement={['fees', 'finance_view']}
    >
      <DepositsScreen />
    </LibraryGate>
  );
}
