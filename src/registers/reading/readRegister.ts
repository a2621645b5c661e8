import { addDaysToDate, normalizeSearchText, type LocalDate } from '../../domain';
import { mapInBatches, type BatchOptions } from '../../eventLoop/mapInBatches';
import type { RowReference } from '../problems';
import {
  createAsker,
  getAnswer,
  type Answers,
  type AskQuestion,
  type QuestionCode,
} from '../questions';
import type { ReadingContext } from './CellReader';
import { applyColumnChoices, type ColumnChoices, type RegisterColumn } from './columns';
import type { DateOrder } from './dateCells';
import {
  findDateOrder,
  hasSwappedDates,
  MAX_LEAD_DAY_COUNT,
  swapDateCells,
  type DateOrderEvidence,
} from './dateOrder';
import { inferFeeMonthCounts } from './feeLengths';
import type { RowCells } from './fields';
import { readRow, type RegisterRow, type RowReading } from './readRow';
import type { Register, RegisterSheet } from './register';
import { hasRepeatedSeats } from './roomHeadings';
import { createSourceRowReader, type SourceRow } from './sheetRows';

/** What the user has answered and corrected in the preview. Whatever is absent has its default. */
export interface ReadingChoices {
  answers?: Answers;
  columns?: ColumnChoices;
  isIncludedBySheetName?: Readonly<Record<string, boolean>>;
  dateOrder?: DateOrder;
  editsByRowId?: Readonly<Record<string, RowCells>>;
  isSkippedByRowId?: Readonly<Record<string, boolean>>;
}

export interface RegisterEntry extends RowReference, RowReading {
  rowId: string;
  cells: RowCells;
  questionCodes: QuestionCode[];
  isSkipped: boolean;
}

export interface RegisterReading {
  entries: RegisterEntry[];
  context: ReadingContext;
  dateEvidence: DateOrderEvidence;
}

export function isSheetIncluded(sheet: RegisterSheet, choices: ReadingChoices): boolean {
  return choices.isIncludedBySheetName?.[sheet.name] ?? sheet.isIncludedByDefault;
}

/** The columns that hold a value in an included sheet. Those with one heading count once. */
export function listRegisterColumns(register: Register, choices: ReadingChoices): RegisterColumn[] {
  const columnsByKey = new Map<string, RegisterColumn>();
  for (const sheet of register.filter((candidate) => isSheetIncluded(candidate, choices))) {
    for (const column of applyColumnChoices(sheet.columns, choices.columns)) {
      const isListed = column.sampleText !== '' || column.field !== null;
      if (isListed && !columnsByKey.get(column.key)?.sampleText)
        columnsByKey.set(column.key, column);
    }
  }
  return [...columnsByKey.values()];
}

/** Left students can share a mobile with anyone, and a renewal shares its student's. */
function getDuplicateKey({ status, mobile, name, joinedOn }: RegisterRow): string | null {
  if (status === 'enrolled') return mobile;
  return status === 'left' ? `${mobile} ${normalizeSearchText(name)} ${joinedOn}` : null;
}

function getLastStatedDate({ isPeriodAssumed, joinedOn, startDate, endDate }: RegisterRow): string {
  return (isPeriodAssumed ? joinedOn : (endDate ?? startDate)) ?? '';
}

/** Of rows with one mobile, the one that ends last is the student's present membership. */
function markDuplicates(entries: readonly RegisterEntry[]): void {
  const keptEntries = new Map<string, RegisterEntry>();
  const duplicates: { key: string; entry: RegisterEntry }[] = [];
  for (const entry of entries) {
    const key = entry.isSkipped || entry.problems.length > 0 ? null : getDuplicateKey(entry.row);
    if (key === null) continue;
    const kept = keptEntries.get(key);
    const isLater = !kept || getLastStatedDate(entry.row) > getLastStatedDate(kept.row);
    if (isLater) keptEntries.set(key, entry);
    if (kept) duplicates.push({ key, entry: isLater ? kept : entry });
  }
  for (const { key, entry } of duplicates) {
    const otherRow = keptEntries.get(key) ?? entry;
    entry.problems.push({
      code: 'duplicateMobile',
      field: 'mobile',
      otherRow,
      name: otherRow.row.name,
    });
  }
}

/** The row's cells under the answers about the register's layout. */
function resolveLayout(
  source: SourceRow,
  context: ReadingContext,
  askQuestion: AskQuestion,
): RowCells {
  const { cellsAbove, seatPrefix } = source;
  let { cells } = source;
  if (context.hasRepeatedSeats && seatPrefix && askQuestion('repeatedSeat') === 'roomSeats')
    cells = { ...cells, seat: `${seatPrefix}-${cells.seat}` };
  if (!cells.seat && cellsAbove.seat && getAnswer(context.answers, 'missingSeat') === 'rowAbove') {
    askQuestion('missingSeat');
    cells = { ...cells, seat: cellsAbove.seat };
  }
  if (!cells.shift && cellsAbove.shift && askQuestion('missingShift') === 'rowAbove')
    cells = { ...cells, shift: cellsAbove.shift };
  const swappedCells = context.hasSwappedDates && swapDateCells(cells);
  return swappedCells && askQuestion('swappedDates') === 'swap'
    ? { ...cells, ...swappedCells }
    : cells;
}

function readEntry(
  source: SourceRow,
  context: ReadingContext,
  choices: ReadingChoices,
): RegisterEntry {
  const { rowId, sheetName, rowNumber } = source;
  const edits = choices.editsByRowId?.[rowId];
  const questionCodes: QuestionCode[] = [];
  const askQuestion = createAsker(context.answers, questionCodes);
  const sourceCells = resolveLayout(source, context, askQuestion);
  const cells = edits ? { ...sourceCells, ...edits } : sourceCells;
  const { row, problems } = readRow(cells, context, askQuestion, source.shortfallPaise);
  if (!edits) problems.unshift(...source.layoutProblems);
  if (source.isMonthYearMissing && !edits && askQuestion('missingYear') === 'fix')
    problems.push({ code: 'guessedYear', field: 'month', text: cells.month ?? '' });
  const isLeftOut =
    source.exclusionCode !== null && askQuestion(source.exclusionCode) === 'leaveOut';
  const isSkipped = choices.isSkippedByRowId?.[rowId] ?? isLeftOut;
  return { rowId, sheetName, rowNumber, cells, row, problems, questionCodes, isSkipped };
}

/** Reads every student of `register`, without any check against a library. */
export async function readRegister(
  register: Register,
  today: LocalDate,
  choices: ReadingChoices = {},
  { signal }: BatchOptions = {},
): Promise<RegisterReading> {
  const sheets = register.filter((sheet) => isSheetIncluded(sheet, choices));
  let sourceRows: SourceRow[] = [];
  for (const sheet of sheets) {
    const columns = applyColumnChoices(sheet.columns, choices.columns);
    const options = { today, isSheetNamed: sheets.length > 1 };
    const readSourceRow = createSourceRowReader(sheet, columns, options);
    const rows = await mapInBatches(sheet.rows, readSourceRow, { signal });
    sourceRows = sourceRows.concat(rows.filter((row) => row !== null));
  }

  // Edits apply later, so that they cannot change how the other rows are read.
  const dateEvidence = findDateOrder(sourceRows, today);
  const dateOrder = choices.dateOrder ?? dateEvidence.likelyOrder;
  const context: ReadingContext = {
    today,
    lastUsualStartDate: addDaysToDate(today, MAX_LEAD_DAY_COUNT),
    answers: choices.answers ?? {},
    dateOrder,
    dateExample: dateEvidence.examples[dateOrder],
    feeMonthCounts: inferFeeMonthCounts(sourceRows, dateOrder, today),
    hasRepeatedSeats: hasRepeatedSeats(sourceRows),
    hasSwappedDates: hasSwappedDates(sourceRows, today),
  };
  const entries = await mapInBatches(sourceRows, (row) => readEntry(row, context, choices), {
    signal,
  });
  markDuplicates(entries);
  return { entries, context, dateEvidence };
}
