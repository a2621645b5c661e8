import { useEffect, useRef } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { useToday } from './useToday';

/**
 * Moves a date field that holds today on to the new day while its form stays open. `isEnabled` is
 * `false` for a stored or corrected record, whose date is a fact and not a default.
 */
export function useDateRollover<Values extends FieldValues, Name extends FieldPath<Values>>(
  { getValues, setValue }: Pick<UseFormReturn<Values>, 'getValues' | 'setValue'>,
  name: Name,
  isEnabled = true,
): void {
  const today = useToday();
  const previousDateRef = useRef(today);

  useEffect(() => {
    const previousDate = previousDateRef.current;
    previousDateRef.current = today;
    if (isEnabled && previousDate !== today && getValues(name) === previousDate) {
      setValue(name, today as FieldPathValue<Values, Name>);
    }
  }, [getValues, setValue, name, isEnabled, today]);
}
