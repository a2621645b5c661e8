import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  CorrectionBanner,
  FormAmountField,
  FormChipGroup,
  FormField,
  FormTextField,
  SheetContent,
  SwitchRow,
  Text,
} from '../../components';
import {
  buildPlanEdit,
  listActivePlans,
  listAllShifts,
  pickChangedFields,
  planFieldsSchema,
  type Plan,
  type PlanFields,
  type Shift,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useRecordId } from '../../hooks/useRecordId';
import { t } from '../../i18n';
import type { QueueEntry, RejectedEntry } from '../../sync';
import { spacing } from '../../theme';
import {
  convertUnitCount,
  createPlanFormSchema,
  getEditedPlanValues,
  getNewPlanValues,
  suggestPlanName,
  type PlanFormValues,
} from './planFormSchema';
import { ShiftPriceFields } from './ShiftPriceFields';

interface PlanSheetProps {
  isOpen: boolean;
  /** Also called after a save, before `onSaved`. */
  onClose: () => void;
  onSaved: (planId: string, name: string) => void;
  /** The plan to edit. Without it the sheet creates one. */
  plan?: Plan;
  /** A "Not saved" `addPlan`, or an `editPlan` of `plan`. It prefills the form, which replaces it. */
  correctedEntry?: RejectedEntry;
}

export function PlanSheet({ isOpen, ...formProps }: PlanSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose}>
      <PlanForm {...formProps} />
    </BottomSheet>
  );
}

function listTypeOptions() {
  return planFieldsSchema.shape.type.options.map((value) => ({
    value,
    label: t(`common:planType.${value}`),
  }));
}

function listUnitOptions() {
  return planFieldsSchema.shape.durationUnit.options.map((value) => ({
    value,
    label: t(`plans:unit.${value}`),
  }));
}

function getInitialFields(plan: Plan | undefined, entry?: QueueEntry): PlanFields | undefined {
  if (entry?.type === 'addPlan') return entry.input;
  return plan && entry?.type === 'editPlan' ? { ...plan, ...entry.input.changes } : plan;
}

function getInitialValues(
  activePlans: readonly Plan[],
  shifts: readonly Shift[],
  fields: PlanFields | undefined,
): PlanFormValues {
  const shiftIds = shifts.map(({ id }) => id);
  const hasShifts = shifts.some((shift) => !shift.isArchived);
  const values = fields
    ? getEditedPlanValues(fields, shiftIds)
    : getNewPlanValues(activePlans, hasShifts);
  // A field without a default value would make the untouched form dirty.
  const emptyPrices = Object.fromEntries(shiftIds.map((shiftId) => [shiftId, '']));
  return { ...values, shiftPrices: { ...emptyPrices, ...values.shiftPrices } };
}

function PlanForm({ plan, correctedEntry, onClose, onSaved }: Omit<PlanSheetProps, 'isOpen'>) {
  const activePlans = useLibraryQuery(listActivePlans);
  const shifts = useLibraryQuery(listAllShifts);
  const entry = correctedEntry?.entry;
  const initialFields = getInitialFields(plan, entry);
  // Later "Not saved" entries can refer to the corrected plan's id.
  const planId = useRecordId(entry?.type === 'addPlan' ? entry.input.id : plan?.id);
  const [initialValues] = useState(() => getInitialValues(activePlans, shifts, initialFields));
  // `plan` follows the view, while the form shows the values that it opened with.
  const [openedPlan] = useState(plan);
  const [isNameSuggested, setIsNameSuggested] = useState(!initialFields);
  const [areExtrasOpen, setAreExtrasOpen] = useState(
    initialValues.isUnreserved || initialValues.deposit !== '',
  );
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const { control, handleSubmit, getValues, setValue, trigger } = useForm<
    PlanFormValues,
    unknown,
    PlanFields
  >({
    defaultValues: initialValues,
    resolver(values, context, options) {
      const otherPlans = activePlans.filter(({ id }) => id !== planId);
      return zodResolver(createPlanFormSchema(values, otherPlans))(values, context, options);
    },
  });
  const { errors, isDirty, isSubmitted } = useFormState({ control });
  const [type, durationUnit] = useWatch({ control, name: ['type', 'durationUnit'] });

  // The resolver moves an error of the whole record under `root` once it has registered fields.
  const { shiftPrices: priceErrors } = errors;
  const missingPriceError = priceErrors?.root?.message ?? priceErrors?.message;

  function revalidateShiftPrices() {
    if (isSubmitted) void trigger('shiftPrices');
  }

  function updateSuggestedName() {
    if (!isNameSuggested) return;
    setValue('name', suggestPlanName(getValues()), { shouldValidate: isSubmitted });
  }

  function handleUnitChange(nextUnit: PlanFields['durationUnit']) {
    if (nextUnit === durationUnit) return;
    const unitCount = convertUnitCount(getValues('unitCount'), nextUnit);
    setValue('unitCount', unitCount, { shouldValidate: isSubmitted });
    updateSuggestedName();
  }

  const handleSave = handleSubmit(async (fields) => {
    const changes = openedPlan ? pickChangedFields(openedPlan, fields) : fields;
    if (!entry && Object.keys(changes).length === 0) return onClose();
    const isSaved = await saveForm(
      openedPlan
        ? { type: 'editPlan', input: buildPlanEdit(openedPlan, changes) }
        : { type: 'addPlan', input: { id: planId, ...fields } },
    );
    if (!isSaved) return;
    onClose();
    onSaved(planId, fields.name);
  });

  return (
    <SheetContent
      title={plan ? t('plans:plan.edit') : t('plans:plan.add')}
      subtitle={plan && t('plans:plan.editNote')}
      isDirty={isDirty}
      error={
        type === 'shift' && typeof missingPriceError === 'string' ? missingPriceError : saveError
      }
      footer={<Button variant="accent" label={t('plans:plan.save')} onPress={handleSave} />}
    >
      <CorrectionBanner correctedEntry={correctedEntry} />
      <FormChipGroup
        control={control}
        name="type"
        label={t('plans:plan.type')}
        options={listTypeOptions()}
        onChange={updateSuggestedName}
      />
      <View style={styles.durationRow}>
        <View style={styles.unitCount}>
          <FormTextField
            control={control}
            name="unitCount"
            label={t('plans:plan.duration')}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={updateSuggestedName}
          />
        </View>
        <View style={styles.units}>
          <FormChipGroup
            control={control}
            name="durationUnit"
            label={t('plans:plan.durationUnit')}
            options={listUnitOptions()}
            onChange={handleUnitChange}
          />
        </View>
      </View>
      {durationUnit === 'month' && <Text variant="secondary">{t('plans:plan.monthHint')}</Text>}
      {type === 'full_day' ? (
        <FormAmountField
          control={control}
          name="price"
          label={t('plans:plan.fee')}
          placeholder=""
        />
      ) : (
        <ShiftPriceFields
          control={control}
          pricedShiftIds={Object.keys(initialFields?.shiftPricesPaise ?? {})}
          onPriceChange={revalidateShiftPrices}
        />
      )}
      <FormAmountField
        control={control}
        name="registrationFee"
        label={t('plans:plan.registrationFee')}
        hint={t('plans:plan.registrationHint')}
      />
      {areExtrasOpen ? (
        <>
          <FormAmountField
            control={control}
            name="deposit"
            label={t('plans:plan.deposit')}
            hint={t('plans:plan.depositHint')}
          />
          <FormField
            control={control}
            name="isUnreserved"
            render={({ value, onChange }) => (
              <SwitchRow
                label={t('plans:plan.unreserved')}
                description={t('plans:plan.unreservedHint')}
                value={value}
                onChange={(isUnreserved) => {
                  onChange(isUnreserved);
                  updateSuggestedName();
                }}
              />
            )}
          />
        </>
      ) : (
        <Button
          compact
          variant="text"
          icon={Plus}
          label={t('plans:plan.extras')}
          onPress={() => setAreExtrasOpen(true)}
          style={styles.extras}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('plans:plan.name')}
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={() => setIsNameSuggested(false)}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  durationRow: { flexDirection: 'row', gap: spacing.sm },
  extras: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
  unitCount: { flex: 1 },
  units: { paddingTop: spacing.sm },
});
