import { compareText } from '../../domain';
import { ABSENT, PRESENT } from '../../domain/attendance';
import { getShiftName, t } from '../../i18n';
import {
  buildSheetContent,
  defineDateColumn,
  defineNumberColumn,
  defineStudentColumns,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

function countMarks(marks: string, mark: string): number {
  return marks.split(mark).length - 1;
}

/** The days of the month that have `mark`: `1–5, 8`. */
function formatMarkedDays(marks: string, mark: string): string {
  const ranges: string[] = [];
  let startIndex = marks.indexOf(mark);
  while (startIndex >= 0) {
    let endIndex = startIndex + 1;
    while (marks[endIndex] === mark) endIndex += 1;
    ranges.push(endIndex === startIndex + 1 ? `${endIndex}` : `${startIndex + 1}–${endIndex}`);
    startIndex = marks.indexOf(mark, endIndex);
  }
  return ranges.join(', ');
}

/** One row for each student, month and shift. */
export const ATTENDANCE_SHEET: SheetDefinition = {
  collectionName: 'attendance',
  nameKey: 'attendance:title',
  buildSheet(view) {
    const rows = [...view.listRecords('attendance')]
      .sort((first, second) => compareText(first.id, second.id))
      .flatMap(({ month, shiftId, marksByStudentId }) =>
        Object.entries(marksByStudentId).map(([studentId, marks]) => ({
          studentId,
          month,
          shiftId,
          marks,
        })),
      )
      .filter(({ studentId }) => view.getRecord('students', studentId)?.isErased === false);
    return buildSheetContent(rows, [
      ...defineStudentColumns(view),
      defineDateColumn(t('attendance:sheet.month'), (row) => row.month),
      defineTextColumn(t('sheets:shift'), (row) => getShiftName(view, row.shiftId)),
      defineNumberColumn(t('attendance:present'), (row) => countMarks(row.marks, PRESENT)),
      defineNumberColumn(t('attendance:absent'), (row) => countMarks(row.marks, ABSENT)),
      defineTextColumn(
        t('attendance:sheet.presentOn'),
        (row) => formatMarkedDays(row.marks, PRESENT),
        36,
      ),
      defineTextColumn(
        t('attendance:sheet.absentOn'),
        (row) => formatMarkedDays(row.marks, ABSENT),
        24,
      ),
    ]);
  },
};
