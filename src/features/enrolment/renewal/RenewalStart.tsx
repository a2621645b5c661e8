import { Banner, FormChipGroup } from '../../../components';
import { addDaysToDate, type Membership } from '../../../domain';
import { useToday } from '../../../hooks/useToday';
import { formatDate, t } from '../../../i18n';
import type { EnrolmentFormState } from '../useEnrolmentForm';

interface RenewalStartProps {
  state: EnrolmentFormState;
  /** The membership that the renewal can continue. `null` offers no choice. */
  latestMembership: Membership | null;
}

/** Lets an expired student start today or continue from their end date. */
export function RenewalStart({ state, latestMembership }: RenewalStartProps) {
  const today = useToday();
  const { endDate } = state.membership;
  const continuationDate = latestMembership ? addDaysToDate(latestMembership.endDate, 1) : today;
  return (
    <>
      {continuationDate < today && (
        <FormChipGroup
          control={state.form.control}
          name="membership.startDate"
          label={t('enrolment:renew.start')}
          options={[
            { value: today, label: t('enrolment:renew.startToday') },
            {
              value: continuationDate,
              label: t('enrolment:renew.continueFrom', {
                date: formatDate(continuationDate, today),
              }),
            },
          ]}
        />
      )}
      {endDate < today && (
        <Banner
          tone="warning"
          message={t('enrolment:membership.alreadyEnded', { date: formatDate(endDate, today) })}
        />
      )}
    </>
  );
}
