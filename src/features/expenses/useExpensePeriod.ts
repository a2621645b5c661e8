import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { getMonthPeriod, isDateInPeriod, type LocalDate } from '../../domain';
import { useToday } from '../../hooks/useToday';

const savedExpenseStore = createStore(() => ({ date: '' }));

/** Moves an open expense list to the month of `date`, unless its period already covers it. */
export function revealExpenseDate(date: LocalDate): void {
  savedExpenseStore.setState({ date });
}

export function useExpensePeriod() {
  const today = useToday();
  const [period, setPeriod] = useState(() => getMonthPeriod(today));

  useEffect(
    () =>
      savedExpenseStore.subscribe(({ date }) =>
        setPeriod((current) => (isDateInPeriod(date, current) ? current : getMonthPeriod(date))),
      ),
    [],
  );

  return { period, setPeriod };
}
