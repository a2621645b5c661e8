import { Badge, type StatusTone } from '../../components';
import { INVOICE_STATUS_LABELS, type InvoiceStatus } from '../../domain';

const STATUS_TONES: Record<InvoiceStatus, StatusTone> = {
  due: 'error',
  partial: 'warning',
  paid: 'success',
};

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }) {
  return <Badge label={INVOICE_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
