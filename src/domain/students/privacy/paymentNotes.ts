import { noteSchema } from '../../common/fieldSchemas';
import { maskAadhaarNumbers } from './aadhaar';
import { isValidAadhaarNumber } from './aadhaarChecksum';

/** A UPI reference is twelve digits without a separator. */
const REFERENCE_PATTERN = /(?<![\d०-९])(\d{12})(?![\d०-९])/;
const AADHAAR_WORD = /a+dha+r|\buid|आधार/i;

/**
 * Masks Aadhaar numbers, and keeps UPI references. About one reference in ten is also a valid
 * Aadhaar number, and is masked.
 */
export function maskPaymentNote(note: string): string {
  if (AADHAAR_WORD.test(note)) return maskAadhaarNumbers(note);
  return note
    .split(REFERENCE_PATTERN)
    .map((part) =>
      REFERENCE_PATTERN.test(part) && !isValidAadhaarNumber(part) ? part : maskAadhaarNumbers(part),
    )
    .join('');
}

/** The note of a payment, or the reason for its void. */
export const paymentNoteSchema = noteSchema.overwrite(maskPaymentNote);
