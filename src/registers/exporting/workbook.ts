import {
  addDaysToDate,
  calculateEndDate,
  canReadCollection,
  COLLECTION_NAMES,
  COLLECTIONS,
  type LibraryView,
  type LocalDate,
  type Member,
} from '../../domain';
import type { BatchOptions } from '../../eventLoop/mapInBatches';
import { t } from '../../i18n';
import { getFieldLabel } from '../problemText';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from './sheetCells';
import * as sheets from './sheets';
import { writeWorkbook } from './xlsx/writeWorkbook';

/** In the order of `COLLECTIONS`, with the set-up that every member reads at the end. */
export function listReadableSheets(member: Member): SheetDefinition[] {
  const names = COLLECTION_NAMES.filter((name) => canReadCollection(member, name));
  const setupNames = names.filter((name) => COLLECTIONS[name].readers === 'member');
  return [...names.filter((name) => !setupNames.includes(name)), ...setupNames].flatMap((name) =>
    Object.values(sheets).filter((sheet) => sheet.collectionName === name),
  );
}

/** The sheets that `member` would get, with the size of each one's collection. */
export function listSheetCounts(view: LibraryView, _today: LocalDate, member: Member) {
  return listReadableSheets(member)
    .map(({ nameKey, collectionName }) => ({
      nameKey,
      recordCount: view.listRecords(collectionName).length,
    }))
    .filter(({ recordCount }) => recordCount > 0);
}

/** Lists every sheet's records in one synchronous step, so that the sheets agree with one another. */
export function buildLibraryWorkbook(
  view: LibraryView,
  today: LocalDate,
  member: Member,
  onProgress?: BatchOptions['onProgress'],
): Promise<Uint8Array> {
  const namedSheets = listReadableSheets(member).map(({ nameKey, buildSheet }) => ({
    name: t(nameKey),
    ...buildSheet(view, today, member),
  }));
  // A workbook needs one sheet, even without a row.
  return writeWorkbook(
    namedSheets.filter(({ rowCount }, index) => rowCount > 0 || index === 0),
    onProgress,
  );
}

const SAMPLE_STUDENTS = [
  { seat: 'S1', shiftKey: 'common:fullDay', feePaise: 900_00, paidPaise: 900_00 },
  { seat: 'S2', shiftKey: 'plans:preset.morning', feePaise: 500_00, paidPaise: 300_00 },
  { seat: 'S2', shiftKey: 'plans:preset.evening', feePaise: 500_00, paidPaise: 0 },
] as const;

export function buildSampleWorkbook(today: LocalDate): Promise<Uint8Array> {
  const rows = SAMPLE_STUDENTS.map((student, index) => {
    const startDate = addDaysToDate(today, -7 * index);
    const endDate = calculateEndDate(startDate, { unitCount: 1, durationUnit: 'month' });
    const name = t('registers:sampleStudent', { number: index + 1 });
    // No Indian mobile starts with 5, so a sample row that is left in can never reach a person.
    return { ...student, name, mobile: `500000000${index + 1}`, startDate, endDate };
  });
  const content = buildSheetContent(rows, [
    defineTextColumn(getFieldLabel('name'), (row) => row.name, 26),
    defineTextColumn(getFieldLabel('mobile'), (row) => row.mobile),
    defineTextColumn(getFieldLabel('seat'), (row) => row.seat, 8),
    defineTextColumn(getFieldLabel('shift'), (row) => t(row.shiftKey)),
    defineDateColumn(getFieldLabel('startDate'), (row) => row.startDate),
    defineDateColumn(getFieldLabel('endDate'), (row) => row.endDate),
    defineAmountColumn(getFieldLabel('fee'), (row) => row.feePaise),
    defineAmountColumn(getFieldLabel('paid'), (row) => row.paidPaise),
  ]);
  return writeWorkbook([{ name: t('sheets:name.students'), ...content }]);
}
