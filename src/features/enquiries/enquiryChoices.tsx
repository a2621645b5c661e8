import Calendar from 'lucide-react-native/icons/calendar';
import { Keyboard, View } from 'react-native';

import { Chip, ChipRow, SectionLabel } from '../../components';
import { addDaysToDate, hasShiftIdOverlap, listActiveShifts, type LocalDate } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatDate, t } from '../../i18n';

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Renders nothing in a library without shifts. */
export function ShiftChoice({ value, onChange }: ChoiceProps<string[]>) {
  const shifts = useLibraryQuery(listActiveShifts);
  if (shifts.length === 0) return null;

  function toggleShift(shiftId: string) {
    // A membership cannot hold two shifts that overlap, so the new one replaces those.
    const keptIds = value.filter((id) => !hasShiftIdOverlap(shifts, [id], [shiftId]));
    const selectedIds = value.includes(shiftId) ? keptIds : [...keptIds, shiftId];
    onChange(shifts.map(({ id }) => id).filter((id) => selectedIds.includes(id)));
  }

  return (
    <View>
      <SectionLabel>{t('enquiries:form.shifts')}</SectionLabel>
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('common:fullDay')}
          isSelected={value.length === 0}
          onPress={() => onChange([])}
        />
        {shifts.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={value.includes(id)}
            onPress={() => toggleShift(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const LATER_DAY_COUNT = 3;

export function CallBackChoice({ value, onChange }: ChoiceProps<LocalDate | null>) {
  const { datePicker } = useServices();
  const today = useToday();
  const presets = [
    { date: null, label: t('enquiries:form.noCallBack') },
    { date: addDaysToDate(today, 1), label: t('enquiries:form.tomorrow') },
    {
      date: addDaysToDate(today, LATER_DAY_COUNT),
      label: t('enquiries:form.inDays', { dayCount: LATER_DAY_COUNT }),
    },
  ];
  const otherDate = presets.some(({ date }) => date === value) ? null : value;

  async function pickDate() {
    Keyboard.dismiss();
    const date = await datePicker.pickDate({
      title: t('enquiries:form.callBackOn'),
      initialDate: value && value > today ? value : today,
      minimumDate: today,
    });
    if (date) onChange(date);
  }

  return (
    <View>
      <SectionLabel>{t('enquiries:form.callBackOn')}</SectionLabel>
      <ChipRow>
        {presets.map(({ date, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="checkbox"
          icon={Calendar}
          label={otherDate ? formatDate(otherDate, today) : t('enquiries:form.pickDate')}
          isSelected={otherDate !== null}
          onPress={pickDate}
        />
      </ChipRow>
    </View>
  );
}
