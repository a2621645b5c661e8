import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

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
  formatDate,
  formatDuration,
  getPlanPricePaise,
  type MembershipDraft,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import type { EnrolmentValues } from './formSchemas';
import { PlanChoice } from './PlanChoice';
import { SeatField } from './SeatField';

interface MembershipSectionProps {
  draft: MembershipDraft;
  /** Called when the user chooses a plan or shift that has another price. */
  onPriceChange?: () => void;
  /** Shown under the dates. */
  children?: ReactNode;
}

function DateFields({ draft }: { draft: MembershipDraft }) {
  const { control } = useFormContext<EnrolmentValues>();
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

export function MembershipSection({ draft, onPriceChange, children }: MembershipSectionProps) {
  const { view, today } = useLibrary();
  const { control, getValues, setValue } = useFormContext<EnrolmentValues>();
  const { plan, shifts, errors } = draft;

  function selectPlan(planId: string) {
    if (planId === plan?.id) return;
    const nextPlan = view.tables.plans.getRecord(planId);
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
      {plan && <SeatField draft={draft} />}
      {plan && <DateFields draft={draft} />}
      {plan && draft.endDate !== draft.defaultEndDate && (
        <Banner
          message={`You changed the end date from ${formatDate(draft.defaultEndDate, today)}.`}
          action={{
            label: 'Reset',
            onPress: () => setValue('membership.endDate', null, { shouldDirty: true }),
          }}
        />
      )}
      {plan && children}
    </>
  );
}
