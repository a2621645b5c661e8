import { LibraryGate } from '../../src/components';
import { RejectedPaymentsScreen } from '../../src/features/rejectedPayments/RejectedPaymentsScreen';
import { t } from '../../src/i18n';

export default function RejectedPaymentsRoute() {
  return (
    <LibraryGate title={t('rejectedPayments:title')} requirement="owner">
      <RejectedPaymentsScreen />
    </LibraryGate>
  );
}
