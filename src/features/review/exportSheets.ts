import { joinDetails, toLocalDate } from '../../domain';
import { listReviewItemRows } from '../../domain/review';
import { describeFinding, getStaffName, getStudentName, t } from '../../i18n';
import {
  buildSheetContent,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const REVIEW_ITEMS_SHEET: SheetDefinition = {
  collectionName: 'reviewItems',
  nameKey: 'review:title',
  buildSheet(view) {
    const rows = listReviewItemRows(view).flatMap(({ item, student }) => {
      const date = toLocalDate(item.createdAtMs);
      return item.findings.map((finding) => ({
        ...item,
        ...describeFinding(finding, date),
        date,
        student,
      }));
    });
    return buildSheetContent(rows, [
      defineDateColumn(t('sheets:date'), (row) => row.date),
      defineTextColumn(
        t('review:sheet.staff'),
        (row) => getStaffName(view.library, row.userId),
        20,
      ),
      defineTextColumn(t('sheets:type'), (row) => row.title, 26),
      defineTextColumn(
        t('sheets:student'),
        (row) => row.student && getStudentName(row.student),
        26,
      ),
      defineTextColumn(
        t('review:sheet.change'),
        (row) => joinDetails([row.change, row.context]),
        48,
      ),
      defineDateColumn(t('review:tab.reviewed'), (row) => row.reviewedOn),
    ]);
  },
};
