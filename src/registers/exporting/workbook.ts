import {
  addDaysToDate,
  calculateEndDate,
  canReadCollection,
  COLLECTION_NAMES,
  type LibraryView,
  type LocalDate,
  type Member,
} from '../../domain';
import type { BatchOptions } from '../../eventLoop/mapInBatches';
import { t } from '../../i18n';
import { FIELD_LABELS } from '../reading/columns';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from './sheetCells';
import * as sheets from './sheets';
import { writeWorkbook } from './xlsx/writeWorkbook';

export function listReadableSheets(member: Member): SheetDefinition[] {
  return COLLECTION_NAMES.filter((name) => canReadCollection(member, name)).flatMap((name) =>
    Object.values(sheets).filter((sheet) => sheet.collectionName === name),
  );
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
  { name: 'First student', seat: 'S1', shift: 'Full day', feePaise: 900_00, paidPaise: 900_00 },
  { name: 'Second student', seat: 'S2', shift: 'Morning', feePaise: 500_00, paidPaise: 300_00 },
  { name: 'Third student', seat: 'S2', shift: 'Evening', feePaise: 500_00, paidPaise: 0 },
];

export function buildSampleWorkbook(today: LocalDate): Promise<Uint8Array> {
  const rows = SAMPLE_STUDENTS.map((student, index) => {
    const startDate = addDaysToDate(today, -7 * index);
    const endDate = calculateEndDate(startDate, { unitCount: 1, durationUnit: 'month' });
    // No Indian mobile starts with 5, so a sample row that is left in can never reach a person.
    return { ...student, mobile: `500000000${index + 1}`, startDate, endDate };
  });
  const content = buildSheetContent(rows, [
    defineTextColumn(FIELD_LABELS.name, (row) => row.name, 26),
    defineTextColumn(FIELD_LABELS.mobile, (row) => row.mobile),
    defineTextColumn(FIELD_LABELS.seat, (row) => row.seat, 8),
    defineTextColumn(FIELD_LABELS.shift, (row) => row.shift),
    defineDateColumn(FIELD_LABELS.startDate, (row) => row.startDate),
    defineDateColumn(FIELD_LABELS.endDate, (row) => row.endDate),
    defineAmountColumn(FIELD_LABELS.fee, (row) => row.feePaise),
    defineAmountColumn(FIELD_LABELS.paid, (row) => row.paidPaise),
  ]);
  return writeWorkbook([{ name: 'Students', ...content }]);
}
