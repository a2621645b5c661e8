import { decode } from 'saxen';

import { DAY_MS } from '../../../domain';
import type { WorkbookArchive } from './WorkbookArchive';

/** What a cell's format makes its number mean. */
export type NumberKind = 'plain' | 'date' | 'time' | 'percent';

/** Serial numbers of 1 January 1970, in the two date systems of Excel. */
const UNIX_EPOCH_SERIALS = { system1900: 25569, system1904: 24107 };

/** 31 December 9999, the last date that a spreadsheet shows. */
const MAX_DATE_SERIAL = 2958465;

/** A spreadsheet shows 15 significant digits, and hides the binary error of a formula's result. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The built-in formats of ECMA-376, section 18.8.30. */
function getBuiltInKind(formatId: number): NumberKind {
  if (formatId === 9 || formatId === 10) return 'percent';
  if ([18, 19, 20, 21, 45, 46, 47].includes(formatId)) return 'time';
  const isLocalDate = (formatId >= 27 && formatId <= 36) || (formatId >= 50 && formatId <= 58);
  return isLocalDate || (formatId >= 14 && formatId <= 22) ? 'date' : 'plain';
}

function getCustomKind(formatCode: string): NumberKind {
  const symbols = formatCode.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/[dy]|mmm/i.test(symbols)) return 'date';
  if (/h/i.test(symbols)) return 'time';
  return symbols.includes('%') ? 'percent' : 'plain';
}

/** The kind of each cell style, by the index that cells refer to. */
export async function readNumberKinds(
  archive: WorkbookArchive,
  path: string,
): Promise<NumberKind[]> {
  const customKinds = new Map<number, NumberKind>();
  const kinds: NumberKind[] = [];
  let isInCellStyles = false;
  await archive.parsePart(path, {
    onOpen(name, getAttributes) {
      if (name === 'cellXfs') isInCellStyles = true;
      if (name !== 'numFmt' && !(name === 'xf' && isInCellStyles)) return;
      archive.spendBudget('cellCount', 1);
      const { numFmtId, formatCode = '' } = getAttributes();
      const formatId = Number(numFmtId);
      if (name === 'numFmt') customKinds.set(formatId, getCustomKind(decode(formatCode)));
      else kinds.push(customKinds.get(formatId) ?? getBuiltInKind(formatId));
    },
    onClose(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return kinds;
}

export type DateSystem = keyof typeof UNIX_EPOCH_SERIALS;

export function formatNumberCell(text: string, kind: NumberKind, dateSystem: DateSystem): string {
  const value = Number(text);
  if (text === '' || Number.isNaN(value)) return text;
  if (kind === 'percent') return `${Math.round(value * 100)}%`;
  // A whole column is often formatted as dates, with an amount or a mobile in it.
  const isInstant = kind === 'time' || (kind === 'date' && value >= 10_000);
  if (!isInstant || value < 0 || value > MAX_DATE_SERIAL)
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const instantMs = Math.round((value - UNIX_EPOCH_SERIALS[dateSystem]) * DAY_MS);
  const isoText = new Date(instantMs).toISOString();
  return kind === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}
