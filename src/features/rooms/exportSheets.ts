import { listRooms } from '../../domain/rooms';
import { t } from '../../i18n';
import {
  buildSheetContent,
  defineNumberColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const ROOMS_SHEET: SheetDefinition = {
  collectionName: 'rooms',
  nameKey: 'rooms:sheet.name',
  buildSheet(view) {
    const rows = listRooms(view).flatMap(({ name, cells, columnCount }) =>
      cells.flatMap((seatId, index) => {
        const seat = view.getRecord('seats', seatId);
        const rowIndex = Math.floor(index / columnCount);
        return seat ? [{ name, seat, rowIndex, columnIndex: index % columnCount }] : [];
      }),
    );
    return buildSheetContent(rows, [
      defineTextColumn(t('rooms:field.name'), (row) => row.name, 20),
      defineTextColumn(t('sheets:seat'), (row) => row.seat.label, 8),
      defineNumberColumn(t('rooms:sheet.row'), (row) => row.rowIndex + 1),
      defineNumberColumn(t('rooms:sheet.column'), (row) => row.columnIndex + 1),
    ]);
  },
};
