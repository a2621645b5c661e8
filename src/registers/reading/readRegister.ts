import { normalizeSearchText } from '../../domain';
import { mapInBatches, type BatchOptions } from '../../eventLoop/mapInBatches';
import { REGISTER_FIELDS, type ColumnMapping, type RegisterField } from './columns';
import { getNumericDateOrder, type DateOrder } from './dateCells';
import { readRow, type RegisterRow, type RowCells, type RowProblem } from './readRow';
import { isBlankRow, type RegisterTable, type TableRow } from './registerTable';
import { cleanCell, parseMobileCell } from './valueCells';

/** What the user has corrected in the preview. */
export interface ReadingChoices {
  mapping: ColumnMapping;
  /** Without it, the dates themselves decide. */
  dateOrder?: DateOrder;
  editsByRowNumber?: Readonly<Record<number, RowCells>>;
  skippedRowNumbers?: readonly number[];
}

export interface RegisterEntry {
  rowNumber: number;
  cells: RowCells;
  /** Complete only when `problems` is empty. */
  row: RegisterRow;
  problems: RowProblem[];
  isSkipped: boolean;
}

export interface RegisterReading {
  /** Empty while there is a `dateOrderConflict`. */
  entries: RegisterEntry[];
  dateOrder: DateOrder;
  /** Whether any date is all digits with the year last, so that its order matters. */
  hasNumericDates: boolean;
  dateOrderConflict: { rowNumber: number; reason: string } | null;
}

interface MappedRow {
  rowNumber: number;
  cells: RowCells;
  hasExtraCells: boolean;
}

export const DATE_FIELDS: readonly RegisterField[] = ['startDate', 'endDate', 'joinedOn', 'leftOn'];

const TOTAL_LABEL = /^(grand |sub ?)?totals?\b|^(कुल|योग)( |$)/i;

const EXTRA_CELLS_PROBLEM: RowProblem = {
  field: null,
  reason:
    'This row has more values than there are headings, so some may be in the wrong column. Look for a comma inside a name or an amount.',
};

/** The label can be in any column. A row with a person's name or a valid mobile is a student. */
function isTotalRow({ name = '', mobile = '' }: RowCells, texts: readonly string[]): boolean {
  const labels = /^[\d ]*$/.test(name) ? texts : [name];
  return labels.some((text) => TOTAL_LABEL.test(text.trim())) && !parseMobileCell(mobile);
}

/** Returns `null` for a row that is no student: a total, a repeated header, or a serial number. */
function mapRow(
  table: RegisterTable,
  { rowNumber, cells: texts }: TableRow,
  mapping: ColumnMapping,
): MappedRow | null {
  const cells: RowCells = {};
  for (const field of REGISTER_FIELDS) {
    const columnIndex = mapping[field];
    if (columnIndex !== undefined) cells[field] = cleanCell(texts[columnIndex] ?? '', field);
  }
  const isHeader = Boolean(cells.mobile) && cells.mobile === table.headings[mapping.mobile ?? -1];
  const isUnused = Object.values(cells).every((text) => text === '' || text === '0');
  if (isHeader || isUnused || isTotalRow(cells, texts)) return null;
  return { rowNumber, cells, hasExtraCells: !isBlankRow(texts.slice(table.headings.length)) };
}

type DateExamples = Partial<Record<DateOrder | 'either', { rowNumber: number; text: string }>>;

function collectDateExamples({ rowNumber, cells }: MappedRow, examples: DateExamples): void {
  for (const field of DATE_FIELDS) {
    const text = cells[field];
    const order = text && getNumericDateOrder(text);
    if (order) examples[order] ??= { rowNumber, text };
  }
}

/** Left students can share a mobile with anyone, and a renewal shares its student's. */
function getDuplicateKey({
  status,
  mobile,
  name,
  joinedOn,
  startDate,
}: RegisterRow): string | null {
  if (status === 'enrolled') return mobile;
  if (status === 'left') return `${mobile} ${normalizeSearchText(name)} ${joinedOn ?? startDate}`;
  return null;
}

/** Of rows with one mobile, the one that ends last is the student's present membership. */
function markDuplicates(entries: readonly RegisterEntry[]): void {
  const candidates = entries.filter((entry) => !entry.isSkipped && entry.problems.length === 0);
  const keptEntries = new Map<string | null, RegisterEntry>();
  for (const entry of candidates) {
    const key = getDuplicateKey(entry.row);
    const kept = keptEntries.get(key);
    const isLater = (entry.row.endDate ?? '') > (kept?.row.endDate ?? '');
    if (key !== null && (!kept || isLater)) keptEntries.set(key, entry);
  }
  for (const entry of candidates) {
    const kept = keptEntries.get(getDuplicateKey(entry.row));
    if (!kept || kept === entry) continue;
    const reason = `Row ${kept.rowNumber} (${kept.row.name}) has the same mobile.`;
    entry.problems.push({ field: 'mobile', reason });
  }
}

/** Reads every student of `table`, without any check against a library. */
export async function readRegister(
  table: RegisterTable,
  choices: ReadingChoices,
  { signal }: BatchOptions = {},
): Promise<RegisterReading> {
  const skippedRowNumbers = new Set(choices.skippedRowNumbers);
  const dateExamples: DateExamples = {};
  const mappedRows = await mapInBatches(
    table.rows,
    (tableRow) => {
      const mappedRow = mapRow(table, tableRow, choices.mapping);
      // Edits apply later, so that they cannot change how the other rows' dates are read.
      if (mappedRow) collectDateExamples(mappedRow, dateExamples);
      return mappedRow;
    },
    { signal },
  );

  const { dayFirst, monthFirst } = dateExamples;
  const dateOrder = choices.dateOrder ?? (monthFirst ? 'monthFirst' : 'dayFirst');
  const hasNumericDates = Object.keys(dateExamples).length > 0;
  if (dayFirst && monthFirst && !choices.dateOrder) {
    const reason = `Row ${dayFirst.rowNumber} has the day first (${dayFirst.text}), but row ${monthFirst.rowNumber} has the month first (${monthFirst.text}). All dates must be in one order.`;
    const dateOrderConflict = { rowNumber: monthFirst.rowNumber, reason };
    return { entries: [], dateOrder, hasNumericDates, dateOrderConflict };
  }

  const entries = await mapInBatches(
    mappedRows.filter((mappedRow) => mappedRow !== null),
    ({ rowNumber, cells: fileCells, hasExtraCells }): RegisterEntry => {
      const edits = choices.editsByRowNumber?.[rowNumber];
      const cells = { ...fileCells, ...edits };
      const { row, problems } = readRow(cells, dateOrder);
      if (hasExtraCells && !edits) problems.unshift(EXTRA_CELLS_PROBLEM);
      return { rowNumber, cells, row, problems, isSkipped: skippedRowNumbers.has(rowNumber) };
    },
    { signal },
  );
  markDuplicates(entries);
  return { entries, dateOrder, hasNumericDates, dateOrderConflict: null };
}

export function describeProblems(problems: readonly RowProblem[]): string {
  return problems.map((problem) => problem.reason).join(' ');
}
