import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { FormAmountField, SectionLabel, Text } from '../../components';
import { compareShifts, type PlanFields } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { formatShiftHours } from '../../i18n';
import type { PlanFormValues } from './planFormSchema';
import { ShiftPresetButtons } from './ShiftPresetButtons';
import { ShiftSheet } from './ShiftSheet';

interface ShiftPriceFieldsProps {
  control: Control<PlanFormValues, unknown, PlanFields>;
  /** An archived shift keeps its field while the plan has a price for it. */
  pricedShiftIds: readonly string[];
  onPriceChange: () => void;
}

export function ShiftPriceFields({
  control,
  pricedShiftIds,
  onPriceChange,
}: ShiftPriceFieldsProps) {
  const { view } = useLibrary();
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const shifts = view
    .listRecords('shifts')
    .filter((shift) => !shift.isArchived || pricedShiftIds.includes(shift.id))
    .sort(compareShifts);

  return (
    <>
      <SectionLabel>Fee for each shift</SectionLabel>
      <Text variant="secondary">
        {shifts.length === 0
          ? 'Add the shifts that you run. You can change their hours later.'
          : 'Leave a fee empty if this plan does not cover that shift.'}
      </Text>
      {shifts.map((shift) => (
        <FormAmountField
          key={shift.id}
          control={control}
          name={`shiftPrices.${shift.id}`}
          label={`${shift.name} · ${shift.isArchived ? 'archived' : formatShiftHours(shift)}`}
          placeholder=""
          onChangeText={onPriceChange}
        />
      ))}
      <ShiftPresetButtons onAddOther={() => setIsShiftSheetOpen(true)} />
      <ShiftSheet isOpen={isShiftSheetOpen} onClose={() => setIsShiftSheetOpen(false)} />
    </>
  );
}
