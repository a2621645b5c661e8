import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  PendingSyncBadge,
  Pressable,
  Text,
  useIsNarrowWindow,
} from '../../../components';
import {
  calculateInvoiceOverpayment,
  getInvoiceState,
  isPendingSync,
  listMatchingPayments,
  type InvoiceSummary,
  type LocalDate,
  type PaymentFilter,
} from '../../../domain';
import { openCollectSheet } from '../../../hooks/studentSheets';
import {
  formatDate,
  formatPaymentAmount,
  formatPaymentMode,
  getStudentName,
  t,
} from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { describeInvoice } from '../describeInvoice';
import { InvoiceAmountsText } from '../InvoiceAmountsText';
import { openInvoiceEditor, openReceipt } from '../invoiceNavigation';
import { InvoiceStatusBadge } from '../InvoiceStatusBadge';
import { PaymentLine } from '../PaymentLine';

interface InvoiceRowProps extends PaymentFilter {
  summary: InvoiceSummary;
  today: LocalDate;
  onOpenMenu: (summary: InvoiceSummary) => void;
  onRefund: (summary: InvoiceSummary) => void;
}

/** Under a mode or period, the row also lists the matching payments. */
export function InvoiceRow({
  summary,
  mode,
  period,
  today,
  onOpenMenu,
  onRefund,
}: InvoiceRowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const { invoice, student, duePaise } = summary;
  const isOverpaid = calculateInvoiceOverpayment(invoice) > 0;
  const isFiltered = mode !== null || period !== null;
  const payments = isFiltered ? listMatchingPayments(summary.payments, { mode, period }) : [];
  const name = getStudentName(student);
  const invoiceText = describeInvoice(invoice, today);
  const hasMainAction = duePaise > 0 || isOverpaid;
  const mainLabel = t(isOverpaid ? 'fees:refund' : 'common:collect');

  function getActionLabel(label: string) {
    return `${label}, ${name}, ${invoiceText}`;
  }

  function runMainAction() {
    if (isOverpaid) onRefund(summary);
    else openCollectSheet({ studentId: student.id, invoiceId: invoice.id });
  }

  return (
    <View testID="invoice-card" style={styles.row}>
      <Pressable
        onPress={() => onOpenMenu(summary)}
        style={[styles.texts, isNarrow && hasMainAction && styles.fullWidth]}
      >
        <View style={styles.title}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <InvoiceStatusBadge status={getInvoiceState(invoice, summary.payments)} />
        </View>
        <Text variant="secondary">{invoiceText}</Text>
        <InvoiceAmountsText amounts={invoice} />
        {isPendingSync(invoice) && <PendingSyncBadge />}
      </Pressable>
      {hasMainAction && (
        <Button
          compact
          label={mainLabel}
          aria-label={getActionLabel(mainLabel)}
          onPress={runMainAction}
          style={[styles.mainAction, isNarrow && styles.wideAction]}
        />
      )}
      <IconButton
        variant="tinted"
        icon={ReceiptIndianRupee}
        label={getActionLabel(t('common:receipt'))}
        onPress={() => openReceipt(invoice.id)}
      />
      <IconButton
        variant="tinted"
        icon={Pencil}
        label={getActionLabel(t('common:edit'))}
        onPress={() => openInvoiceEditor(invoice.id)}
      />
      {payments.length > 0 && (
        <View style={styles.fullWidth}>
          {payments.map((payment) => (
            <PaymentLine
              key={payment.id}
              isCompact
              label={`${formatDate(payment.paidOn, today)} · ${formatPaymentMode(payment)}`}
              amountText={formatPaymentAmount(payment)}
              isVoided={payment.voidReason !== null}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  texts: { flexGrow: 1, flexBasis: 0, gap: 1 },
  fullWidth: { flexBasis: '100%' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  mainAction: { marginHorizontal: spacing.xs },
  wideAction: { flexGrow: 1, marginLeft: 0 },
}));
