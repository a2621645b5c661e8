import type { ComponentType } from 'react';
import { create } from 'zustand';

import type { DatePickerService } from '../../interfaces';

/** Values are `YYYY-MM-DD` in the mode `date`, and `HH:mm` in the mode `time`. */
export interface PickerRequest {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface PickerViewProps {
  request: PickerRequest;
  /** Receives `null` when the user cancels. */
  onClose(value: string | null): void;
}

export function createPickMethods(
  openPicker: (request: PickerRequest) => Promise<string | null>,
): Omit<DatePickerService, 'Host'> {
  return {
    pickDate({ title, initialDate, minimumDate, maximumDate }) {
      // A picker shows the nearest allowed date, and confirming it must return that date.
      let initialValue = initialDate;
      if (minimumDate && initialValue < minimumDate) initialValue = minimumDate;
      if (maximumDate && initialValue > maximumDate) initialValue = maximumDate;
      return openPicker({ mode: 'date', title, initialValue, minimumDate, maximumDate });
    },
    pickTime: ({ title, initialTime }) =>
      openPicker({ mode: 'time', title, initialValue: initialTime }),
  };
}

/** Gives a picker that is a view the promise interface of a system dialog. */
export function createHostedDatePicker(
  PickerView: ComponentType<PickerViewProps>,
): DatePickerService {
  const useOpenPicker = create<{ viewProps: PickerViewProps | null }>(() => ({ viewProps: null }));

  async function openPicker(request: PickerRequest): Promise<string | null> {
    if (useOpenPicker.getState().viewProps) return null;
    const value = await new Promise<string | null>((resolve) => {
      useOpenPicker.setState({ viewProps: { request, onClose: resolve } });
    });
    useOpenPicker.setState({ viewProps: null });
    return value;
  }

  function Host() {
    const viewProps = useOpenPicker((state) => state.viewProps);
    return viewProps && <PickerView {...viewProps} />;
  }

  return { ...createPickMethods(openPicker), Host };
}
