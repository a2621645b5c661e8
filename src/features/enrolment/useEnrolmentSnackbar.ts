import { useSnackbar, type SnackbarAction } from '../../components';
import type { Enrolment } from '../../domain';
import { openContactSheet } from '../../hooks/studentSheets';
import { formatPaymentPhrase } from '../../i18n';
import { openReceipt } from '../fees/invoiceNavigation';

/** Confirms an admission, renewal or rejoin, names its payment, and offers the next steps. */
export function useEnrolmentSnackbar() {
  const showSnackbar = useSnackbar();

  return function showEnrolmentSnackbar(
    summary: string,
    studentId: string,
    { invoice, payment }: Enrolment,
    { isNewStudent = false } = {},
  ): void {
    const actions: SnackbarAction[] = [];
    if (payment) actions.push({ label: 'Receipt', onPress: () => openReceipt(invoice.id) });
    const paymentPurpose = payment ? 'paymentReceived' : undefined;
    const purpose = isNewStudent ? 'welcome' : paymentPurpose;
    actions.push({
      label: 'WhatsApp',
      onPress: () => openContactSheet({ studentId, channel: 'whatsapp', purpose }),
    });
    const paymentText = payment ? ` · ${formatPaymentPhrase(payment)}` : '';
    showSnackbar({ message: `${summary}${paymentText}`, actions });
  };
}
