import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** What a user does with the open picker: a system dialog on Android, and a view on iOS. */
const pickerDriver = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmValue: (date) => pickerDriver.getProps().onValueChange({}, date),
    cancelPicker: () => pickerDriver.getProps().onDismiss(),
  },
  ios: {
    getProps: () => DateTimePicker.mock.lastCall[0],
    async confirmValue(date) {
      act(() => pickerDriver.getProps().onValueChange({}, date));
      await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
    },
    async cancelPicker() {
      await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));
    },
  },
});

function openPicker(methodName, options) {
  const datePicker = createDatePickerService();
  render(<datePicker.Host />, { wrapper: PaperProvider });
  let result;
  act(() => {
    result = datePicker[methodName]({ title: 'Start', ...options });
  });
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('the picker opens on the initial date in local time', () => {
  openPicker('pickDate', { initialDate: '2027-01-13' });

  expect(pickerDriver.getProps()).toMatchObject({ mode: 'date', value: new Date(2027, 0, 13) });
});

test('a date picked just after local midnight keeps its local day', async () => {
  const result = openPicker('pickDate', { initialDate: '2027-01-13' });

  await pickerDriver.confirmValue(new Date(2027, 1, 1, 0, 5));

  expect(await result).toBe('2027-02-01');
});

test('the limits include the whole of the first and the last day', () => {
  openPicker('pickDate', {
    initialDate: '2027-01-13',
    minimumDate: '2027-01-10',
    maximumDate: '2027-01-20',
  });

  expect(pickerDriver.getProps()).toMatchObject({
    minimumDate: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 20, 23, 59, 59, 999),
  });
});

test('an initial date before the minimum opens on the minimum', () => {
  openPicker('pickDate', { initialDate: '2027-01-01', minimumDate: '2027-01-10' });

  expect(pickerDriver.getProps().value).toEqual(new Date(2027, 0, 10));
});

test('a picked time resolves in 24-hour form', async () => {
  const result = openPicker('pickTime', { initialTime: '06:00' });

  await pickerDriver.confirmValue(new Date(2000, 0, 1, 18, 30));

  expect(await result).toBe('18:30');
});

test('cancelling closes the picker and resolves with null', async () => {
  const result = openPicker('pickDate', { initialDate: '2027-01-13' });

  await pickerDriver.cancelPicker();

  expect(await result).toBeNull();
  expect(screen.queryByText('Start')).toBeNull();
});
