import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { ReceiptScreen } from '../../../../src/features/fees/ReceiptScreen';

export default function ReceiptRoute() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return (
    <LibraryGate title="Receipt" requirement="fees" skeletonShape="panel">
      <ReceiptScreen invoiceId={invoiceId} />
    </LibraryGate>
  );
}
