import { decode } from 'saxen';

import { DAY_MS } from '../../../domain';
import { isTrueAttribute, type WorkbookArchive } from './WorkbookArchive';

/** What a cell's format makes its number mean. */
type NumberKind = 'plain' | 'date' | 'month' | 'time' | 'percent';

export interface CellStyle {
  numberKind: NumberKind;
  isStruck: boolean;
}

/** Serial numbers of 1 January 1970, in the two date systems of Excel. */
const UNIX_EPOCH_SERIALS = { system1900: 25569, system1904: 24107 };

/** 31 December 9999, the last date that a spreadsheet shows. */
const MAX_DATE_SERIAL = 2958465;

/** A spreadsheet shows 15 significant digits, and hides the binary error of a formula's result. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The built-in formats of ECMA-376, section 18.8.30. */
function getBuiltInKind(formatId: number): NumberKind {
  if (formatId === 17) return 'month';
  if (formatId === 9 || formatId === 10) return 'percent';
  if ([18, 19, 20, 21, 45, 46, 47].includes(formatId)) return 'time';
  const isLocalDate = (formatId >= 27 && formatId <= 36) || (formatId >= 50 && formatId <= 58);
  return isLocalDate || (formatId >= 14 && formatId <= 22) ? 'date' : 'plain';
}

function getCustomKind(formatCode: string): NumberKind {
  const symbols = formatCode.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/d/i.test(symbols)) return 'date';
  if (/y|mmm/i.test(symbols)) return 'month';
  if (/h/i.test(symbols)) return 'time';
  return symbols.includes('%') ? 'percent' : 'plain';
}

/** Each cell style, by the index that cells refer to. */
export async function readCellStyles(archive: WorkbookArchive, path: string): Promise<CellStyle[]> {
  const customKinds = new Map<number, NumberKind>();
  const struckFontIndexes = new Set<number>();
  const styles: CellStyle[] = [];
  let fontIndex = -1;
  let listName = '';
  await archive.parsePart(path, {
    onOpen(name, getAttributes) {
      if (['numFmts', 'fonts', 'cellXfs'].includes(name)) listName = name;
      if (listName === '') return;
      archive.spendBudget('cellCount', 1);
      const { numFmtId, formatCode = '', fontId, val: value = '1' } = getAttributes();
      const formatId = Number(numFmtId);
      if (name === 'font') fontIndex += 1;
      if (name === 'strike' && isTrueAttribute(value)) struckFontIndexes.add(fontIndex);
      if (name === 'numFmt') customKinds.set(formatId, getCustomKind(decode(formatCode)));
      if (name !== 'xf') return;
      const numberKind = customKinds.get(formatId) ?? getBuiltInKind(formatId);
      styles.push({ numberKind, isStruck: struckFontIndexes.has(Number(fontId)) });
    },
    onClose(name) {
      if (name === listName) listName = '';
    },
  });
  return styles;
}

export type DateSystem = keyof typeof UNIX_EPOCH_SERIALS;

export function formatNumberCell(text: string, kind: NumberKind, dateSystem: DateSystem): string {
  const value = Number(text);
  if (text === '' || Number.isNaN(value)) return text;
  if (kind === 'percent') return `${Math.round(value * 100)}%`;
  // A whole column is often formatted as dates, with an amount or a mobile in it.
  const isInstant = kind === 'time' || (kind !== 'plain' && value >= 10_000);
  if (!isInstant || value < 0 || value > MAX_DATE_SERIAL)
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const instantMs = Math.round((value - UNIX_EPOCH_SERIALS[dateSystem]) * DAY_MS);
  const isoText = new Date(instantMs).toISOString();
  if (kind === 'time') return isoText.slice(11, 16);
  // A typed Jan-27 is stored as the first of the month.
  const dateText = isoText.slice(0, 10);
  return kind === 'month' ? dateText.replace(/-01$/, '') : dateText;
}
