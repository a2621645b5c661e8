import { LIMITS } from './limits';
import { formatInteger, normalizeSearchText } from './text';

/** Commas must group digits, so that a decimal comma such as `12,50` is not read as 1,250. */
const AMOUNT_PATTERN = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;

/** Returns `null` for text that is not an amount from 0 to `LIMITS.amountPaise`. */
export function parseAmountPaise(amountText: string): number | null {
  const numberText = normalizeSearchText(amountText)
    .replace(/^(₹|rs\.?|inr|रु\.?) ?/, '')
    .replace(/ ?(\/-|\/=|₹|rs\.?|inr)$/, '');
  const match = AMOUNT_PATTERN.exec(numberText);
  if (!match || !/\d/.test(numberText)) return null;
  const [, rupeeText = '', paiseText = ''] = match;
  const amountPaise = Number(rupeeText.replace(/,/g, '')) * 100 + Number(paiseText.padEnd(2, '0'));
  return amountPaise <= LIMITS.amountPaise ? amountPaise : null;
}

/** Formats a non-negative amount as an amount field shows it: 1,200.50. */
export function formatAmountText(amountPaise: number): string {
  const rupeeText = formatInteger(Math.floor(amountPaise / 100));
  const paise = amountPaise % 100;
  return paise === 0 ? rupeeText : `${rupeeText}.${String(paise).padStart(2, '0')}`;
}

/** For a field that is left empty to mean 0. */
export function formatOptionalAmountText(amountPaise: number): string {
  return amountPaise > 0 ? formatAmountText(amountPaise) : '';
}

export function formatRupees(amountPaise: number): string {
  if (!Number.isInteger(amountPaise)) {
    throw new RangeError(`amountPaise must be an integer, received ${amountPaise}`);
  }
  return `${amountPaise < 0 ? '−' : ''}₹${formatAmountText(Math.abs(amountPaise))}`;
}

/** The share of `amountPaise` for `dayCount` of `periodDayCount` days, rounded half up to a rupee. */
export function calculateProratedPaise(
  amountPaise: number,
  dayCount: number,
  periodDayCount: number,
): number {
  return Math.round((amountPaise * dayCount) / (periodDayCount * 100)) * 100;
}
