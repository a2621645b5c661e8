import type { CollectionName, LibraryView, LocalDate, Member } from '../../domain';
import { getStudentName, t, type PlainKey } from '../../i18n';
import type { ColumnFormat, SheetContent } from './xlsx/sheetXml';

/** A member gets the sheet when they can read `collectionName`, and it has a row. */
export interface SheetDefinition {
  collectionName: CollectionName;
  /** A spreadsheet allows a name of 31 characters, without : \ / ? * [ or ]. */
  nameKey: PlainKey;
  buildSheet(view: LibraryView, today: LocalDate, member: Member): SheetContent;
}

export interface SheetColumn<Row> extends ColumnFormat {
  getValue: (row: Row) => string | number | null | undefined;
}

type DefineColumn<Value> = <Row>(
  heading: string,
  getValue: (row: Row) => Value | null | undefined,
  width?: number,
) => SheetColumn<Row>;

export const defineTextColumn: DefineColumn<string> = (heading, getValue, width = 14) => ({
  heading,
  type: 'text',
  width,
  getValue,
});

export const defineNumberColumn: DefineColumn<number> = (heading, getValue, width = 12) => ({
  heading,
  type: 'number',
  width,
  getValue,
});

export const defineDateColumn: DefineColumn<LocalDate> = (heading, getValue, width = 13) => ({
  heading,
  type: 'date',
  width,
  getValue,
});

/** `getPaise` returns paise, and the cell holds rupees. */
export const defineAmountColumn: DefineColumn<number> = (heading, getPaise, width = 13) => ({
  heading,
  type: 'amount',
  width,
  getValue: (row) => (getPaise(row) ?? 0) / 100,
});

/** Leaves the cell blank where there is no amount, which differs from an amount of 0. */
export const defineOptionalAmountColumn: DefineColumn<number> = (heading, getPaise, width) => ({
  ...defineAmountColumn(heading, getPaise, width),
  getValue: (row) => {
    const amountPaise = getPaise(row);
    return amountPaise && amountPaise / 100;
  },
});

export function defineStudentColumns(view: LibraryView): SheetColumn<{ studentId: string }>[] {
  function findName({ studentId }: { studentId: string }): string | undefined {
    const student = view.getRecord('students', studentId);
    return student && getStudentName(student);
  }
  return [
    defineTextColumn(t('sheets:student'), findName, 26),
    defineTextColumn(
      t('sheets:mobile'),
      (row) => view.getRecord('students', row.studentId)?.mobile,
    ),
  ];
}

export function buildSheetContent<Row>(
  rows: readonly Row[],
  columns: readonly SheetColumn<Row>[],
): SheetContent {
  return {
    columns,
    rowCount: rows.length,
    readRows: (startIndex, endIndex) =>
      rows.slice(startIndex, endIndex).map((row) => columns.map((column) => column.getValue(row))),
  };
}
