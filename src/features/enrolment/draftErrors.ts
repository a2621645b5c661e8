import { formatRupees, LIMITS, type BillingDraft, type ChoiceError } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { describeRejection, t } from '../../i18n';

/** An error of a `MembershipDraft` in the user's words. */
export function useChoiceErrorText(error: ChoiceError | undefined): string | undefined {
  const { view, today } = useLibrary();
  if (typeof error === 'string') return t(`enrolment:error.${error}`);
  return error && describeRejection(error, view, today);
}

export function describeAmountError(
  billing: BillingDraft,
  fieldName: keyof BillingDraft['errors'],
): string | undefined {
  const error = billing.errors[fieldName];
  const limitPaise = error === 'paidAboveTotal' ? billing.toCollectPaise : LIMITS.amountPaise;
  return error && t(`enrolment:error.${error}`, { amount: formatRupees(limitPaise) });
}
