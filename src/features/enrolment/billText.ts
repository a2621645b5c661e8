import {
  formatRupees,
  isLastFeeDifferent,
  resolveTender,
  sumCharges,
  type BillingDraft,
  type LocalDate,
} from '../../domain';
import { formatPaymentPhrase, formatPeriod, t } from '../../i18n';
import type { EnrolmentFormState } from './useEnrolmentForm';

/** ₹800 fee + ₹100 registration − ₹200 advance */
export function describeCharges(billing: BillingDraft): string {
  const addedParts = [
    ['registration', billing.registrationFeePaise],
    ['locker', sumCharges(billing.charges)],
    ['earlierDue', billing.earlierDuePaise],
    ['deposit', billing.bill.depositPaise],
    ['advance', billing.advanceUsedPaise],
  ] as const;
  return [
    t('enrolment:payment.feeOnly', { fee: formatRupees(billing.feePaise) }),
    ...addedParts
      .filter(([, amountPaise]) => amountPaise > 0)
      .map(([part, amountPaise]) =>
        t(`enrolment:payment.part.${part}`, { amount: formatRupees(amountPaise) }),
      ),
  ].join(' ');
}

/** Says that the price is an agreed one, or else that the last fee was different. */
export function describePrice(
  { membership: { quote }, lastFee }: Pick<EnrolmentFormState, 'membership' | 'lastFee'>,
  today: LocalDate,
): string | null {
  if (!quote || quote.planPricePaise === null) return null;
  if (quote.agreedPricePaise !== null)
    return t('enrolment:price.agreed', { amount: formatRupees(quote.planPricePaise) });
  if (!lastFee || !isLastFeeDifferent(lastFee, quote)) return null;
  return t('enrolment:price.last', {
    amount: formatRupees(lastFee.feePaise),
    period: formatPeriod(lastFee, today),
  });
}

/** "₹800 in cash", or the bare amount while the cash part of a split is missing. */
export function describeTender({ tender: choice }: BillingDraft, amountPaise: number): string {
  const tender = resolveTender(choice, amountPaise);
  return tender ? formatPaymentPhrase({ amountPaise, ...tender }) : formatRupees(amountPaise);
}
