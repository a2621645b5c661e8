import { z } from 'zod';

import {
  decodeIssue,
  encodeIssue,
  formatInteger,
  formatRupees,
  type ValidationCode,
  type ValidationIssue,
} from '../domain';
import { validation as englishTexts } from './en/validation';
import { t } from './translate';

// A check without a message of its own would show zod's English default.
z.config({ customError: () => encodeIssue('invalid') });

export function describeIssue(issue: ValidationIssue): string {
  const { code, minimum = 0, maximum = 0, maximumPaise = 0 } = issue;
  // A newer server can send a code that this release does not know.
  if (!(code in englishTexts)) return t('validation:invalid');
  return t(`validation:${code}`, {
    minimum: formatInteger(minimum),
    maximum: formatInteger(maximum),
    amount: formatRupees(maximumPaise),
  });
}

/** Translates a domain schema's message. A form's own schema gives text that is already translated. */
export function describeFieldError(message: string): string {
  const issue = decodeIssue(message);
  return issue ? describeIssue(issue) : message;
}

/** Release 1.0 stored the English text of an issue in place of its code. */
export function findIssueByEnglishText(text: string | undefined): ValidationIssue {
  const entry = Object.entries(englishTexts).find(([, englishText]) => englishText === text);
  return { code: (entry?.[0] ?? 'invalid') as ValidationCode };
}
