import { getEnquiryStatus } from '../../domain/enquiries';
import { getShiftNames, getStudentName, t } from '../../i18n';
import {
  buildSheetContent,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const ENQUIRIES_SHEET: SheetDefinition = {
  collectionName: 'enquiries',
  nameKey: 'enquiries:title',
  buildSheet(view) {
    const rows = [...view.listRecords('enquiries')].sort(
      (first, second) => first.askedAtMs - second.askedAtMs,
    );
    return buildSheetContent(rows, [
      defineDateColumn(t('enquiries:askedOn'), (row) => row.askedOn),
      defineTextColumn(
        t('enquiries:form.name'),
        ({ name, mobile }) => getStudentName({ name, isErased: mobile === '' }),
        24,
      ),
      defineTextColumn(t('sheets:mobile'), (row) => row.mobile),
      defineTextColumn(t('sheets:shift'), (row) => getShiftNames(view, row.shiftIds), 20),
      defineTextColumn(t('sheets:status'), (row) => t(`enquiries:status.${getEnquiryStatus(row)}`)),
      defineDateColumn(t('enquiries:form.callBackOn'), (row) => row.callBackOn),
      defineTextColumn(
        t('enquiries:sheet.trialSeat'),
        (row) => view.getRecord('seats', row.trial?.seatId)?.label,
      ),
      defineDateColumn(t('enquiries:sheet.trialStart'), (row) => row.trial?.startDate),
      defineDateColumn(t('enquiries:sheet.trialEnd'), (row) => row.trial?.endDate),
      defineDateColumn(t('enquiries:sheet.closedOn'), (row) => row.closedOn),
      defineTextColumn(t('sheets:note'), (row) => row.note, 40),
    ]);
  },
};
