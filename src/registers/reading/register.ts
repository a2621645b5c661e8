import { compareText, LIMITS, sumBy } from '../../domain';
import { findMissingField, recognizeColumns, type RegisterColumn } from './columns';
import { parseDateCell } from './dateCells';
import { getFieldKind, type RegisterField } from './fields';
import {
  HEADER_SEARCH_ROW_COUNT,
  listFilledTexts,
  MAX_SHEET_COUNT,
  type FileFailure,
  type Grid,
  type GridRow,
} from './grid';
import { listTables, type Table } from './tables';
import { parseMobileCell } from './valueCells';
import { findShiftLabel, isLeftLabel } from './wordCells';

export interface RegisterSheet {
  /** Empty for a CSV file. */
  name: string;
  isHidden: boolean;
  columns: RegisterColumn[];
  /** The rows above the header that hold one text. */
  titles: string[];
  rows: GridRow[];
  isIncludedByDefault: boolean;
}

/** The sheets of a file that hold students. The first is the main one. */
export type Register = readonly [RegisterSheet, ...RegisterSheet[]];

export type RegisterResult =
  { isRead: true; register: Register } | { isRead: false; failure: FileFailure };

export function refuseFile(failure: FileFailure): RegisterResult {
  return { isRead: false, failure };
}

function buildSheet({ bodyIndex, headings, ...grid }: Table): RegisterSheet {
  const rows = grid.rows.slice(bodyIndex);
  // A workbook can have values under no heading. In a CSV file they come from a stray comma.
  const measuredRows = grid.name === '' && bodyIndex > 0 ? [] : rows;
  const width = Math.max(headings.length, ...measuredRows.map(({ cells }) => cells.length));
  const titleRows = grid.rows.slice(0, bodyIndex).map(listFilledTexts);
  return {
    name: grid.name,
    isHidden: grid.isHidden,
    columns: recognizeColumns(
      Array.from({ length: width }, (_item, index) => headings[index] ?? ''),
      rows,
      grid.hiddenIndexes,
    ),
    titles: titleRows.filter((texts) => texts.length === 1).flat(),
    rows,
    isIncludedByDefault: false,
  };
}

function listFields({ columns }: RegisterSheet): RegisterField[] {
  return [...new Set(columns.flatMap(({ field }) => field ?? []))];
}

function listColumnTexts(sheet: RegisterSheet, isSelected: (field: RegisterField) => boolean) {
  return sheet.columns
    .filter(({ field }) => field && isSelected(field))
    .flatMap(({ index }) => sheet.rows.flatMap(({ cells }) => cells[index] ?? []));
}

function listMobiles(sheet: RegisterSheet): string[] {
  return listColumnTexts(sheet, (field) => field === 'mobile')
    .map((text) => text.replace(/\D/g, '').slice(-10))
    .filter((digits) => digits !== '');
}

function findLastDate(sheet: RegisterSheet): string {
  return listColumnTexts(sheet, (field) => getFieldKind(field) === 'date').reduce((last, text) => {
    const date = parseDateCell(text, 'dayFirst', '2000-06-30') ?? '';
    return date > last ? date : last;
  }, '');
}

function hasSameLayout(sheet: RegisterSheet, main: RegisterSheet): boolean {
  const fields = listFields(sheet);
  const mainFields = listFields(main);
  return mainFields.filter((field) => fields.includes(field)).length >= mainFields.length * 0.8;
}

/**
 * The sheets laid out like the fullest one are parts of one register: a sheet for each shift, or for
 * each month. The most recent comes first, and a sheet that mostly repeats its students is history.
 */
function selectSheets(sheets: readonly RegisterSheet[]): RegisterSheet[] {
  const [fullest] = [...sheets].sort(
    (first, second) =>
      Number(first.isHidden) - Number(second.isHidden) ||
      listFields(second).length - listFields(first).length,
  );
  if (!fullest || sheets.length === 1) return sheets.map(includeSheet);

  const parts = sheets
    .filter((sheet) => sheet.isHidden === fullest.isHidden)
    .filter(
      (sheet) =>
        hasSameLayout(sheet, fullest) || findShiftLabel(sheet.name) || isLeftLabel(sheet.name),
    );
  const knownMobiles = new Set<string>();
  const includedSheets = new Set<RegisterSheet>();
  const datedParts = parts.map((sheet) => ({ sheet, lastDate: findLastDate(sheet) }));
  datedParts.sort((first, second) => compareText(second.lastDate, first.lastDate));
  for (const { sheet } of datedParts) {
    const mobiles = listMobiles(sheet);
    const knownCount = mobiles.filter((mobile) => knownMobiles.has(mobile)).length;
    if (knownCount > 0 && knownCount * 2 >= mobiles.length && !findShiftLabel(sheet.name)) continue;
    includedSheets.add(sheet);
    for (const mobile of mobiles) knownMobiles.add(mobile);
  }
  const otherSheets = sheets.filter(
    (sheet) =>
      !includedSheets.has(sheet) &&
      (parts.includes(sheet) ||
        findMissingField(sheet.columns) ||
        listMobiles(sheet).some((mobile) => !knownMobiles.has(mobile))),
  );
  return [...parts.filter((sheet) => includedSheets.has(sheet)).map(includeSheet), ...otherSheets];
}

function includeSheet(sheet: RegisterSheet): RegisterSheet {
  return { ...sheet, isIncludedByDefault: true };
}

/** A list of days, such as `1–5, 7, 9, 10–14, 19`, can have ten digits too. */
function isMobileText(text: string): boolean {
  return /\d{3}/.test(text) && parseMobileCell(text) !== null;
}

function hasMobiles(sheet: RegisterSheet): boolean {
  return sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .some((row) => listFilledTexts(row).some(isMobileText));
}

export function buildRegister(grids: readonly Grid[]): RegisterResult {
  const tables = grids.flatMap(listTables);
  if (tables.length > MAX_SHEET_COUNT) return refuseFile({ code: 'tooManySheets' });
  const sheets = tables.map(buildSheet).filter(({ rows }) => rows.length > 0);
  const candidates = sheets.filter(
    (sheet) => !findMissingField(sheet.columns) || hasMobiles(sheet),
  );
  const [main, ...others] = selectSheets(candidates.length > 0 ? candidates : sheets.slice(0, 1));
  if (!main) return refuseFile({ code: 'noStudents' });
  if (main.columns.length < 2) return refuseFile({ code: 'singleColumn' });

  const included = [main, ...others].filter((sheet) => sheet.isIncludedByDefault);
  const rowCount = sumBy(included, ({ rows }) => rows.length);
  if (rowCount > LIMITS.importRowCount) return refuseFile({ code: 'tooManyRows' });
  return { isRead: true, register: [main, ...others] };
}
