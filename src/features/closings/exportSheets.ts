import {
  calculateCashDifference,
  calculateExpectedCash,
  calculateKeptCash,
  CASH_KINDS,
  getClosingIndex,
  type Closing,
} from '../../domain/closings';
import { getStaffName, t } from '../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineOptionalAmountColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const CLOSINGS_SHEET: SheetDefinition = {
  collectionName: 'closings',
  nameKey: 'closings:list.title',
  buildSheet: (view) =>
    buildSheetContent([...getClosingIndex(view).closings].reverse(), [
      defineDateColumn(t('sheets:date'), (row) => row.date),
      defineTextColumn(
        t('closings:sheet.closedBy'),
        (row) => getStaffName(view.library, row.closedBy),
        20,
      ),
      defineAmountColumn(t('closings:opening'), (row) => row.openingPaise, 20),
      ...CASH_KINDS.map((kind) =>
        defineAmountColumn<Closing>(t(`closings:kind.${kind}`), (row) => row.cashByKind[kind]),
      ),
      defineAmountColumn(t('closings:expected'), calculateExpectedCash, 22),
      defineAmountColumn(t('closings:counted'), (row) => row.countedPaise),
      defineAmountColumn(t('closings:detail.difference'), calculateCashDifference),
      defineAmountColumn(t('closings:handedOver'), (row) => row.handedOverPaise, 20),
      defineOptionalAmountColumn(
        t('closings:handover.received'),
        (row) => row.confirmation?.receivedPaise,
        22,
      ),
      defineAmountColumn(t('closings:kept'), calculateKeptCash, 20),
      defineTextColumn(t('sheets:note'), (row) => row.note, 40),
    ]),
};
