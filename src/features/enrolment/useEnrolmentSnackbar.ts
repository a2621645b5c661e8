import { useSnackbar, type SnackbarAction } from '../../components';
import { joinDetails, type Enrolment, type PaymentAct } from '../../domain';
import { openContactSheet } from '../../hooks/studentSheets';
import { formatPaymentPhrase, t } from '../../i18n';
import { openPaymentReceipt, openReceipt } from '../fees/invoiceNavigation';

/** The one document that shows all of `payment`. */
function openProof(invoiceId: string, payment: PaymentAct): void {
  if (payment.dues || payment.depositPaise || payment.advancePaise) openPaymentReceipt(payment.id);
  else openReceipt(invoiceId);
}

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
    if (payment)
      actions.push({ label: t('common:receipt'), onPress: () => openProof(invoice.id, payment) });
    const paymentPurpose = payment ? 'paymentReceived' : undefined;
    const purpose = isNewStudent ? 'welcome' : paymentPurpose;
    actions.push({
      label: t('common:whatsApp'),
      onPress: () => openContactSheet({ studentId, channel: 'whatsapp', purpose }),
    });
    showSnackbar({
      message: joinDetails([summary, payment && formatPaymentPhrase(payment)]),
      actions,
    });
  };
}
