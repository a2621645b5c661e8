import type { LocalDate } from '../../domain';
import type { RowProblem, RowReference } from '../problems';
import type { RegisterColumn } from './columns';
import { splitPeriodCell } from './dateCells';
import { FIELD_SEPARATORS, type RegisterField, type RowCells } from './fields';
import { listFilledTexts, type GridRow } from './grid';
import { isSameHeading } from './header';
import { createColumnReader } from './headingCells';
import { parseMonthHeading } from './headings';
import { listMonthColumns, readMonthCells } from './monthColumns';
import type { RegisterSheet } from './register';
import { getRoomPrefix, parseRoomHeading } from './roomHeadings';
import { cleanCell, listShiftHours, parseAmountCell, parseMobileCell } from './valueCells';
import { findShiftLabel, isLeftLabel, isNoneWord, isVacancyWord } from './wordCells';

/** A student's cells, with what the sheet around them adds. */
export interface SourceRow extends RowReference {
  /** Unique within the register. */
  rowId: string;
  cells: RowCells;
  /** The question to ask of a row that the sheet sets apart. */
  exclusionCode: 'hiddenRow' | 'struckRow' | null;
  /** For a blank seat or shift, the last one above it: a merged cell is blank in a CSV file. */
  cellsAbove: Pick<RowCells, 'seat' | 'shift'>;
  /** Stands for the room whose heading is above the row. Empty without a room or a seat. */
  seatPrefix: string;
  /** The row's paid month comes from a heading without a year. */
  isMonthYearMissing: boolean;
  /** What earlier month columns lack of the fee. */
  shortfallPaise: number;
  /** Ambiguities in the row's layout, which end once the user has checked the row. */
  layoutProblems: RowProblem[];
}

const TOTAL_LABEL = /^(grand |sub ?)?totals?\b|^(कुल|योग)( |$)/i;
const DITTO_MARK = /^(["”〃]|''|,,|-? ?do ?-?|same|वही)$/i;

/** Repeating one of these in a second row would count its money twice. */
const UNSHARED_FIELDS: readonly RegisterField[] = ['paid', 'balance', 'earlierDue', 'deposit'];

/** A row with only these describes a seat. */
const SEAT_FIELDS = [
  'seat',
  'room',
  'shift',
  'shiftHours',
  'plan',
  'fee',
  'monthlyFee',
  'status',
  'locker',
];

/** The label can be in any column. A row with a person's name or a valid mobile is a student. */
function isTotalRow({ name = '', mobile = '' }: RowCells, row: GridRow): boolean {
  const labels = /^[\d ]*$/.test(name) ? listFilledTexts(row) : [name];
  return labels.some((text) => TOTAL_LABEL.test(text.trim())) && !parseMobileCell(mobile);
}

function isStudentRow(cells: RowCells, row: GridRow): boolean {
  if (isTotalRow(cells, row)) return false;
  if (cells.name && !isVacancyWord(cells.name)) return true;
  return Object.entries(cells).some(
    ([field, text]) => text && text !== '0' && field !== 'name' && !SEAT_FIELDS.includes(field),
  );
}

function joinCell(field: RegisterField, previousText: string | undefined, text: string): string {
  if (!previousText || !text) return previousText || text;
  const isRepeated = field === 'name' && previousText.includes(text);
  return isRepeated ? previousText : previousText + FIELD_SEPARATORS[field] + text;
}

function addCells(cells: RowCells, addedCells: RowCells): void {
  for (const [field, text] of Object.entries(addedCells) as [RegisterField, string][])
    cells[field] = joinCell(field, cells[field], text);
}

/** Moves what one cell says about another field: hours as the shift, two dates, `Asha (left)`. */
function spreadCells(cells: RowCells): RowCells {
  if (cells.shiftHours !== undefined && cells.shift === undefined) {
    cells.shift = cells.shiftHours;
    delete cells.shiftHours;
  }
  const [, name, remark] = /^(.+?) ?\((.+)\)$/.exec(cells.name ?? '') ?? [];
  if (remark && !cells.status && isLeftLabel(remark))
    Object.assign(cells, { name, status: 'Left' });
  const [startDate, endDate] = (cells.period && splitPeriodCell(cells.period)) || [];
  return startDate ? { ...cells, period: '', startDate, endDate } : cells;
}

/** The text of a row that can be a heading between rows: one cell, or one and its hours. */
function findLabelText(row: GridRow): string {
  const texts = listFilledTexts(row);
  const [label = '', hoursText = ''] = texts;
  if (texts.length === 1) return label;
  const hasHours = texts.length === 2 && listShiftHours(hoursText).length > 0;
  return hasHours && findShiftLabel(label) ? texts.join(' ') : '';
}

/** The cells that a heading between rows, or a sheet's name, gives to the rows below it. */
function readSectionLabel(text: string): RowCells | null {
  const room = parseRoomHeading(text);
  const shift = room ? room.shift : findShiftLabel(text);
  if (shift) return { shift, status: '' };
  if (room) return {};
  return isLeftLabel(text) ? { status: 'Left' } : null;
}

/** Returns a reader for the rows of `sheet`, in order. It gives `null` for a row that is no student. */
export function createSourceRowReader(
  sheet: RegisterSheet,
  columns: readonly RegisterColumn[],
  { today, isSheetNamed }: { today: LocalDate; isSheetNamed: boolean },
): (row: GridRow) => SourceRow | null {
  const monthColumns = listMonthColumns(columns, sheet.rows, today);
  const hasMonthYears = columns.some(({ heading }) => parseMonthHeading(heading)?.year);
  const usedColumns = columns
    .filter(({ field, heading }) => field !== 'month' || !parseMonthHeading(heading))
    .flatMap(({ field, ...column }) => (field ? [{ ...column, field }] : []))
    .sort((first, second) => first.rank - second.rank);
  const mobileColumn = usedColumns.find(({ field }) => field === 'mobile');
  const fields = usedColumns.map(({ field }) => field);
  const columnReaders = new Map(
    usedColumns.map((column) => [column.index, createColumnReader(column, fields)]),
  );
  const sheetCells = readSectionLabel(sheet.name) ?? {};
  let sectionCells: RowCells = Object.assign({}, ...sheet.titles.map(readSectionLabel));
  let room = [...sheet.titles, sheet.name].map(parseRoomHeading).find(Boolean);
  const previousTexts: string[] = [];
  let lastCells: SourceRow['cellsAbove'] = {};

  function readCells(row: GridRow, layoutProblems: RowProblem[]): RowCells {
    const cells: RowCells = {};
    for (const { index, field } of usedColumns) {
      const ownText = row.cells[index] ?? '';
      const isDitto = ownText.length <= 6 && DITTO_MARK.test(ownText.trim());
      const text = cleanCell(isDitto ? (previousTexts[index] ?? '') : ownText, field);
      previousTexts[index] = text;
      const readColumn = columnReaders.get(index);
      if (readColumn) addCells(cells, readColumn(text));
      else cells[field] = joinCell(field, cells[field], text);
      const isShared = row.inheritedIndexes?.includes(index) && UNSHARED_FIELDS.includes(field);
      if (isShared && parseAmountCell(text))
        layoutProblems.push({ code: 'sharedAmount', field, text });
    }
    return cells;
  }

  return function readSourceRow(row) {
    const labelText = findLabelText(row);
    const labelCells = labelText === '' ? null : readSectionLabel(labelText);
    if (labelCells) {
      sectionCells = { ...sectionCells, ...labelCells };
      room = parseRoomHeading(labelText) ?? room;
      lastCells = {};
    }
    const mobileText = mobileColumn && row.cells[mobileColumn.index]?.trim();
    if (labelCells || (mobileText && isSameHeading(mobileText, mobileColumn.heading))) return null;

    const layoutProblems: RowProblem[] = [];
    const cells = spreadCells(readCells(row, layoutProblems));
    const cellsAbove = lastCells;
    lastCells = { seat: cells.seat || cellsAbove.seat, shift: cells.shift || cellsAbove.shift };
    if (!isStudentRow(cells, row)) return null;
    if (
      row.cells.length > columns.length &&
      row.cells.slice(columns.length).some((text) => text?.trim())
    )
      layoutProblems.push({ code: 'extraCells', field: null });

    for (const field of ['shift', 'status'] as const) {
      const text = sectionCells[field] || sheetCells[field];
      if (text) cells[field] ||= text;
    }
    const seatPrefix = cells.room ? getRoomPrefix(cells.room) : room?.seatPrefix;
    const months =
      monthColumns.length > 0 ? readMonthCells(row, monthColumns, cells.monthlyFee) : null;
    return {
      rowId: `${sheet.name}!${row.rowNumber}`,
      sheetName: isSheetNamed ? sheet.name : '',
      rowNumber: row.rowNumber,
      cells: months ? { ...cells, ...months.cells } : cells,
      exclusionCode: (row.isHidden && 'hiddenRow') || (row.isStruck && 'struckRow') || null,
      cellsAbove,
      seatPrefix: seatPrefix && cells.seat && !isNoneWord(cells.seat) ? seatPrefix : '',
      isMonthYearMissing: !hasMonthYears && Boolean(months?.cells.month),
      shortfallPaise: months?.shortfallPaise ?? 0,
      layoutProblems,
    };
  };
}
