import { MINUTES_PER_DAY } from '../common/dates';
import type { Shift } from '../plans/records';

function countMinutesSince(time: string, instant: Date): number {
  const timeMinutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const instantMinutes = instant.getHours() * 60 + instant.getMinutes();
  return (instantMinutes - timeMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Of several running shifts, the one that started last. `undefined` between shifts. */
export function findRunningShift(shifts: readonly Shift[], nowMs: number): Shift | undefined {
  const now = new Date(nowMs);
  const getElapsedMinutes = ({ startTime }: Shift) => countMinutesSince(startTime, now);
  return shifts
    .filter((shift) => getElapsedMinutes(shift) < countMinutesSince(shift.endTime, now))
    .sort((first, second) => getElapsedMinutes(first) - getElapsedMinutes(second))[0];
}
