import { compareText } from '../../domain';
import { ABSENT, PRESENT, UNMARKED } from '../../domain/attendance';
import { getShiftName, t } from '../../i18n';
import {
  buildSheetContent,
  defineDateColumn,
  defineNumberColumn,
  defineStudentColumns,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

const DAY_COLUMNS = Array.from({ length: 31 }, (_, index) =>
  defineTextColumn<{ marks: string }>(
    String(index + 1),
    (row) => row.marks[index]?.replace(UNMARKED, ''),
    4,
  ),
);

function countMarks(marks: string, mark: string): number {
  return marks.split(mark).length - 1;
}

/** One row for each student, month and shift, with a column for each day. */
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
      ...DAY_COLUMNS,
    ]);
  },
};
