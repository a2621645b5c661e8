import type { PickedFile } from '../../services/interfaces';
import { hasRequiredColumns } from './columns';
import { describeProblems, readRegister } from './readRegister';
import { readRegisterFile } from './readRegisterFile';
import type { RegisterRow } from './readRow';

export interface FilePreview {
  rows: Partial<RegisterRow>[];
  /** `rowNumber` is `null` for an error of the whole file. */
  errors: { rowNumber: number | null; reason: string }[];
  notices?: string[];
}

/** The usual fields, and of the others only those that the row sets. */
function selectPrintedFields(row: RegisterRow): Partial<RegisterRow> {
  const { name, mobile, seat, shift, startDate, endDate, feePaise, paidPaise, ...others } = row;
  const { balancePaise, status, ...optionalFields } = others;
  return {
    name,
    mobile,
    seat,
    shift,
    startDate,
    endDate,
    feePaise,
    paidPaise,
    ...Object.fromEntries(Object.entries(optionalFields).filter(([, value]) => value)),
    ...(paidPaise === null && balancePaise !== null && { balancePaise }),
    ...(status !== 'enrolled' && { status }),
  };
}

/** Reads `file` with no corrections, and without any check against a library. */
export async function previewRegisterFile(file: PickedFile): Promise<FilePreview> {
  const result = await readRegisterFile(file);
  if (!result.isRead) return { rows: [], errors: [{ rowNumber: null, reason: result.reason }] };
  const mapping = result.table.recognisedMapping;
  if (!hasRequiredColumns(mapping)) {
    const reason = 'No row has both a Name and a Mobile heading. Add them above the students.';
    return { rows: [], errors: [{ rowNumber: null, reason }] };
  }
  const { entries, dateOrder, dateOrderConflict } = await readRegister(result.table, { mapping });
  if (dateOrderConflict) return { rows: [], errors: [dateOrderConflict] };
  return {
    rows: entries
      .filter(({ problems }) => problems.length === 0)
      .map(({ row }) => selectPrintedFields(row)),
    errors: entries
      .filter(({ problems }) => problems.length > 0)
      .map(({ rowNumber, problems }) => ({ rowNumber, reason: describeProblems(problems) })),
    ...(dateOrder === 'monthFirst' && { notices: ['Dates were read with the month first.'] }),
  };
}
