import { formatRupees, type MembershipFields, type Payment, type PaymentAct } from '../../domain';
import { formatDate, formatPaymentPhrase, getShiftNames, listHeldPhrases, t } from '../../i18n';
import type { Correction, CorrectionContext, Detail, EntryContext } from './presenterTypes';

export function describeAmount(amountPaise: number | undefined): Detail {
  return (
    amountPaise !== undefined && t('syncStatus:entry.amount', { amount: formatRupees(amountPaise) })
  );
}

export function describePayment(
  payment: Omit<PaymentAct, 'id' | 'mode'> & Pick<Payment, 'mode'>,
  { today }: EntryContext,
): Detail[] {
  const date = formatDate(payment.paidOn, today);
  return [
    payment.amountPaise &&
      t('syncStatus:entry.payment', { payment: formatPaymentPhrase(payment), date }),
    ...listHeldPhrases(payment),
    payment.note,
  ];
}

export function describeSeat(
  { seatId, shiftIds }: Partial<MembershipFields>,
  { view }: EntryContext,
): Detail[] {
  return [
    view?.getRecord('seats', seatId)?.label,
    view && shiftIds !== undefined && getShiftNames(view, shiftIds),
  ];
}

export function describeRenaming(
  storedName: string | undefined,
  newName: string | undefined,
): Detail[] {
  return [storedName, newName && t('syncStatus:entry.rename', { name: newName })];
}

/** Opens the form at `path`, filled with the entry. `null` when the entry's student is gone. */
export function createFormCorrection(
  path: string,
  { entry, rejection, view }: CorrectionContext,
): Correction | null {
  if ('studentId' in entry.input) {
    const student = view.getRecord('students', entry.input.studentId);
    if (!student || student.isErased) return null;
  }
  const isSeatTaken = rejection.code === 'seatConflict' || rejection.code === 'seatInactive';
  return {
    label: t(isSeatTaken ? 'syncStatus:correction.pickSeat' : 'syncStatus:correction.correct'),
    href: `${path}${path.includes('?') ? '&' : '?'}correct=${entry.mutationId}`,
  };
}

/** Opens the entry's form in `CorrectionSheets`. */
export function createSheetCorrection(): Correction {
  return { label: t('syncStatus:correction.correct'), isSheet: true };
}
