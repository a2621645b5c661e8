import { compareText } from '../../domain';
import { getShiftNames, t } from '../../i18n';
import { formatPauses } from '../../registers/exporting/pauseText';
import {
  buildSheetContent,
  defineDateColumn,
  defineStudentColumns,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const MEMBERSHIPS_SHEET: SheetDefinition = {
  collectionName: 'memberships',
  nameKey: 'sheets:name.memberships',
  buildSheet(view) {
    const rows = [...view.listRecords('memberships')].sort((first, second) =>
      compareText(first.startDate, second.startDate),
    );
    return buildSheetContent(rows, [
      ...defineStudentColumns(view),
      defineTextColumn(t('sheets:plan'), (row) => view.getRecord('plans', row.planId)?.name, 20),
      defineTextColumn(t('sheets:seat'), (row) => view.getRecord('seats', row.seatId)?.label, 8),
      defineTextColumn(t('sheets:shift'), (row) => getShiftNames(view, row.shiftIds)),
      defineDateColumn(t('sheets:startDate'), (row) => row.startDate),
      defineDateColumn(t('sheets:endDate'), (row) => row.endDate),
      defineDateColumn(t('sheets:leftOn'), (row) => row.releasedOn),
      defineTextColumn(t('pauses:panel.title'), (row) => formatPauses([row]), 40),
    ]);
  },
};
