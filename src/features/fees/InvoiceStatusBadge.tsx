import { Badge, type StatusTone } from '../../components';
import type { InvoiceState } from '../../domain';
import { getInvoiceStateLabel } from '../../i18n';

const STATE_TONES: Record<InvoiceState, StatusTone> = {
  due: 'error',
  partial: 'warning',
  paid: 'success',
  waived: 'neutral',
  refunded: 'neutral',
  cancelled: 'neutral',
  noCharge: 'neutral',
};

/** `status` is the result of `getInvoiceState`. */
export function InvoiceStatusBadge({ status }: { status: InvoiceState }) {
  return <Badge label={getInvoiceStateLabel(status)} tone={STATE_TONES[status]} />;
}
