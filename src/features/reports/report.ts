import type { CollectionName } from '../../domain';
import type { LabelledValue, TableColumn, TableRow } from '../../shared/documents/documentHtml';

export const REPORT_KINDS = ['students', 'fees', 'expenses', 'attendance'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** A report is offered only to a member who can read its collection. */
export const REPORT_COLLECTIONS: Record<ReportKind, CollectionName> = {
  students: 'students',
  fees: 'payments',
  expenses: 'expenses',
  attendance: 'attendance',
};

export interface ReportColumn extends TableColumn {
  /** Relative to the other columns of the table. */
  widthWeight: number;
}

/** One record, as a table row of the PDF and as a list row of the preview. */
export interface ReportRow extends TableRow {
  title: string;
  subtitle: string;
  amountText: string | null;
}

/** The view model of both the preview and the PDF. */
export interface Report {
  title: string;
  figures: LabelledValue[];
  /** The first figure by status, mode or category. */
  breakdown: LabelledValue[];
  columns: ReportColumn[];
  /** Rows are formatted on demand, because the preview shows only a few of thousands. */
  rowFormatters: (() => ReportRow)[];
  totalCells: string[] | null;
  /** Explains what the report counts. */
  note: string;
}
