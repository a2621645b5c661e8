import { readSheet } from 'read-excel-file/universal';

import { hasRequiredColumns } from './columns';
import {
  buildTable,
  isBlankRow,
  NOT_SPREADSHEET_REASON,
  createReadFailure,
  ROW_LIMIT_TEXT,
  type TableResult,
} from './registerTable';
import { unpackWorkbook, type UnpackedWorkbook } from './unpackWorkbook';

const TOO_LARGE_REASON = `This workbook is too large to read. Copy up to ${ROW_LIMIT_TEXT} of students into a new file, and choose that.`;
const DAMAGED_REASON =
  'This workbook is damaged. Open it, save it again as .xlsx, and choose that.';

/** A spreadsheet shows 15 significant digits, and hides the binary error of a formula's result. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    const isValid = !Number.isNaN(value.getTime());
    return isValid ? value.toISOString().slice(0, 10) : '#####';
  }
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return value === null ? '' : String(value);
}

async function readTable(
  { archive, sheetCount }: UnpackedWorkbook,
  sheetNumber: number,
): Promise<TableResult> {
  const sheetRows = await readSheet(archive, sheetNumber);
  const rows = sheetRows
    .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
    .filter((row) => !isBlankRow(row.cells));
  return buildTable(rows, { sheetNumber, sheetCount });
}

async function readFirstRegister(workbook: UnpackedWorkbook): Promise<TableResult> {
  const results: TableResult[] = [];
  for (let sheetNumber = 1; sheetNumber <= workbook.sheetCount; sheetNumber += 1) {
    const result = await readTable(workbook, sheetNumber);
    if (result.isRead && hasRequiredColumns(result.table.recognisedMapping)) return result;
    if (!result.isRead && result.isOverLimit) return result;
    results.push(result);
  }
  return (
    results.find((result) => result.isRead) ??
    results[0] ??
    createReadFailure(NOT_SPREADSHEET_REASON)
  );
}

/** Without `sheetNumber`, reads the first sheet that has name and mobile columns. */
export async function readRegisterWorkbook(
  bytes: Uint8Array,
  sheetNumber?: number,
): Promise<TableResult> {
  let workbook: UnpackedWorkbook | null = null;
  try {
    workbook = unpackWorkbook(bytes);
    if (!workbook) return createReadFailure(TOO_LARGE_REASON);
    return await (sheetNumber ? readTable(workbook, sheetNumber) : readFirstRegister(workbook));
  } catch {
    return createReadFailure(workbook?.hasOmittedSheet ? TOO_LARGE_REASON : DAMAGED_REASON);
  }
}
