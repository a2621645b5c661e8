import { useConfirm, useSnackbar } from '../../components';
import { formatRupees, getCollectTarget, getEarlierDate, type Mutation } from '../../domain';
import {
  buildPaymentRecording,
  calculateRecordablePaise,
  calculateUnrecordedPaise,
  type PayoutRecording,
  type RejectedPayment,
  type RejectedPaymentOutcome,
} from '../../domain/rejectedPayments';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { formatDate, getStaffName, getStudentName, listHeldPhrases, t } from '../../i18n';

/** What the owner can do with rejected money. A failure is shown in a snackbar. */
export function useRejectedPaymentActions() {
  const { view, library, today } = useLibrary();
  const { generateId } = useServices();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function saveChange(mutation: Mutation, successMessage?: string) {
    const result = await saveMutation(mutation);
    const message = result.isAccepted ? successMessage : result.message;
    if (message) showSnackbar(message);
  }

  async function recordPayment(
    rejectedPayment: RejectedPayment,
    studentId: string,
    { isExcessKept } = { isExcessKept: false },
  ) {
    const target = getCollectTarget(view, { studentId });
    if (!target) return;
    const amountPaise = isExcessKept
      ? calculateUnrecordedPaise(rejectedPayment)
      : calculateRecordablePaise(rejectedPayment, target);
    const recording = buildPaymentRecording(rejectedPayment, target, generateId, amountPaise);
    const amount = formatRupees(amountPaise);
    const name = getStudentName(target.student);
    const isConfirmed = await requestConfirmation({
      title: t('rejectedPayments:record.title', { amount, name }),
      message: [
        t('rejectedPayments:record.message', {
          staffName: getStaffName(library, rejectedPayment.recordedBy),
          date: formatDate(getEarlierDate(rejectedPayment.paidOn, today), today),
        }),
        ...listHeldPhrases(recording.input),
      ].join('\n'),
      confirmLabel: t('rejectedPayments:record', { amount }),
    });
    if (!isConfirmed) return;
    await saveChange(recording, t('rejectedPayments:record.done', { amount, name }));
  }

  async function recordPayout(rejectedPayment: RejectedPayment, recording: PayoutRecording) {
    const kind = recording.type === 'recordRejectedExpense' ? 'expense' : 'refund';
    const amount = formatRupees(recording.input.unrecordedPaise);
    const isConfirmed = await requestConfirmation({
      title: t(`rejectedPayments:payout.title.${kind}`, { amount }),
      message: t(`rejectedPayments:payout.message.${kind}`, {
        staffName: getStaffName(library, rejectedPayment.recordedBy),
        date: formatDate(getEarlierDate(rejectedPayment.paidOn, today), today),
      }),
      confirmLabel: t('rejectedPayments:record', { amount }),
    });
    if (!isConfirmed) return;
    await saveChange(recording, t(`rejectedPayments:payout.done.${kind}`, { amount }));
  }

  function saveOutcome(
    type: 'resolveRejectedPayment' | 'reopenRejectedPayment',
    rejectedPayment: RejectedPayment,
    outcome: RejectedPaymentOutcome,
  ) {
    const unrecordedPaise = calculateUnrecordedPaise(rejectedPayment);
    return saveChange({
      type,
      input: { rejectedPaymentId: rejectedPayment.id, unrecordedPaise, outcome },
    });
  }

  return { recordPayment, recordPayout, saveOutcome };
}
