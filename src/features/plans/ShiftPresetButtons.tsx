import Plus from 'lucide-react-native/icons/plus';

import { Button, ChipRow, FieldMessage } from '../../components';
import { hasShiftOverlap, LIMITS, listActiveShifts, type ShiftFields } from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { formatShiftHours, t } from '../../i18n';
import { listUnusedPresets } from './shiftHours';

/** Adds a usual shift in one tap. Only presets whose hours are still uncovered are offered. */
export function ShiftPresetButtons({ onAddOther }: { onAddOther?: () => void }) {
  const { generateId } = useServices();
  const shifts = useLibraryQuery(listActiveShifts);
  const { saveForm, saveError } = useFormSave();
  const presets = listUnusedPresets(shifts).filter(
    (preset) => !shifts.some((shift) => hasShiftOverlap(shift, preset)),
  );

  function addPreset(preset: ShiftFields) {
    return saveForm({ type: 'addShift', input: { id: generateId(), ...preset } });
  }

  if (shifts.length >= LIMITS.shiftCount || (presets.length === 0 && !onAddOther)) return null;
  return (
    <>
      <ChipRow>
        {presets.map((preset) => (
          <Button
            key={preset.name}
            variant="outline"
            compact
            icon={Plus}
            label={preset.name}
            aria-label={t('plans:shift.addPreset', {
              name: preset.name,
              hours: formatShiftHours(preset),
            })}
            onPress={() => addPreset(preset)}
          />
        ))}
        {onAddOther && (
          <Button
            variant="outline"
            compact
            icon={Plus}
            label={t('plans:shift.other')}
            onPress={onAddOther}
          />
        )}
      </ChipRow>
      <FieldMessage error={saveError ?? undefined} />
    </>
  );
}
