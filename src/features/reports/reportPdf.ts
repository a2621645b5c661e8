import type { Library, LocalDate, Period } from '../../domain';
import { mapInBatches, type BatchOptions } from '../../eventLoop/mapInBatches';
import { formatFullDate, formatFullPeriod, formatMonth, isWholeMonth, t } from '../../i18n';
import {
  buildDocumentHtml,
  buildTableHtml,
  buildValueListHtml,
} from '../../shared/documents/documentHtml';
import { buildHtml } from '../../shared/documents/html';
import type { PdfDocument } from '../../shared/documents/useSharePdf';
import { palettes } from '../../theme/colors';
import {
  CELL_PADDING,
  estimateSummaryHeight,
  estimateTableHeight,
  listColumnFractions,
  measureRow,
  paginateRows,
  TABLE_FONT_SIZE,
  TABLE_LINE_HEIGHT,
} from './pageLayout';
import type { Report, ReportColumn } from './report';

/** Bounds the memory of the print view: over 300 pages. */
export const MAX_PDF_ROW_COUNT = 10_000;

const REPORT_STYLES = `
@page { @bottom-right { content: none; } }
section + section { break-before: page; page-break-before: always; }
.breakdown { display: flex; flex-wrap: wrap; gap: 2pt 16pt; margin: 0 0 16pt; font-size: 9pt; }
.caption { display: flex; gap: 12pt; padding-bottom: 6pt; font-size: 8pt; line-height: 12pt; white-space: nowrap; color: ${palettes.light.textSecondary}; }
.caption span:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }
table { table-layout: fixed; }
section:not(:last-of-type) table { height: var(--table-height); }
th, td { padding: ${CELL_PADDING}pt; font-size: ${TABLE_FONT_SIZE}pt; line-height: ${TABLE_LINE_HEIGHT}pt; }
th.mark, td.mark { padding-inline: 0; border-left: 0.5pt solid ${palettes.light.outline}; font-size: 6.5pt; letter-spacing: 0; text-align: center; white-space: nowrap; }
`;

function buildStyles(columns: readonly ReportColumn[]): string {
  const widthRules = listColumnFractions(columns).map(
    (fraction, index) => `th:nth-child(${index + 1}) { width: ${(fraction * 100).toFixed(2)}%; }`,
  );
  return REPORT_STYLES + widthRules.join('\n');
}

/** Always has the year, because a PDF is read later. */
function formatReportPeriod(period: Period | null): string {
  if (!period) return t('periods:allDates');
  if (isWholeMonth(period)) return formatMonth(period.startDate);
  if (period.startDate === period.endDate) return formatFullDate(period.startDate);
  return formatFullPeriod(period);
}

export interface ReportContext {
  library: Pick<Library, 'name' | 'address'>;
  period: Period | null;
  today: LocalDate;
  notice: string | null;
}

export async function buildReportPdf(
  report: Report,
  { library, period, today, notice }: ReportContext,
  batchOptions?: BatchOptions,
): Promise<PdfDocument> {
  const { title, figures, breakdown, columns, rowFormatters, totalCells, note } = report;
  const periodText = formatReportPeriod(period);
  const rows = await mapInBatches(
    rowFormatters,
    (formatRow) => measureRow(formatRow(), columns),
    batchOptions,
  );
  if (totalCells) rows.push(measureRow({ cells: totalCells, appearance: 'total' }, columns));

  const pages = paginateRows(rows, estimateSummaryHeight(library, notice !== null));
  const pageSections = pages.map(
    (
      pageRows,
      index,
    ) => buildHtml`<section style="--table-height: ${String(estimateTableHeight(pageRows))}pt">
<p class="caption"><span>${title} · ${periodText} · ${library.name}</span><span>${t('reports:pdf.page', { page: index + 1, pageCount: pages.length })}</span></p>
${buildTableHtml(columns, pageRows)}
</section>`,
  );
  const breakdownItems = breakdown.map(
    ({ label, value }) => buildHtml`<span>${label} <strong>${value}</strong></span>`,
  );

  return {
    fileName: `${title} - ${periodText} - ${library.name}`,
    html: buildDocumentHtml({
      library,
      title,
      subtitle: periodText,
      notice,
      styles: buildStyles(columns),
      body: buildHtml`${buildValueListHtml('figures', figures)}
<p class="breakdown">${breakdownItems}</p>
${pageSections}`,
      footnote: `${note} ${t('reports:pdf.madeOn', { date: formatFullDate(today) })}`,
    }),
  };
}
