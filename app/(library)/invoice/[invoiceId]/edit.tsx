import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { EditInvoiceScreen } from '../../../../src/features/fees/invoice/EditInvoiceScreen';
import { t } from '../../../../src/i18n';

export default function EditInvoiceRoute() {
  const { invoiceId, correct } = useLocalSearchParams<{ invoiceId: string; correct?: string }>();
  return (
    <LibraryGate title={t('fees:edit.title')} requirement="fees" skeletonShape="panel">
      <EditInvoiceScreen invoiceId={invoiceId} correctedMutationId={correct} />
    </LibraryGate>
  );
}
