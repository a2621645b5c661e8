import { useSnackbar } from '../../../components';
import { buildCollection, type PaymentAct, type Student } from '../../../domain';
import { openContactSheet } from '../../../hooks/studentSheets';
import { formatPaymentPhrase, getStudentName, t } from '../../../i18n';
import { openPaymentProof } from '../invoiceNavigation';

/** Confirms an act of paying that issued no invoice, and offers its proof. */
export function useCollectedSnackbar() {
  const showSnackbar = useSnackbar();
  return (student: Student, act: PaymentAct) => {
    const studentId = student.id;
    const payment = formatPaymentPhrase(
      act.amountPaise > 0 ? act : { amountPaise: act.advanceUsedPaise ?? 0, mode: 'advance' },
    );
    showSnackbar({
      message: t('fees:collect.saved', { payment, name: getStudentName(student) }),
      actions: [
        {
          label: t('common:receipt'),
          onPress: () => openPaymentProof(buildCollection(studentId, act)),
        },
        {
          label: t('common:whatsApp'),
          onPress: () =>
            openContactSheet({ studentId, channel: 'whatsapp', purpose: 'paymentReceived' }),
        },
      ],
    });
  };
}
