import type { ReactNode } from 'react';

import {
  Banner,
  Columns,
  DateField,
  FieldMessage,
  FormDateField,
  FormField,
  SectionLabel,
  Text,
} from '../../components';
import { getPlanPricePaise, type MembershipDraft } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate, t } from '../../i18n';
import { useChoiceErrorText } from './draftErrors';
import { LengthMenu } from './fields/LengthChoice';
import { PlanChoice } from './fields/PlanChoice';
import { SeatField } from './fields/SeatField';
import { ShiftChoice } from './fields/ShiftChoice';
import type { EnrolmentForm } from './useEnrolmentForm';

interface MembershipSectionProps {
  form: EnrolmentForm;
  draft: MembershipDraft;
  /** Shown under the seat field. */
  seatFooter?: ReactNode;
  /** Called when the user chooses a plan, shift or length that has another price. */
  onPriceChange?: () => void;
}

function DateFields({ form, draft }: MembershipSectionProps) {
  const { control } = form;
  const { startDate, endDate, defaultEndDate, errors } = draft;
  const errorText = useChoiceErrorText(errors.endDate);
  return (
    <FormField
      control={control}
      name="membership.endDate"
      render={({ onChange }) => (
        <>
          <Columns>
            <FormDateField
              control={control}
              name="membership.startDate"
              label={t('enrolment:membership.starts')}
            />
            <DateField
              label={t('enrolment:membership.ends')}
              value={endDate}
              minimumDate={startDate}
              onChange={(date) => onChange(date === defaultEndDate ? null : date)}
            />
          </Columns>
          <FieldMessage error={errorText} />
        </>
      )}
    />
  );
}

export function MembershipSection({
  form,
  draft,
  seatFooter,
  onPriceChange,
}: MembershipSectionProps) {
  const today = useToday();
  const { control, getValues, setValue } = form;
  const { plan, shifts, errors } = draft;

  function selectPlan(planId: string) {
    if (planId === plan?.id) return;
    const nextPlan = draft.plans.find(({ id }) => id === planId);
    const shiftIds = getValues('membership.shiftIds');
    setValue('membership.planId', planId, { shouldDirty: true });
    if (!nextPlan || getPlanPricePaise(nextPlan, shiftIds) === null)
      setValue('membership.shiftIds', []);
    if (plan) onPriceChange?.();
  }

  function selectShifts(shiftIds: string[]) {
    setValue('membership.shiftIds', shiftIds, { shouldDirty: true });
    const isPriceChanged =
      plan && getPlanPricePaise(plan, shiftIds) !== draft.quote?.planPricePaise;
    if (isPriceChanged && draft.shiftIds.length > 0) onPriceChange?.();
  }

  function selectPeriodCount(periodCount: number) {
    setValue('membership.periodCount', periodCount, { shouldDirty: true });
    setValue('membership.endDate', null);
    if (periodCount !== draft.quote?.periodCount) onPriceChange?.();
  }

  return (
    <>
      <SectionLabel
        trailing={plan && <LengthMenu plan={plan} draft={draft} onChange={selectPeriodCount} />}
      >
        {t('enrolment:membership.title')}
      </SectionLabel>
      <FormField
        control={control}
        name="membership.planId"
        render={() => <PlanChoice draft={draft} onChange={selectPlan} />}
      />
      {(shifts.length > 0 || errors.shiftIds) && (
        <FormField
          control={control}
          name="membership.shiftIds"
          render={() => <ShiftChoice draft={draft} onChange={selectShifts} />}
        />
      )}
      {plan && !draft.isUnreserved && <SeatField form={form} draft={draft} />}
      {draft.isUnreserved && (
        <Text variant="secondary">{t('enrolment:membership.unreserved')}</Text>
      )}
      {plan && seatFooter}
      {plan && <DateFields form={form} draft={draft} />}
      {plan && draft.endDate !== draft.defaultEndDate && (
        <Banner
          message={t('enrolment:membership.endChanged', {
            date: formatDate(draft.defaultEndDate, today),
          })}
          action={{
            label: t('enrolment:membership.resetEnd'),
            onPress: () => setValue('membership.endDate', null, { shouldDirty: true }),
          }}
        />
      )}
    </>
  );
}
