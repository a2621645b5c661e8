import { normalizeSearchText } from './text';

const SEPARATORS = /[\s()[\].\u2010-\u2015\u2212-]/g;

/** Text pasted from Contacts can start with a label such as `tel:` or `Mobile:`. */
const LABEL_PREFIX = /^[^\d+]*:/;

export function parseMobile(mobileText: string): string | null {
  if (/^[1-9]\d{9}$/.test(mobileText)) return mobileText;
  const numberText = normalizeSearchText(mobileText)
    .replace(LABEL_PREFIX, '')
    .replace(SEPARATORS, '');
  return /^(?:\+91|0091|091|91)?0?([1-9]\d{9})$/.exec(numberText)?.[1] ?? null;
}

/** 98765 43210 */
export function formatMobile(mobile: string): string {
  return `${mobile.slice(0, 5)} ${mobile.slice(5)}`.trim();
}

/**
 * Returns the digits that a stored mobile must contain to match `searchText`, or `null` when the
 * text is not part of a number.
 */
export function getMobileSearchDigits(searchText: string): string | null {
  const digits = normalizeSearchText(searchText).replace(SEPARATORS, '').replace(/^\+91/, '');
  return parseMobile(searchText) ?? (/^\d+$/.test(digits) ? digits : null);
}
