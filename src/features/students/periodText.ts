import { formatRupees, joinDetails, type StudentPeriod } from '../../domain';
import { formatPaymentPhrase, t } from '../../i18n';

/** S1 · Morning · Monthly */
export function describeBooking({ seatLabel, shiftName, planName }: StudentPeriod): string {
  return joinDetails([seatLabel, shiftName, planName]);
}

/** ₹500 in cash, or ₹800 paid for several modes. `null` when nothing was paid. */
export function describePaidAmount({ invoice, paidModes }: StudentPeriod): string | null {
  const [mode, ...otherModes] = paidModes;
  if (!invoice || !mode || invoice.paidPaise <= 0) return null;
  return otherModes.length > 0
    ? t('students:history.paid', { amount: formatRupees(invoice.paidPaise) })
    : formatPaymentPhrase({ amountPaise: invoice.paidPaise, mode });
}
