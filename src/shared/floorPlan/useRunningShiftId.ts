import { useState } from 'react';

import type { Shift } from '../../domain';
import { findRunningShift } from '../../domain/rooms';
import { useServices } from '../../hooks/useServices';

/**
 * The shift that was running when the screen last gained the focus, so that the plan does not
 * change under the user's finger.
 */
export function useRunningShiftId(shifts: readonly Shift[], isFocused = true): string | null {
  const { clock } = useServices();
  const [reading, setReading] = useState(() => ({ isFocused, nowMs: clock.getNowMs() }));
  if (reading.isFocused !== isFocused) setReading({ isFocused, nowMs: clock.getNowMs() });
  return findRunningShift(shifts, reading.nowMs)?.id ?? null;
}
