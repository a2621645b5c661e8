import { LIMITS } from '../common/limits';
import { normalizeDigits, normalizeSpaces } from '../common/text';
import { seatLabelSchema, type Seat } from './records';
import { getSeatLabelKey } from './seats';

export type SeatLabelProblem =
  | { code: 'empty' }
  | { code: 'tooManySeats' }
  | { code: 'mismatchedRange' | 'labelTooLong'; text: string };

export type ParsedSeatLabels = { labels: string[] } | { problem: SeatLabelProblem };

const RANGE_SEPARATOR = /(\d) ?(?:[-‐-―−~…]|\.{2,}|to|से) ?/gi;

interface NumberedLabel {
  prefix: string;
  digits: string;
}

function splitNumberedLabel(label: string): NumberedLabel | null {
  const [, prefix = '', digits] = /^(.*\D)?(\d+)$/.exec(label) ?? [];
  return digits ? { prefix, digits } : null;
}

/** Leading zeros set the width: after A09 comes A10. */
function formatNumberedLabel({ prefix, digits }: NumberedLabel, number: number): string {
  return prefix + String(number).padStart(digits.startsWith('0') ? digits.length : 1, '0');
}

function expandRange(first: NumberedLabel, last: NumberedLabel): ParsedSeatLabels {
  const lowest = Math.min(Number(first.digits), Number(last.digits));
  const labelCount = Math.abs(Number(last.digits) - Number(first.digits)) + 1;
  if (!(labelCount <= LIMITS.activeSeatCount)) return { problem: { code: 'tooManySeats' } };
  return {
    labels: Array.from({ length: labelCount }, (_, index) =>
      formatNumberedLabel(first, lowest + index),
    ),
  };
}

/** A label can contain a dash, as in R1-1 to R1-10, so every separator is tried. */
function parseEntry(entry: string): ParsedSeatLabels {
  let isMismatched = false;
  for (const match of entry.matchAll(RANGE_SEPARATOR)) {
    const first = splitNumberedLabel(entry.slice(0, match.index + 1));
    const last = splitNumberedLabel(entry.slice(match.index + match[0].length));
    if (!first || !last) continue;
    const isSamePrefix = getSeatLabelKey(last.prefix) === getSeatLabelKey(first.prefix);
    if (isSamePrefix || last.prefix === '') return expandRange(first, last);
    isMismatched = true;
  }
  return isMismatched ? { problem: { code: 'mismatchedRange', text: entry } } : { labels: [entry] };
}

/** A space separates "A1 A2" but not "Cabin 1". */
function splitEntries(text: string): string[] {
  return normalizeDigits(text)
    .split(/[,;&\n]| and /i)
    .map(normalizeSpaces)
    .filter((entry) => entry !== '')
    .flatMap((entry) => {
      const words = entry.split(' ');
      return words.every((word) => /^[^-–—].*\d$|^\d$/.test(word)) ? words : [entry];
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

/** Splits `labels` into those that no seat has yet, and the seats that have the others. */
export function separateNewLabels(labels: readonly string[], seats: readonly Seat[]) {
  const seatsByKey = new Map(seats.map((seat) => [getSeatLabelKey(seat.label), seat]));
  const newLabels: string[] = [];
  const existingSeats: Seat[] = [];
  for (const label of labels) {
    const seat = seatsByKey.get(getSeatLabelKey(label));
    if (seat) existingSeats.push(seat);
    else newLabels.push(label);
  }
  return { newLabels, existingSeats };
}

/** Returns S21 after S20, and an empty string after a label without a number. */
export function suggestNextSeatLabel(lastLabel: string): string {
  const last = splitNumberedLabel(lastLabel);
  return last ? formatNumberedLabel(last, Number(last.digits) + 1) : '';
}
