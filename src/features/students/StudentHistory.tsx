import { useState } from 'react';
import { View } from 'react-native';

import { Button, ListRow, PendingSyncBadge, RowGroup, SectionLabel, Text } from '../../components';
import {
  calculateInvoiceTotal,
  formatRupees,
  getInvoiceStatus,
  isPendingSync,
  joinDetails,
  type Invoice,
  type LocalDate,
  type PaymentMode,
  type StudentHistoryEntry,
} from '../../domain';
import { formatPaymentPhrase, formatPeriod, formatReceiptNumber } from '../../i18n';
import { openReceipt } from '../fees/invoiceNavigation';
import { InvoiceStatusBadge } from '../fees/InvoiceStatusBadge';

const INITIAL_ROW_COUNT = 6;

interface StudentHistoryProps {
  history: readonly StudentHistoryEntry[];
  today: LocalDate;
  hasFeeAccess: boolean;
}

export function StudentHistory({ history, today, hasFeeAccess }: StudentHistoryProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? history : history.slice(0, INITIAL_ROW_COUNT);
  return (
    <View>
      <SectionLabel>History</SectionLabel>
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
          label={`Show all ${history.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function describePaidAmount({ paidPaise }: Invoice, [mode, ...otherModes]: PaymentMode[]): string {
  if (!mode || paidPaise <= 0) return '';
  if (otherModes.length > 0) return `${formatRupees(paidPaise)} paid`;
  return formatPaymentPhrase({ amountPaise: paidPaise, mode });
}

interface HistoryRowProps extends Omit<StudentHistoryProps, 'history'> {
  entry: StudentHistoryEntry;
}

function HistoryRow({ entry, today, hasFeeAccess }: HistoryRowProps) {
  const { membership, invoice, seatLabel, planName, paidModes } = entry;
  const title = formatPeriod(membership, today);
  if (!invoice || !hasFeeAccess) {
    return (
      <ListRow title={title} subtitle={joinDetails([seatLabel, planName])}>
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
        describePaidAmount(invoice, paidModes),
      ])}
      trailing={
        <>
          <Text variant="bodyStrong">{formatRupees(calculateInvoiceTotal(invoice))}</Text>
          <InvoiceStatusBadge status={getInvoiceStatus(invoice)} />
        </>
      }
      onPress={() => openReceipt(invoice.id)}
    >
      {isPendingSync(invoice) && <PendingSyncBadge />}
    </ListRow>
  );
}
