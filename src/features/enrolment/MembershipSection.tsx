import Clock from 'lucide-react-native/icons/clock';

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
  countPeriodDays,
  getPlanPricePaise,
  multiplyDuration,
  type MembershipDraft,
} from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatDuration, t } from '../../i18n';
import { useChoiceErrorText } from './draftErrors';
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

function describeLength(draft: MembershipDraft): string | undefined {
  if (!draft.plan || draft.errors.endDate) return undefined;
  if (draft.quote?.periodCount && draft.quote.endDate === draft.endDate)
    return formatDuration(multiplyDuration(draft.plan, draft.quote.periodCount));
  return formatDuration({ unitCount: countPeriodDays(draft), durationUnit: 'day' });
}

export function MembershipSection({ form, draft, onPriceChange }: MembershipSectionProps) {
  const today = useToday();
  const { control, getValues, setValue } = form;
  const { plan, shifts, errors } = draft;
  const shiftErrorText = useChoiceErrorText(errors.shiftIds);

  function selectPlan(planId: string) {
    if (planId === plan?.id) return;
    const nextPlan = draft.plans.find(({ id }) => id === planId);
    const shiftIds = getValues('membership.shiftIds');
    setValue('membership.planId', planId, { shouldDirty: true });
    if (!nextPlan || getPlanPricePaise(nextPlan, shiftIds) === null)
      setValue('membership.shiftIds', []);
    if (plan) onPriceChange?.();
  }

  function selectShift(id: string) {
    setValue('membership.shiftIds', [id], { shouldDirty: true });
    if (
      plan &&
      draft.shiftIds.length > 0 &&
      getPlanPricePaise(plan, [id]) !== draft.quote?.planPricePaise
    )
      onPriceChange?.();
  }

  return (
    <>
      <SectionLabel trailing={describeLength(draft)}>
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
          render={() => (
            <ChipGroup
              label={t('enrolment:membership.shift')}
              options={shifts.map(({ id, name }) => ({ value: id, label: name, icon: Clock }))}
              value={draft.shiftIds[0] ?? null}
              error={shiftErrorText}
              onChange={selectShift}
            />
          )}
        />
      )}
      {plan && !draft.isUnreserved && <SeatField form={form} draft={draft} />}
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
