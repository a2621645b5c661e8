import { LIMITS } from '../common/limits';
import { normalizeDigits, normalizeSpaces } from '../common/text';
import { seatLabelSchema } from './records';
import { getSeatLabelKey } from './seats';

export type SeatLabelProblem =
  | { code: 'empty' }
  | { code: 'tooManySeats' }
  | { code: 'mismatchedRange' | 'labelTooLong'; text: string };

export type ParsedSeatLabels = { labels: string[] } | { problem: SeatLabelProblem };

const RANGE_SEPARATOR = / ?(?:[-‐-―−~…]+|\.{2,}|up ?to|to|till|se|से) ?/gi;
const ENTRY_SEPARATOR = /[,;&\n]| (?:and|और) /i;
/** As in "from 1 to 20." and "1 से 20 तक". */
const FILLER_WORDS = /^from | (?:tak|तक)$|[.।]$/gi;

/** 1A has no prefix, and A1 no suffix. */
interface NumberedLabel {
  prefix: string;
  digits: string;
  suffix: string;
}

function splitNumberedLabel(label: string): NumberedLabel | null {
  const [, prefix = '', digits, suffix = ''] = /^(.*\D)?(\d+)(\D*)$/.exec(label) ?? [];
  return digits ? { prefix, digits, suffix } : null;
}

/** Leading zeros set the width: after A09 comes A10. */
function formatNumberedLabel({ prefix, digits, suffix }: NumberedLabel, number: number): string {
  return prefix + String(number).padStart(digits.startsWith('0') ? digits.length : 1, '0') + suffix;
}

function expandRange(first: NumberedLabel, last: NumberedLabel): ParsedSeatLabels {
  const lowest = Math.min(Number(first.digits), Number(last.digits));
  const labelCount = Math.abs(Number(last.digits) - Number(first.digits)) + 1;
  if (!(labelCount <= LIMITS.activeSeatCount)) return { problem: { code: 'tooManySeats' } };
  const pattern = { ...first, suffix: first.suffix || last.suffix };
  return {
    labels: Array.from({ length: labelCount }, (_, index) =>
      formatNumberedLabel(pattern, lowest + index),
    ),
  };
}

/** Ignores case and spaces. The last end of a range can leave its letters out, as in A1–20. */
function isSameAffix(firstAffix: string, lastAffix: string): boolean {
  return lastAffix === '' || getSeatLabelKey(firstAffix) === getSeatLabelKey(lastAffix);
}

/** A label can contain a dash, as in R1-1 to R1-10, so every separator is tried. */
function parseEntry(entry: string): ParsedSeatLabels {
  let isMismatched = false;
  for (const match of entry.matchAll(RANGE_SEPARATOR)) {
    const first = splitNumberedLabel(entry.slice(0, match.index));
    const last = splitNumberedLabel(entry.slice(match.index + match[0].length));
    if (!first || !last) continue;
    // R2-1 is the first seat of row 2, and not the seats R1 and R2.
    const isRowAndSeat =
      first.prefix !== '' && last.prefix === '' && Number(last.digits) <= Number(first.digits);
    if (isRowAndSeat) continue;
    const isSameSuffix = first.suffix === '' || isSameAffix(first.suffix, last.suffix);
    if (isSameAffix(first.prefix, last.prefix) && isSameSuffix) return expandRange(first, last);
    isMismatched = true;
  }
  return isMismatched ? { problem: { code: 'mismatchedRange', text: entry } } : { labels: [entry] };
}

function isCompleteEntry(word: string): boolean {
  return /\d/.test(word) && !/^[-–—]|[-–—]$/.test(word);
}

/** A space separates "A1 A2" and "1A 2A" but not "Cabin 1". */
function splitEntries(text: string): string[] {
  return normalizeDigits(text)
    .split(ENTRY_SEPARATOR)
    .map((entry) => normalizeSpaces(entry).replace(FILLER_WORDS, ''))
    .filter((entry) => entry !== '')
    .flatMap((entry) => {
      const words = entry.split(' ');
      return words.every(isCompleteEntry) ? words : [entry];
    });
}

/** Reads labels and ranges such as "A1–A20, B1 to 5, Cabin". A repeated label counts once. */
export function parseSeatLabels(text: string): ParsedSeatLabels {
  const labelsByKey = new Map<string, string>();
  for (const entry of splitEntries(text)) {
    const parsed = parseEntry(entry);
    if ('problem' in parsed) return parsed;
    for (const label of parsed.labels) {
      if (!seatLabelSchema.safeParse(label).success)
        return { problem: { code: 'labelTooLong', text: label } };
      labelsByKey.set(getSeatLabelKey(label), label);
    }
    if (labelsByKey.size > LIMITS.activeSeatCount) return { problem: { code: 'tooManySeats' } };
  }
  return labelsByKey.size > 0
    ? { labels: [...labelsByKey.values()] }
    : { problem: { code: 'empty' } };
}

/** Splits `labels` into the new ones, and the `records` (seats or lockers) that have the others. */
export function separateNewLabels<Row extends { label: string }>(
  labels: readonly string[],
  records: readonly Row[],
) {
  const recordsByKey = new Map(records.map((record) => [getSeatLabelKey(record.label), record]));
  const newLabels: string[] = [];
  const existingRecords: Row[] = [];
  for (const label of labels) {
    const record = recordsByKey.get(getSeatLabelKey(label));
    if (record) existingRecords.push(record);
    else newLabels.push(label);
  }
  return { newLabels, existingRecords };
}

/** Returns S21 after S20, and an empty string after a label without a number. */
export function suggestNextSeatLabel(lastLabel: string): string {
  const last = splitNumberedLabel(lastLabel);
  return last ? formatNumberedLabel(last, Number(last.digits) + 1) : '';
}
