import { listSortedLockers } from '../../domain/lockers';
import { getOtherStudentName, t } from '../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const LOCKERS_SHEET: SheetDefinition = {
  collectionName: 'lockers',
  nameKey: 'lockers:title',
  buildSheet(view) {
    return buildSheetContent(listSortedLockers(view), [
      defineTextColumn(t('lockers:locker'), (row) => row.label, 8),
      defineAmountColumn(t('lockers:price'), (row) => row.pricePaise),
      defineTextColumn(
        t('lockers:sheet.holder'),
        ({ studentId }) => (studentId ? getOtherStudentName(view, studentId) : ''),
        24,
      ),
      defineDateColumn(t('lockers:sheet.givenOn'), (row) => row.givenOn),
    ]);
  },
};
