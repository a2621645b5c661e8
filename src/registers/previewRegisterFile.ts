import type { LocalDate } from '../domain';
import type { PickedFile } from '../services/interfaces';
import { listQuestions } from './listQuestions';
import { describeFileFailure, describeProblems } from './problemText';
import { describeDefaultAnswer } from './questionText';
import { findMissingField } from './reading/columns';
import type { FileFailure } from './reading/grid';
import { readRegister, type RegisterEntry } from './reading/readRegister';
import { readRegisterFile } from './reading/readRegisterFile';

interface FilePreview {
  rows: Record<string, unknown>[];
  /** `rowNumber` is `null` for an error of the whole file. */
  errors: { rowNumber: number | null; sheetName?: string; reason: string }[];
  /** The preview's questions, with the answers that were taken. */
  notices?: string[];
}

/** The usual fields, and of the others only those that say something more. */
function selectPrintedFields({ row }: RegisterEntry): Record<string, unknown> {
  const { name, mobile, seat, shift, startDate, endDate, feePaise, paidPaise, ...others } = row;
  const { balancePaise, status, joinedOn, shiftHours, planDuration, ...optionalFields } = others;
  return {
    ...{ name, mobile, seat, shift, startDate, endDate, feePaise, paidPaise },
    ...Object.fromEntries(Object.entries(optionalFields).filter(([, value]) => value)),
    ...(joinedOn && joinedOn !== startDate && { joinedOn }),
    ...(shiftHours.length > 0 && { shiftHours }),
    ...(paidPaise === null && balancePaise !== null && { balancePaise }),
    ...(status !== 'enrolled' && { status }),
  };
}

function previewFailure(failure: FileFailure): FilePreview {
  return { rows: [], errors: [{ rowNumber: null, reason: describeFileFailure(failure) }] };
}

/** Reads `file` with the default answers, and without any check against a library. */
export async function previewRegisterFile(
  file: PickedFile,
  today: LocalDate,
): Promise<FilePreview> {
  const result = await readRegisterFile(file);
  if (!result.isRead) return previewFailure(result.failure);
  const { register } = result;
  if (findMissingField(register[0].columns)) return previewFailure({ code: 'noRequiredColumns' });

  const reading = await readRegister(register, today);
  const entries = reading.entries.filter(({ isSkipped }) => !isSkipped);
  const notices = listQuestions(register, {}, reading).map(describeDefaultAnswer);
  return {
    rows: entries.filter(({ problems }) => problems.length === 0).map(selectPrintedFields),
    errors: entries
      .filter(({ problems }) => problems.length > 0)
      .map(({ rowNumber, sheetName, problems }) => ({
        rowNumber,
        ...(sheetName && { sheetName }),
        reason: describeProblems(problems),
      })),
    ...(notices.length > 0 && { notices }),
  };
}
