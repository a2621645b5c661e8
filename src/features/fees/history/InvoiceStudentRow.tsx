import { PendingSyncBadge, StudentListRow } from '../../../components';
import { isPendingSync, joinDetails, type InvoiceSummary } from '../../../domain';
import { useToday } from '../../../hooks/useToday';
import { describeInvoice } from '../describeInvoice';

/** Whose invoice it is, with its number, period, plan and seat. */
export function InvoiceStudentRow({ summary: { invoice, student } }: { summary: InvoiceSummary }) {
  const today = useToday();
  const lines = [
    describeInvoice(invoice, today),
    joinDetails([invoice.planName, invoice.seatLabel]),
  ];
  return (
    <StudentListRow student={student} subtitle={lines.join('\n').trim()}>
      {isPendingSync(invoice) && <PendingSyncBadge />}
    </StudentListRow>
  );
}
