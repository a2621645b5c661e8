import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  CorrectionBanner,
  FormAmountField,
  FormChipGroup,
  FormTextField,
  SheetContent,
  Text,
} from '../../components';
import {
  listActivePlans,
  listActiveShifts,
  pickChangedFields,
  PLAN_TYPE_LABELS,
  type LibraryView,
  type Plan,
  type PlanFields,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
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
  onSaved: (planId: string) => void;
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

const TYPE_OPTIONS = [
  { value: 'full_day', label: PLAN_TYPE_LABELS.full_day },
  { value: 'shift', label: PLAN_TYPE_LABELS.shift },
] as const;

const UNIT_OPTIONS = [
  { value: 'day', label: 'Days' },
  { value: 'month', label: 'Months' },
] as const;

function getInitialFields(plan: Plan | undefined, entry?: QueueEntry): PlanFields | undefined {
  if (entry?.type === 'addPlan') return entry.input;
  return plan && entry?.type === 'editPlan' ? { ...plan, ...entry.input.changes } : plan;
}

function getInitialValues(view: LibraryView, fields: PlanFields | undefined): PlanFormValues {
  const shiftIds = view.listRecords('shifts').map(({ id }) => id);
  const values = fields
    ? getEditedPlanValues(fields, shiftIds)
    : getNewPlanValues(listActivePlans(view), listActiveShifts(view).length > 0);
  // A field without a default value would make the untouched form dirty.
  const emptyPrices = Object.fromEntries(shiftIds.map((shiftId) => [shiftId, '']));
  return { ...values, shiftPrices: { ...emptyPrices, ...values.shiftPrices } };
}

function PlanForm({ plan, correctedEntry, onClose, onSaved }: Omit<PlanSheetProps, 'isOpen'>) {
  const { view } = useLibrary();
  const { generateId } = useServices();
  const entry = correctedEntry?.entry;
  const initialFields = getInitialFields(plan, entry);
  // Later "Not saved" entries can refer to the corrected plan's id.
  const [planId] = useState(() =>
    entry?.type === 'addPlan' ? entry.input.id : (plan?.id ?? generateId()),
  );
  const [initialValues] = useState(() => getInitialValues(view, initialFields));
  const [isNameSuggested, setIsNameSuggested] = useState(!initialFields);
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const { control, handleSubmit, formState, getValues, setValue, trigger } = useForm<
    PlanFormValues,
    unknown,
    PlanFields
  >({
    defaultValues: initialValues,
    resolver(values, context, options) {
      const otherPlans = listActivePlans(view).filter(({ id }) => id !== planId);
      return zodResolver(createPlanFormSchema(values, otherPlans))(values, context, options);
    },
  });
  const [type, durationUnit] = useWatch({ control, name: ['type', 'durationUnit'] });

  // The resolver moves an error of the whole record under `root` once it has registered fields.
  const { shiftPrices: priceErrors } = formState.errors;
  const missingPriceError = priceErrors?.root?.message ?? priceErrors?.message;

  function revalidateShiftPrices() {
    if (formState.isSubmitted) void trigger('shiftPrices');
  }

  function updateSuggestedName() {
    if (!isNameSuggested) return;
    setValue('name', suggestPlanName(getValues()), { shouldValidate: formState.isSubmitted });
  }

  function handleUnitChange(nextUnit: PlanFields['durationUnit']) {
    if (nextUnit === durationUnit) return;
    const unitCount = convertUnitCount(getValues('unitCount'), nextUnit);
    setValue('unitCount', unitCount, { shouldValidate: formState.isSubmitted });
    updateSuggestedName();
  }

  const handleSave = handleSubmit(async (fields) => {
    const changes = plan ? pickChangedFields(plan, fields) : fields;
    if (!entry && Object.keys(changes).length === 0) return onClose();
    const isSaved = await saveForm(
      plan
        ? { type: 'editPlan', input: { planId, changes } }
        : { type: 'addPlan', input: { id: planId, ...fields } },
    );
    if (!isSaved) return;
    onClose();
    onSaved(planId);
  });

  return (
    <SheetContent
      title={plan ? 'Edit plan' : 'Add plan'}
      subtitle={plan && 'Existing memberships and invoices stay as they are.'}
      isDirty={formState.isDirty}
      error={
        type === 'shift' && typeof missingPriceError === 'string' ? missingPriceError : saveError
      }
      footer={<Button variant="accent" label="Save plan" onPress={handleSave} />}
    >
      <CorrectionBanner correctedEntry={correctedEntry} />
      <FormChipGroup
        control={control}
        name="type"
        label="Plan type"
        options={TYPE_OPTIONS}
        onChange={updateSuggestedName}
      />
      <View style={styles.durationRow}>
        <View style={styles.unitCount}>
          <FormTextField
            control={control}
            name="unitCount"
            label="Duration"
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={updateSuggestedName}
          />
        </View>
        <View style={styles.units}>
          <FormChipGroup
            control={control}
            name="durationUnit"
            label="Duration unit"
            options={UNIT_OPTIONS}
            onChange={handleUnitChange}
          />
        </View>
      </View>
      {durationUnit === 'month' && (
        <Text variant="secondary">Renews on the same date: a month from 5 Jan ends on 4 Feb.</Text>
      )}
      {type === 'full_day' ? (
        <FormAmountField control={control} name="price" label="Fee" placeholder="" />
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
        label="Registration fee (optional)"
        hint="Charged once, when a student first joins."
      />
      <FormTextField
        control={control}
        name="name"
        label="Plan name"
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={() => setIsNameSuggested(false)}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  durationRow: { flexDirection: 'row', gap: spacing.sm },
  unitCount: { flex: 1 },
  units: { paddingTop: spacing.sm },
});
