import { Header, NotFoundState, Screen } from '../../../components';
import { getPaymentGroup } from '../../../domain';
import { useLibrary, useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { buildPaymentReceipt } from './receipt';
import { ReceiptLayout } from './ReceiptLayout';

export function PaymentReceiptScreen({ paymentId }: { paymentId: string }) {
  const { library } = useLibrary();
  const group = useLibraryQuery(getPaymentGroup, paymentId);
  const header = <Header title={t('fees:paymentReceipt.title')} hasBackButton />;
  if (!group) {
    return (
      <Screen header={header}>
        <NotFoundState title={t('fees:paymentNotFound')} />
      </Screen>
    );
  }
  return <ReceiptLayout header={header} receipt={buildPaymentReceipt(library, group)} />;
}
