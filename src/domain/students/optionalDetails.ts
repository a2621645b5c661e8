import { z } from 'zod';

import { noteSchema, optionalMobileSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { normalizeDigits, normalizeSpaces, removeLoneSurrogates } from '../common/text';
import { encodeIssue } from '../common/validationIssues';
import { maskAadhaarNumbers } from './privacy/aadhaar';

export const ID_TYPES = ['aadhaar', 'pan', 'voterId', 'licence', 'collegeId', 'other'] as const;
export type IdType = (typeof ID_TYPES)[number];

/** The last four letters and digits of an ID number, in upper case. */
export function getIdLastFour(idNumber: string): string {
  return normalizeDigits(idNumber)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .slice(-4);
}

const optionalLineSchema = z
  .string()
  .overwrite(removeLoneSurrogates)
  .overwrite(normalizeSpaces)
  .overwrite(maskAadhaarNumbers)
  .max(LIMITS.nameLength, encodeIssue('tooLong', { maximum: LIMITS.nameLength }));

export const optionalDetailsSchema = z.strictObject({
  guardianName: optionalLineSchema,
  guardianMobile: optionalMobileSchema,
  exam: optionalLineSchema,
  notes: noteSchema.overwrite(maskAadhaarNumbers),
  idType: z.enum(ID_TYPES).nullable(),
  idLastFour: z
    .string()
    .overwrite(getIdLastFour)
    .regex(/^([A-Z\d]{4})?$/, encodeIssue('idLastFour')),
});

export type OptionalDetails = z.infer<typeof optionalDetailsSchema>;

export const EMPTY_DETAILS: OptionalDetails = {
  guardianName: '',
  guardianMobile: '',
  exam: '',
  notes: '',
  idType: null,
  idLastFour: '',
};

/** A stored student lacks the details that were never given, which keeps the cache small. */
export function getOptionalDetails(student: Partial<OptionalDetails>): OptionalDetails {
  return {
    guardianName: student.guardianName ?? '',
    guardianMobile: student.guardianMobile ?? '',
    exam: student.exam ?? '',
    notes: student.notes ?? '',
    idType: student.idType ?? null,
    idLastFour: student.idLastFour ?? '',
  };
}

export function hasOptionalDetails(student: Partial<OptionalDetails>): boolean {
  return Object.values(getOptionalDetails(student)).some(Boolean);
}

export function omitEmptyDetails<Fields extends Partial<OptionalDetails>>(fields: Fields): Fields {
  const entries = Object.entries(fields).filter(([key, value]) => value || !(key in EMPTY_DETAILS));
  return Object.fromEntries(entries) as Fields;
}
