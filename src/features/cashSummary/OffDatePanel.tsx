import { StyleSheet } from 'react-native';

import { Badge, ListRow, Panel, RowGroup, Text } from '../../components';
import {
  formatRupees,
  joinDetails,
  type Attribution,
  type LocalDate,
  type OffDateEntries,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import {
  formatDate,
  formatPaymentAmount,
  formatPaymentMode,
  formatVoidReason,
  getPaymentModeLabel,
  getStaffName,
  getStudentName,
  t,
} from '../../i18n';
import { spacing } from '../../theme';

export function OffDatePanel({ entries }: { entries: OffDateEntries }) {
  const { library, today } = useLibrary();

  function describeDate(date: LocalDate) {
    return t('cashSummary:offDate.dated', { date: formatDate(date, today) });
  }

  function describeRemoval(date: LocalDate, removed?: Attribution) {
    if (!removed || removed.date === date) return '';
    return t('cashSummary:offDate.removedOn', { date: formatDate(removed.date, today) });
  }

  return (
    <Panel testID="off-date-entries" label={t('cashSummary:offDate.title')} style={styles.panel}>
      <Text variant="secondary">{t('cashSummary:offDate.explanation')}</Text>
      <RowGroup>
        {entries.payments.map(({ action, userId, payment, student }) => (
          <ListRow
            key={payment.id}
            title={getStudentName(student)}
            subtitle={joinDetails([
              formatPaymentMode(payment),
              describeDate(payment.paidOn),
              describeRemoval(payment.paidOn, payment.voided),
              formatVoidReason(payment.voidReason ?? ''),
            ])}
            trailing={formatPaymentAmount(payment)}
          >
            <Badge
              tone={action === 'voided' ? 'error' : 'warning'}
              label={t(`cashSummary:offDate.${action}`, { name: getStaffName(library, userId) })}
            />
          </ListRow>
        ))}
        {entries.expenses.map(({ action, userId, expense }) => (
          <ListRow
            key={expense.id}
            title={t(`common:expenseCategory.${expense.category}`)}
            subtitle={joinDetails([
              getPaymentModeLabel(expense.mode),
              describeDate(expense.date),
              describeRemoval(expense.date, expense.deleted),
            ])}
            trailing={formatRupees(-expense.amountPaise)}
          >
            <Badge
              tone={action === 'deleted' ? 'error' : 'warning'}
              label={t(`cashSummary:offDate.${action}`, { name: getStaffName(library, userId) })}
            />
          </ListRow>
        ))}
      </RowGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.xs, paddingBottom: spacing.xs } });
