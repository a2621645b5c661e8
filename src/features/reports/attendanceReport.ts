import {
  ALL_DATES,
  formatInteger,
  getDayOfMonth,
  sumBy,
  type LibraryView,
  type LocalDate,
  type Period,
} from '../../domain';
import {
  ABSENT,
  getMonthStart,
  listStudentAttendance,
  PRESENT,
  type StudentAttendance,
} from '../../domain/attendance';
import { t } from '../../i18n';
import type { Report, ReportColumn, ReportRow } from './report';

/** The days that get a column: none unless `period` lies within one month. */
function listDayNumbers(period: Period | null): number[] {
  if (!period || getMonthStart(period.startDate) !== getMonthStart(period.endDate)) return [];
  const firstDay = getDayOfMonth(period.startDate);
  const length = getDayOfMonth(period.endDate) - firstDay + 1;
  return Array.from({ length }, (_, index) => firstDay + index);
}

function formatShare(presentCount: number, dayCount: number): string {
  return `${Math.round((100 * presentCount) / Math.max(1, dayCount))}%`;
}

function formatRow({ student, days, presentCount }: StudentAttendance, dayNumbers: number[]) {
  const marksByDay = new Map(
    days.map(({ date, isPresent }) => [getDayOfMonth(date), isPresent ? PRESENT : ABSENT]),
  );
  const row: ReportRow = {
    cells: [
      student.name,
      ...dayNumbers.map((day) => marksByDay.get(day) ?? ''),
      String(presentCount),
      String(days.length - presentCount),
    ],
    title: student.name,
    subtitle: t('attendance:panel.summary', { presentCount, count: days.length }),
    amountText: formatShare(presentCount, days.length),
  };
  return row;
}

function listColumns(dayNumbers: number[]): ReportColumn[] {
  const hasDays = dayNumbers.length > 0;
  const countColumn = { widthWeight: hasDays ? 2 : 3, format: 'number' } as const;
  return [
    { title: t('reports:column.name'), widthWeight: 10 },
    ...dayNumbers.map((day): ReportColumn => ({
      title: String(day),
      widthWeight: 1,
      format: 'mark',
    })),
    { ...countColumn, title: hasDays ? PRESENT : t('attendance:present') },
    { ...countColumn, title: hasDays ? ABSENT : t('attendance:absent') },
  ];
}

export function buildAttendanceReport(
  view: LibraryView,
  _today: LocalDate,
  { period }: { period: Period | null },
): Report {
  const rows = listStudentAttendance(view, period ?? ALL_DATES);
  const dayNumbers = listDayNumbers(period);
  const presentCount = sumBy(rows, (row) => row.presentCount);
  const markCount = sumBy(rows, (row) => row.days.length);
  const roundDates = new Set(rows.flatMap(({ days }) => days.map(({ date }) => date)));
  return {
    title: t('attendance:title'),
    figures: [
      { label: t('reports:students', { count: rows.length }), value: formatInteger(rows.length) },
      { label: t('attendance:present'), value: formatShare(presentCount, markCount) },
    ],
    breakdown: [{ label: t('attendance:report.days'), value: formatInteger(roundDates.size) }],
    columns: listColumns(dayNumbers),
    rowFormatters: rows.map((row) => () => formatRow(row, dayNumbers)),
    totalCells: null,
    note: t(dayNumbers.length > 0 ? 'attendance:report.monthNote' : 'attendance:report.periodNote'),
  };
}
