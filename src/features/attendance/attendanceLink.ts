import { addDaysToDate, dateSchema, isDateInPeriod, type LocalDate } from '../../domain';

/** A missing or unknown value gives today, the running shift or the first room. */
export type AttendanceLink = { date?: string; shiftId?: string; floorId?: string };

const MAX_BACKDATED_DAY_COUNT = 28;

export function getEarliestRoundDate(today: LocalDate): LocalDate {
  return addDaysToDate(today, -MAX_BACKDATED_DAY_COUNT);
}

export function getRoundDate(link: AttendanceLink, today: LocalDate): LocalDate {
  const date = dateSchema.safeParse(link.date).data ?? today;
  const period = { startDate: getEarliestRoundDate(today), endDate: today };
  return isDateInPeriod(date, period) ? date : today;
}

export function buildAttendanceHref(link: AttendanceLink): string {
  const parameters = Object.entries(link).flatMap(([name, value]) =>
    value ? [`${name}=${value}`] : [],
  );
  return `/attendance?${parameters.join('&')}`;
}
