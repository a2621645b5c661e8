import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toLocalDate, type LocalDate } from '../domain';
import type { Clock } from '../services/interfaces';

export const TodayContext = createContext<LocalDate | null>(null);

/** The device's local date. */
export function useToday(): LocalDate {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday requires a TodayContext provider');
  return today;
}

/** The value of `TodayContext`: it changes at local midnight and on return to the foreground. */
export function useClockDate(clock: Clock): LocalDate {
  const [today, setToday] = useState(() => toLocalDate(clock.getNowMs()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function refreshDate() {
      const nowMs = clock.getNowMs();
      const nextMidnightMs = new Date(nowMs).setHours(24, 0, 0, 0);
      setToday(toLocalDate(nowMs));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshDate, nextMidnightMs - nowMs);
    }

    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return today;
}
