import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  ListRow,
  PendingSyncBadge,
  RowGroup,
  SectionLabel,
  Text,
} from '../../../components';
import {
  calculateInvoiceTotal,
  formatRupees,
  isPendingSync,
  joinDetails,
  type LocalDate,
  type StudentPeriod,
} from '../../../domain';
import { formatPeriod, formatReceiptNumber, t } from '../../../i18n';
import { openReceipt } from '../../fees/invoiceNavigation';
import { InvoiceStatusBadge } from '../../fees/InvoiceStatusBadge';
import { describeBooking, describePaidAmount } from '../periodText';

const INITIAL_ROW_COUNT = 6;

interface StudentHistoryProps {
  history: readonly StudentPeriod[];
  today: LocalDate;
  hasFeeAccess: boolean;
}

export function StudentHistory({ history, today, hasFeeAccess }: StudentHistoryProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? history : history.slice(0, INITIAL_ROW_COUNT);
  return (
    <View>
      <SectionLabel>{t('students:history.title')}</SectionLabel>
      <RowGroup>
        {visibleEntries.map((entry) => (
          <HistoryRow
            key={entry.membership.id}
            entry={entry}
            today={today}
            hasFeeAccess={hasFeeAccess}
          />
        ))}
      </RowGroup>
      {visibleEntries.length < history.length && (
        <Button
          variant="outline"
          label={t('students:history.showAll', { rowCount: history.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

interface HistoryRowProps extends Omit<StudentHistoryProps, 'history'> {
  entry: StudentPeriod;
}

function HistoryRow({ entry, today, hasFeeAccess }: HistoryRowProps) {
  const { membership, invoice, invoiceState } = entry;
  const title = formatPeriod(membership, today);
  // The row of the source shows the invoice that resumed or changed days share with it.
  const sharedNote =
    (membership.resumedFromId && t('students:history.resumed')) ??
    (membership.changedFromId && t('students:history.planChanged'));
  if (!invoice || !invoiceState || !hasFeeAccess || sharedNote) {
    return (
      <ListRow
        title={title}
        subtitle={joinDetails([describeBooking(entry), sharedNote])}
        trailing={membership.cancelledOn && <Badge label={t('students:history.cancelled')} />}
      >
        {isPendingSync(membership) && <PendingSyncBadge />}
      </ListRow>
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        formatReceiptNumber(invoice),
        invoice.seatLabel,
        describePaidAmount(entry),
      ])}
      trailing={
        <>
          <Text variant="amount">{formatRupees(calculateInvoiceTotal(invoice))}</Text>
          <InvoiceStatusBadge status={invoiceState} />
        </>
      }
      onPress={() => openReceipt(invoice.id)}
    >
      {isPendingSync(invoice) && <PendingSyncBadge />}
    </ListRow>
  );
}
