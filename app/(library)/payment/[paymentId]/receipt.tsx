import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { PaymentReceiptScreen } from '../../../../src/features/fees/receipts/PaymentReceiptScreen';
import { t } from '../../../../src/i18n';

export default function PaymentReceiptRoute() {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  return (
    <LibraryGate title={t('fees:paymentReceipt.title')} requirement="fees" skeletonShape="panel">
      <PaymentReceiptScreen paymentId={paymentId} />
    </LibraryGate>
  );
}
