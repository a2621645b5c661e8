import Pencil from 'lucide-react-native/icons/pencil';

import { Banner, Header, IconButton, RecordNotFoundScreen } from '../../../components';
import { formatRupees, getPaymentGroupId, getReceipt, isVoided } from '../../../domain';
import { useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { openInvoiceEditor, openPaymentReceipt } from '../invoiceNavigation';
import { buildInvoiceReceipt } from './receipt';
import { ReceiptLayout } from './ReceiptLayout';

export function ReceiptScreen({ invoiceId }: { invoiceId: string }) {
  const invoiceReceipt = useLibraryQuery(getReceipt, invoiceId);
  if (!invoiceReceipt)
    return <RecordNotFoundScreen title={t('common:receipt')} recordName="Invoice" />;

  const sharedEntries = invoiceReceipt.entries.filter(
    (entry) => !isVoided(entry.payment) && entry.groupAmountPaise > entry.invoicePartPaise,
  );
  // Cash + UPI has two entries for one act of paying.
  const entriesByGroupId = new Map(
    sharedEntries.map((entry) => [getPaymentGroupId(entry.payment), entry]),
  );
  return (
    <ReceiptLayout
      receipt={buildInvoiceReceipt(invoiceReceipt)}
      header={
        <Header
          title={t('common:receipt')}
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={Pencil}
              label={t('fees:edit.title')}
              onPress={() => openInvoiceEditor(invoiceId)}
            />
          }
        />
      }
    >
      {[...entriesByGroupId.values()].map(({ payment, groupAmountPaise, invoicePartPaise }) => (
        <Banner
          key={payment.id}
          message={t('fees:receipt.sharedPayment', {
            part: formatRupees(invoicePartPaise),
            amount: formatRupees(groupAmountPaise),
          })}
          action={{
            label: t('fees:receipt.openPayment'),
            onPress: () => openPaymentReceipt(payment.id),
          }}
        />
      ))}
    </ReceiptLayout>
  );
}
