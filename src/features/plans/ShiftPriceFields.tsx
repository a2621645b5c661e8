import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { FieldMessage, FormAmountField, SectionLabel, Text } from '../../components';
import { compareShifts, type PlanFields } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import type { PlanFormValues } from './planFormSchema';
import { formatShiftHours } from './shiftHours';
import { ShiftPresetButtons } from './ShiftPresetButtons';
import { ShiftSheet } from './ShiftSheet';

interface ShiftPriceFieldsProps {
  control: Control<PlanFormValues, unknown, PlanFields>;
  /** An archived shift keeps its field while the plan has a price for it. */
  pricedShiftIds: readonly string[];
}

export function ShiftPriceFields({ control, pricedShiftIds }: ShiftPriceFieldsProps) {
  const { view } = useLibrary();
  const { errors } = useFormState({ control, name: 'shiftPrices' });
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const shifts = view.tables.shifts
    .listAll()
    .filter((shift) => !shift.isArchived || pricedShiftIds.includes(shift.id))
    .sort(compareShifts);
  // The resolver moves an error of the whole record under `root` once it has registered fields.
  const error = errors.shiftPrices?.root?.message ?? errors.shiftPrices?.message;

  return (
    <>
      <SectionLabel>Fee for each shift</SectionLabel>
      <Text variant="secondary">
        {shifts.length === 0
          ? 'Add the shifts that you run. You can change their hours later.'
          : 'Leave a fee empty if this plan does not cover that shift.'}
      </Text>
      <FieldMessage error={typeof error === 'string' ? error : undefined} />
      {shifts.map((shift) => (
        <FormAmountField
          key={shift.id}
          control={control}
          name={`shiftPrices.${shift.id}`}
          label={`${shift.name} · ${shift.isArchived ? 'archived' : formatShiftHours(shift)}`}
          placeholder=""
        />
      ))}
      <ShiftPresetButtons onAddOther={() => setIsShiftSheetOpen(true)} />
      <ShiftSheet isOpen={isShiftSheetOpen} onClose={() => setIsShiftSheetOpen(false)} />
    </>
  );
}
