import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, formatTime } from '../../i18n';
import { SelectField, type SelectFieldProps } from './SelectField';

export interface TimeFieldProps extends Omit<SelectFieldProps, 'icon' | 'onPress'> {
  onChange: (value: string) => void;
}

export interface DateFieldProps extends TimeFieldProps {
  minimumDate?: string;
  maximumDate?: string;
}

const DEFAULT_TIME = '06:00';

/** `value` is `YYYY-MM-DD`. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { datePicker } = useServices();
  const today = useToday();

  async function pickDate() {
    Keyboard.dismiss();
    const date = await datePicker.pickDate({
      title: fieldProps.label,
      initialDate: value || today,
      minimumDate,
      maximumDate,
    });
    if (date) onChange(date);
  }

  return (
    <SelectField
      {...fieldProps}
      value={value && formatFullDate(value)}
      icon={Calendar}
      onPress={pickDate}
    />
  );
}

/** `value` is `HH:mm`. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { datePicker } = useServices();

  async function pickTime() {
    Keyboard.dismiss();
    const time = await datePicker.pickTime({
      title: fieldProps.label,
      initialTime: value || DEFAULT_TIME,
    });
    if (time) onChange(time);
  }

  return (
    <SelectField
      {...fieldProps}
      value={value && formatTime(value)}
      icon={Clock}
      onPress={pickTime}
    />
  );
}
