import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { EditInvoiceScreen } from '../../../../src/features/fees/EditInvoiceScreen';

export default function EditInvoiceRoute() {
  const { invoiceId, correct } = useLocalSearchParams<{ invoiceId: string; correct?: string }>();
  return (
    <LibraryGate title="Edit invoice" requirement="fees" skeletonShape="panel">
      <EditInvoiceScreen invoiceId={invoiceId} correctedMutationId={correct} />
    </LibraryGate>
  );
}
