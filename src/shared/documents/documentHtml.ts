import type { Library } from '../../domain';
import { getLanguage, t } from '../../i18n';
import { DOCUMENT_STYLES } from './documentStyles';
import { buildHtml, type Html } from './html';

export interface LabelledValue {
  label: string;
  value: string;
}

/** `facts` are set in two columns, and `figures` as one row of tiles. */
export function buildValueListHtml(
  layout: 'facts' | 'figures',
  items: readonly LabelledValue[],
): Html {
  const entries = items.map(
    ({ label, value }) => buildHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return buildHtml`<dl class="${layout}">${entries}</dl>`;
}

export interface TableColumn {
  title: string;
  /** `number` aligns right and `mark` is one or two characters wide. All keep a cell on one line. */
  format?: 'number' | 'nowrap' | 'mark';
}

export interface TableRow {
  cells: readonly string[];
  appearance?: 'voided' | 'total';
}

/** The header row repeats on every page, and no row is split between two pages. */
export function buildTableHtml(columns: readonly TableColumn[], rows: readonly TableRow[]): Html {
  const headerCells = columns.map(
    ({ title, format = '' }) => buildHtml`<th class="${format}">${title}</th>`,
  );
  const bodyRows = rows.map(({ cells, appearance = '' }) => {
    const bodyCells = cells.map(
      (cell, index) => buildHtml`<td class="${columns[index]?.format ?? ''}">${cell}</td>`,
    );
    return buildHtml`<tr class="${appearance}">${bodyCells}</tr>`;
  });
  return buildHtml`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

interface DocumentContent {
  library: Pick<Library, 'name' | 'address'>;
  /** The kind of document, such as "Receipt". */
  title: string;
  /** Its number or period. */
  subtitle: string;
  /** A highlighted line above the body, such as a warning about unsynced changes. */
  notice?: string | null;
  body: Html;
  footnote: string;
  /** CSS that follows the shared styles. It is not escaped, so it must hold no user's text. */
  styles?: string;
}

/** The counters interrupt the CSS string at the placeholders of the text. */
function buildPageNumberStyle(): string {
  const text = t('documents:pageNumber', {
    page: '" counter(page) "',
    total: '" counter(pages) "',
  });
  return `@page { @bottom-right { content: "${text}"; } }`;
}

/** A complete A4 document with the library's letterhead and page numbers. */
export function buildDocumentHtml(content: DocumentContent): string {
  const { library, title, subtitle, notice, body, footnote, styles = '' } = content;
  return buildHtml`<!doctype html>
<html lang="${getLanguage()}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${subtitle}</title>
<style>${{ markup: DOCUMENT_STYLES + buildPageNumberStyle() + styles }}</style>
</head>
<body>
<header>
<div class="library"><h1>${library.name}</h1><p class="address">${library.address}</p></div>
<div class="title"><h2>${title}</h2><p class="subtitle">${subtitle}</p></div>
</header>
${notice ? buildHtml`<p class="notice">${notice}</p>` : null}
${body}
<p class="footnote">${footnote}</p>
</body>
</html>`.markup;
}
