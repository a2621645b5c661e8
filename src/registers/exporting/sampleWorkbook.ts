import { addDaysToDate, calculateEndDate, type LocalDate } from '../../domain';
import { t } from '../../i18n';
import { getFieldLabel } from '../problemText';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
} from './sheetCells';
import { writeWorkbook } from './xlsx/writeWorkbook';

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
