import {
  isNameTaken,
  MINUTES_PER_DAY,
  SHIFT_PRESETS,
  type NamedRecord,
  type ShiftFields,
  type ShiftHours,
} from '../../domain';
import { t } from '../../i18n';

export function listUnusedPresets(shifts: readonly NamedRecord[]): ShiftFields[] {
  return SHIFT_PRESETS.map(({ code, ...hours }) => ({
    name: t(`plans:preset.${code}`),
    ...hours,
  })).filter((preset) => !isNameTaken(preset.name, shifts));
}

function getDayFraction(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / MINUTES_PER_DAY;
}

/** The parts of a day from 0 to 1 that a shift covers: two if it crosses midnight. */
export function listDaySegments({
  startTime,
  endTime,
}: ShiftHours): { start: number; end: number }[] {
  const start = getDayFraction(startTime);
  const end = getDayFraction(endTime);
  if (start <= end) return [{ start, end }];
  return [
    { start: 0, end },
    { start, end: 1 },
  ];
}
