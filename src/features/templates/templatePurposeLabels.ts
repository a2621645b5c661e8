import type { TemplatePurpose } from '../../domain';

export const TEMPLATE_PURPOSE_LABELS: Record<TemplatePurpose, string> = {
  welcome: 'Welcome',
  feeDue: 'Fee due',
  expiring: 'Expiring soon',
  expired: 'Expired',
  paymentReceived: 'Payment received',
  other: 'Other',
};
