import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  DetailRow,
  Divider,
  ListRow,
  Panel,
  PendingSyncBadge,
  RowGroup,
} from '../../components';
import {
  formatRupees,
  joinDetails,
  type CashlessAmount,
  type StaffCashSummary,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import {
  formatPaymentAmount,
  formatPaymentMode,
  formatReceiptNumber,
  getPaymentModeLabel,
  getStaffName,
  t,
} from '../../i18n';
import { spacing } from '../../theme';

function getCashlessLabel({ mode, isHeld }: CashlessAmount): string {
  const modeLabel = getPaymentModeLabel(mode);
  return isHeld ? t('cashSummary:cashlessHeld', { mode: modeLabel }) : modeLabel;
}

export function StaffCashPanel({ summary }: { summary: StaffCashSummary }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { userId, collections, cashRefundPaise, cashExpensePaise, cashBalancePaise } = summary;
  const staffName = getStaffName(useLibrary().library, userId);
  const entryCount = summary.paymentRows.length + summary.cashExpenses.length;
  const toggleLabel = t(isExpanded ? 'cashSummary:hideEntries' : 'cashSummary:showEntries', {
    count: entryCount,
  });

  return (
    <Panel testID="staff-cash" style={styles.panel}>
      <ListRow
        title={staffName}
        titleVariant="rowTitle"
        subtitle={t('cashSummary:staffFees', { amount: formatRupees(collections.totalPaise) })}
        leading={<Avatar id={userId} name={staffName} />}
      >
        {summary.isPendingSync && <PendingSyncBadge />}
      </ListRow>
      <DetailRow
        label={t('cashSummary:cashCollected')}
        value={formatRupees(summary.cashReceivedPaise)}
      />
      {summary.cashHeldPaise !== 0 && (
        <DetailRow label={t('cashSummary:cashHeld')} value={formatRupees(summary.cashHeldPaise)} />
      )}
      {cashRefundPaise > 0 && (
        <DetailRow label={t('cashSummary:cashRefunds')} value={formatRupees(-cashRefundPaise)} />
      )}
      {cashExpensePaise > 0 && (
        <DetailRow label={t('cashSummary:cashExpenses')} value={formatRupees(-cashExpensePaise)} />
      )}
      <DetailRow
        isTotal
        label={cashBalancePaise < 0 ? t('cashSummary:cashPaidOut') : t('cashSummary:cashToExpect')}
        tone={cashBalancePaise < 0 ? 'error' : 'success'}
        value={formatRupees(Math.abs(cashBalancePaise))}
      />
      {summary.cashlessAmounts.length > 0 && <Divider dashed />}
      {summary.cashlessAmounts.map((amount) => (
        <DetailRow
          key={getCashlessLabel(amount)}
          label={getCashlessLabel(amount)}
          value={formatRupees(amount.amountPaise)}
        />
      ))}
      <Divider />
      {isExpanded && <EntryList summary={summary} />}
      <Button
        variant="text"
        compact
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={toggleLabel}
        aria-label={`${toggleLabel}, ${staffName}`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Panel>
  );
}

function EntryList({ summary }: { summary: StaffCashSummary }) {
  return (
    <RowGroup>
      {summary.paymentRows.map((row) => (
        <ListRow
          key={row.payment.id}
          title={row.studentName}
          subtitle={joinDetails([
            formatPaymentMode(row.payment),
            row.payment.invoiceId !== null && formatReceiptNumber(row),
          ])}
          trailing={formatPaymentAmount(row.payment)}
        />
      ))}
      {summary.cashExpenses.map(({ id, category, note, amountPaise }) => (
        <ListRow
          key={id}
          title={t(`common:expenseCategory.${category}`)}
          subtitle={joinDetails([t('cashSummary:cashExpense'), note])}
          trailing={formatRupees(-amountPaise)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingTop: spacing.xs, paddingBottom: spacing.xs },
});
