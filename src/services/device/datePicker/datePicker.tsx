import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';

import type { DatePickerService } from '../../interfaces';
import {
  createHostedDatePicker,
  createPickMethods,
  type PickerRequest,
  type PickerViewProps,
} from './hostedDatePicker';
import { PickerDialog } from './PickerDialog';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const TIME_REFERENCE_DATE = '2000-01-01';

/** `parseISO` reads a value without an offset in the phone's time zone, as the pickers do. */
function getPickerProps({ mode, initialValue, minimumDate, maximumDate }: PickerRequest) {
  return {
    mode,
    value: parseISO(mode === 'date' ? initialValue : `${TIME_REFERENCE_DATE}T${initialValue}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

function openAndroidDialog(request: PickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...getPickerProps(request),
      is24Hour: false,
      onValueChange: (_event, date) => resolve(lightFormat(date, VALUE_FORMATS[request.mode])),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosPicker({ request, onClose }: PickerViewProps) {
  const theme = useTheme();
  const pickerProps = getPickerProps(request);
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);

  useEffect(() => Keyboard.dismiss(), []);

  // iOS cannot present a Modal from the root while a sheet is open; the overlay covers both.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <PickerDialog
        title={request.title}
        onCancel={() => onClose(null)}
        onConfirm={() => onClose(lightFormat(selectedDate, VALUE_FORMATS[request.mode]))}
      >
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={request.title}
          value={selectedDate}
          display={request.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={theme.colors.primary}
          themeVariant={theme.dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </PickerDialog>
    </FullWindowOverlay>
  );
}

export function createDatePickerService(): DatePickerService {
  if (Platform.OS === 'ios') return createHostedDatePicker(IosPicker);
  return { ...createPickMethods(openAndroidDialog), Host: () => null };
}
