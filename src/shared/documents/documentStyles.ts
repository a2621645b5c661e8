import { palettes } from '../../theme/colors';
import { printFonts } from '../../theme/printFonts';

const colors = palettes.light;

/** Android takes the page size and margins from `@page`; iOS takes them from the PDF service. */
export const DOCUMENT_STYLES = `
@page {
  size: A4;
  margin: 36pt;
  @bottom-right {
    font: 8pt ${printFonts.body};
    color: ${colors.textSecondary};
  }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 10pt/1.4 ${printFonts.body}; color: ${colors.text}; overflow-wrap: break-word; }
h1, h2, p, dl, dd { margin: 0; }
header {
  display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 16pt; padding: 16pt 18pt;
  background: ${colors.header}; color: ${colors.onHeader}; border-bottom: 3pt solid ${colors.accent};
}
header .library { flex: 1; min-width: 0; }
header .title { max-width: 45%; text-align: right; }
header h1 { font: bold 20pt/1.25 ${printFonts.display}; }
header .address { margin-top: 2pt; color: ${colors.onHeaderSecondary}; white-space: pre-line; }
header .subtitle { font: bold 14pt/1.4 ${printFonts.display}; }
h2 {
  margin: 18pt 0 4pt; font-size: 8pt; letter-spacing: 1pt; text-transform: uppercase;
  color: ${colors.accentText}; break-after: avoid;
}
h2:lang(hi) { font-size: 10pt; line-height: 11.2pt; letter-spacing: 0; text-transform: none; }
header h2 { margin: 3pt 0 0; color: ${colors.accent}; }
.facts { display: flex; flex-wrap: wrap; row-gap: 10pt; }
.facts div { width: 50%; padding-right: 12pt; }
.facts dd { font-size: 11pt; font-weight: 600; }
.figures { display: flex; flex-wrap: wrap; gap: 8pt; margin: 14pt 0; break-inside: avoid; }
.figures div { flex: 1; padding: 10pt 12pt; background: ${colors.background}; }
.figures dd { font: bold 16pt/1.3 ${printFonts.display}; white-space: nowrap; }
dt { font-size: 9pt; color: ${colors.textSecondary}; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 5pt 6pt; text-align: left; vertical-align: top; }
th { font-size: 9pt; background: ${colors.background}; border-bottom: 1pt solid ${colors.text}; }
td { border-bottom: 0.5pt solid ${colors.outline}; overflow-wrap: anywhere; }
.nowrap, .number { white-space: nowrap; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
tr.total td { font-weight: bold; border-top: 1pt solid ${colors.text}; border-bottom: 0; }
tr.voided td { color: ${colors.textSecondary}; text-decoration: line-through; }
.notice { margin-bottom: 14pt; padding: 6pt 10pt; background: ${colors.warningContainer}; color: ${colors.warning}; }
.footnote { margin-top: 14pt; font-size: 9pt; color: ${colors.textSecondary}; }
`;
