import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';

import {
  Banner,
  ChipGroup,
  Columns,
  DateField,
  FieldMessage,
  FormDateField,
  FormField,
  SectionLabel,
} from '../../components';
import {
  calculateEndDate,
  countPeriodDays,
  formatCount,
  getPlanPricePaise,
  type MembershipDraft,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { formatDate, formatDuration } from '../../i18n';
import { PlanChoice } from './PlanChoice';
import { SeatField } from './SeatField';
import type { EnrolmentForm } from './useEnrolmentForm';

interface MembershipSectionProps {
  form: EnrolmentForm;
  draft: MembershipDraft;
  /** Called when the user chooses a plan or shift that has another price. */
  onPriceChange?: () => void;
}

function DateFields({ form, draft }: MembershipSectionProps) {
  const { control } = form;
  const { startDate, endDate, defaultEndDate, errors } = draft;
  return (
    <FormField
      control={control}
      name="membership.endDate"
      render={({ onChange }) => (
        <>
          <Columns>
            <FormDateField control={control} name="membership.startDate" label="Starts" />
            <DateField
              label="Ends"
              value={endDate}
              minimumDate={startDate}
              onChange={(date) => onChange(date === defaultEndDate ? null : date)}
            />
          </Columns>
          <FieldMessage error={errors.endDate} />
        </>
      )}
    />
  );
}

function describeLength(draft: MembershipDraft): string | undefined {
  if (!draft.plan || draft.errors.endDate) return undefined;
  const isPlanLength = draft.endDate === calculateEndDate(draft.startDate, draft.plan);
  return isPlanLength ? formatDuration(draft.plan) : formatCount(countPeriodDays(draft), 'day');
}

export const MembershipSection = memo(function MembershipSection({
  form,
  draft,
  onPriceChange,
}: MembershipSectionProps) {
  const { view, today } = useLibrary();
  const { control, getValues, setValue } = form;
  const { plan, shifts, errors } = draft;

  function selectPlan(planId: string) {
    if (planId === plan?.id) return;
    const nextPlan = view.getRecord('plans', planId);
    const shiftId = getValues('membership.shiftId');
    setValue('membership.planId', planId, { shouldDirty: true });
    if (nextPlan && getPlanPricePaise(nextPlan, shiftId) === null)
      setValue('membership.shiftId', null);
    if (plan) onPriceChange?.();
  }

  function selectShift(shiftId: string) {
    setValue('membership.shiftId', shiftId, { shouldDirty: true });
    if (plan && draft.shiftId && getPlanPricePaise(plan, shiftId) !== draft.pricePaise)
      onPriceChange?.();
  }

  return (
    <>
      <SectionLabel trailing={describeLength(draft)}>Membership</SectionLabel>
      <FormField
        control={control}
        name="membership.planId"
        render={() => <PlanChoice draft={draft} onChange={selectPlan} />}
      />
      {(shifts.length > 0 || errors.shiftId) && (
        <FormField
          control={control}
          name="membership.shiftId"
          render={() => (
            <ChipGroup
              label="Shift"
              options={shifts.map(({ id, name }) => ({ value: id, label: name, icon: Clock }))}
              value={draft.shiftId}
              error={errors.shiftId}
              onChange={selectShift}
            />
          )}
        />
      )}
      {plan && <SeatField form={form} draft={draft} />}
      {plan && <DateFields form={form} draft={draft} />}
      {plan && draft.endDate !== draft.defaultEndDate && (
        <Banner
          message={`You changed the end date from ${formatDate(draft.defaultEndDate, today)}.`}
          action={{
            label: 'Reset',
            onPress: () => setValue('membership.endDate', null, { shouldDirty: true }),
          }}
        />
      )}
    </>
  );
});
