import { PendingSyncBadge, StudentListRow } from '../../components';
import { isPendingSync, joinDetails, type InvoiceSummary } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, formatReceiptNumber } from '../../i18n';

/** Whose invoice it is, with its number, period, plan and seat. */
export function InvoiceStudentRow({ summary: { invoice, student } }: { summary: InvoiceSummary }) {
  const today = useToday();
  const lines = [
    joinDetails([formatReceiptNumber(invoice), formatPeriod(invoice, today)]),
    joinDetails([invoice.planName, invoice.seatLabel]),
  ];
  return (
    <StudentListRow student={student} subtitle={lines.join('\n')}>
      {isPendingSync(invoice) && <PendingSyncBadge />}
    </StudentListRow>
  );
}
