import {
  addDaysToDate,
  calculateEndDate,
  canReadCollection,
  FULL_DAY_LABEL,
  type CollectionName,
  type LibraryView,
  type LocalDate,
  type Member,
} from '../../../domain';
import type { BatchOptions } from '../../../eventLoop/mapInBatches';
import { FIELD_LABELS } from '../reading/columns';
import {
  buildExpensesSheet,
  buildInvoicesSheet,
  buildMembershipsSheet,
  buildPaymentsSheet,
  buildRejectedPaymentsSheet,
} from './historySheets';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
} from './sheetCells';
import { buildStudentsSheet } from './studentsSheet';
import type { SheetContent } from './xlsx/sheetXml';
import { writeWorkbook } from './xlsx/writeWorkbook';

interface SheetDefinition {
  name: string;
  collectionName: CollectionName;
  buildSheet: (view: LibraryView, today: LocalDate, canReadMoney: boolean) => SheetContent;
}

const SHEETS: readonly SheetDefinition[] = [
  { name: 'Students', collectionName: 'students', buildSheet: buildStudentsSheet },
  { name: 'Memberships', collectionName: 'memberships', buildSheet: buildMembershipsSheet },
  { name: 'Invoices', collectionName: 'invoices', buildSheet: buildInvoicesSheet },
  { name: 'Payments', collectionName: 'payments', buildSheet: buildPaymentsSheet },
  { name: 'Expenses', collectionName: 'expenses', buildSheet: buildExpensesSheet },
  {
    name: 'Money not saved',
    collectionName: 'rejectedPayments',
    buildSheet: buildRejectedPaymentsSheet,
  },
];

export function listReadableSheets(member: Member): SheetDefinition[] {
  return SHEETS.filter((sheet) => canReadCollection(member, sheet.collectionName));
}

/** Lists every sheet's records in one synchronous step, so that the sheets agree with one another. */
export function buildLibraryWorkbook(
  view: LibraryView,
  today: LocalDate,
  member: Member,
  onProgress?: BatchOptions['onProgress'],
): Promise<Uint8Array> {
  const canReadMoney = canReadCollection(member, 'invoices');
  return writeWorkbook(
    listReadableSheets(member).map(({ name, buildSheet }) => ({
      name,
      ...buildSheet(view, today, canReadMoney),
    })),
    onProgress,
  );
}

const SAMPLE_STUDENTS = [
  { name: 'First student', seat: 'S1', shift: FULL_DAY_LABEL, feePaise: 900_00, paidPaise: 900_00 },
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
