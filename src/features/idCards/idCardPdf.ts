import { formatMobile, type IdCard, type LibraryView } from '../../domain';
import {
  formatFullDate,
  getLanguage,
  getSeatLabel,
  getShiftNames,
  runInLanguage,
  t,
} from '../../i18n';
import { buildHtml, type Html } from '../../shared/documents/html';
import { palettes } from '../../theme/colors';
import { printFonts } from '../../theme/printFonts';

export const CARDS_PER_PAGE = 8;

/** A name above this length takes the smaller size, and up to three lines. */
const LONG_NAME_LENGTH = 22;

const colors = palettes.light;

/** A card has the size of a bank card, and fits the same holders. */
const STYLES = `
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 8pt/1.35 ${printFonts.body}; color: ${colors.text}; }
.page { display: flex; flex-wrap: wrap; justify-content: space-between; width: 177.2mm; margin: 0 auto; break-inside: avoid; }
.page + .page { break-before: page; }
.card { display: flex; flex-direction: column; width: 85.6mm; height: 54mm; margin-bottom: 6mm; overflow: hidden; border: 0.5pt solid ${colors.outlineStrong}; }
.line, .name, .shift dd { overflow: hidden; text-overflow: ellipsis; }
.line { white-space: nowrap; }
header { display: flex; flex-direction: column; justify-content: center; height: 12.5mm; padding: 0 4mm; background: ${colors.header}; color: ${colors.onHeader}; border-bottom: 0.8mm solid ${colors.accent}; }
h1 { font: bold 11pt/1.5 ${printFonts.display}; }
header p { font-size: 6.5pt; color: ${colors.onHeaderSecondary}; }
.body { display: flex; flex: 1; gap: 3.5mm; min-height: 0; padding: 3mm 4mm 0; }
.photo { flex: none; width: 24mm; height: 27mm; object-fit: cover; }
div.photo { display: flex; align-items: center; justify-content: center; border: 0.5pt dashed ${colors.outlineStrong}; color: ${colors.textSecondary}; }
.facts { display: flex; flex: 1; flex-direction: column; min-width: 0; height: 27mm; }
.name, .shift dd { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow-wrap: anywhere; }
.name { flex: none; font: bold 11.5pt/1.4 ${printFonts.display}; }
.name.long { font-size: 7.5pt; -webkit-line-clamp: 3; }
dl { display: flex; gap: 4mm; margin-top: auto; }
dt, .mobile { color: ${colors.textSecondary}; }
dt { font-size: 6.5pt; }
dd { font-size: 9pt; font-weight: 600; }
.seat { flex: none; }
.shift { min-width: 0; }
footer { display: flex; align-items: flex-end; justify-content: space-between; height: 11mm; padding: 0 4mm 2.5mm; }
.validity { font-size: 9pt; font-weight: 600; color: ${colors.accentText}; }
.signature { width: 26mm; border-top: 0.5pt solid ${colors.outlineStrong}; font-size: 6.5pt; text-align: center; color: ${colors.textSecondary}; }
`;

function buildCardHtml(view: LibraryView, card: IdCard, photoBase64: string | undefined): Html {
  const { student, seatId, shiftIds, validUntil } = card;
  const photo = photoBase64
    ? buildHtml`<img class="photo" alt="" src="data:image/jpeg;base64,${photoBase64}">`
    : buildHtml`<div class="photo">${t('studentDetails:card.photo')}</div>`;
  return buildHtml`<article class="card">
<header><h1 class="line">${view.library.name}</h1><p class="line">${view.library.address}</p></header>
<div class="body">${photo}<div class="facts">
<h2 class="name ${student.name.length > LONG_NAME_LENGTH ? 'long' : ''}">${student.name}</h2>
<p class="mobile">${formatMobile(student.mobile)}</p>
<dl>
<div class="seat"><dt>${t('studentDetails:card.seat')}</dt><dd>${getSeatLabel(view, seatId)}</dd></div>
<div class="shift"><dt>${t('studentDetails:card.shift')}</dt><dd>${getShiftNames(view, shiftIds)}</dd></div>
</dl>
</div></div>
<footer>
<p class="validity">${t('studentDetails:card.validUntil', { date: formatFullDate(validUntil) })}</p>
<p class="signature">${t('studentDetails:card.signature')}</p>
</footer>
</article>`;
}

/** In the library's language for students. A card without a photo has a space to glue one. */
export function buildIdCardsHtml(
  view: LibraryView,
  cards: readonly IdCard[],
  photosByStudentId: ReadonlyMap<string, string>,
): string {
  return runInLanguage(view.library.studentLanguage, () => {
    const cardMarkup = cards.map((card) =>
      buildCardHtml(view, card, photosByStudentId.get(card.student.id)),
    );
    const pages: Html[] = [];
    for (let index = 0; index < cards.length; index += CARDS_PER_PAGE) {
      pages.push(
        buildHtml`<section class="page">${cardMarkup.slice(index, index + CARDS_PER_PAGE)}</section>`,
      );
    }
    return buildHtml`<!doctype html>
<html lang="${getLanguage()}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('studentDetails:card.title')}</title>
<style>${{ markup: STYLES }}</style>
</head>
<body>${pages}</body>
</html>`.markup;
  });
}
