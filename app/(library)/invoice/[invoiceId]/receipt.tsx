import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { ReceiptScreen } from '../../../../src/features/fees/receipts/ReceiptScreen';
import { t } from '../../../../src/i18n';

export default function ReceiptRoute() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return (
    <LibraryGate
      title={t('common:receipt')}
      requirement="fees"
      dataScope={{ invoiceId }}
      skeletonShape="panel"
    >
      <ReceiptScreen invoiceId={invoiceId} />
    </LibraryGate>
  );
}
