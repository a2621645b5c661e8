import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { FormAmountField, SectionLabel, Text } from '../../components';
import { listAllShifts, type PlanFields } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { formatShiftHours, t } from '../../i18n';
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
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const shifts = useLibraryQuery(listAllShifts).filter(
    (shift) => !shift.isArchived || pricedShiftIds.includes(shift.id),
  );

  return (
    <>
      <SectionLabel>{t('plans:prices.title')}</SectionLabel>
      <Text variant="secondary">
        {shifts.length === 0 ? t('plans:prices.noShifts') : t('plans:prices.hint')}
      </Text>
      {shifts.map((shift) => (
        <FormAmountField
          key={shift.id}
          control={control}
          name={`shiftPrices.${shift.id}`}
          label={
            shift.isArchived
              ? t('plans:prices.archived', { shift: shift.name })
              : `${shift.name} · ${formatShiftHours(shift)}`
          }
          placeholder=""
          onChangeText={onPriceChange}
        />
      ))}
      <ShiftPresetButtons onAddOther={() => setIsShiftSheetOpen(true)} />
      <ShiftSheet isOpen={isShiftSheetOpen} onClose={() => setIsShiftSheetOpen(false)} />
    </>
  );
}
