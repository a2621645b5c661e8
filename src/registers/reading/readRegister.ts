import { normalizeSearchText, type LocalDate } from '../../domain';
import { mapInBatches, type BatchOptions } from '../../eventLoop/mapInBatches';
import { createAsker, getAnswer, type Answers } from '../questions';
import type { ReadingContext } from './CellReader';
import { applyColumnChoices, type ColumnChoices, type RegisterColumn } from './columns';
import type { DateOrder } from './dateCells';
import { findDateOrder, type DateOrderEvidence } from './dateOrder';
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

export interface RegisterEntry extends SourceRow, RowReading {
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

/** Of rows with one mobile, the one that ends last is the student's present membership. */
function markDuplicates(entries: readonly RegisterEntry[]): void {
  const keptEntries = new Map<string, RegisterEntry>();
  const duplicates: { key: string; entry: RegisterEntry }[] = [];
  for (const entry of entries) {
    const key = entry.isSkipped || entry.problems.length > 0 ? null : getDuplicateKey(entry.row);
    if (key === null) continue;
    const kept = keptEntries.get(key);
    const isLater = !kept || (entry.row.endDate ?? '') > (kept.row.endDate ?? '');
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

function addSeatPrefix({ cells, seatPrefix }: SourceRow, { answers }: ReadingContext): RowCells {
  if (getAnswer(answers, 'repeatedSeat') === 'sameSeats') return cells;
  return { ...cells, seat: `${seatPrefix}-${cells.seat}` };
}

function readEntry(
  source: SourceRow,
  context: ReadingContext,
  choices: ReadingChoices,
): RegisterEntry {
  const edits = choices.editsByRowId?.[source.rowId];
  const isSeatAmbiguous = context.hasRepeatedSeats && source.seatPrefix !== '';
  const sourceCells = isSeatAmbiguous ? addSeatPrefix(source, context) : source.cells;
  const cells = edits ? { ...sourceCells, ...edits } : sourceCells;
  const reading = readRow(cells, context, source.shortfallPaise);
  if (isSeatAmbiguous) reading.questionCodes.push('repeatedSeat');
  if (!edits) reading.problems.unshift(...source.layoutProblems);
  const askQuestion = createAsker(context.answers, reading.questionCodes);
  if (source.isMonthYearMissing && !edits && askQuestion('missingYear') === 'fix')
    reading.problems.push({ code: 'guessedYear', field: 'month', text: cells.month ?? '' });
  const isLeftOut = source.isHidden && askQuestion('hiddenRow') === 'leaveOut';
  const isSkipped = choices.isSkippedByRowId?.[source.rowId] ?? isLeftOut;
  return { ...source, ...reading, cells, isSkipped };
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
    answers: choices.answers ?? {},
    dateOrder,
    dateExample: dateEvidence.examples[dateOrder],
    feeMonthCounts: inferFeeMonthCounts(sourceRows, dateOrder, today),
    hasRepeatedSeats: hasRepeatedSeats(sourceRows),
  };
  const entries = await mapInBatches(sourceRows, (row) => readEntry(row, context, choices), {
    signal,
  });
  markDuplicates(entries);
  return { entries, context, dateEvidence };
}
