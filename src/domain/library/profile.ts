import { z } from 'zod';

import { addressSchema, createCountSchema, nameSchema } from '../common/fieldSchemas';
import { LANGUAGES } from '../common/languages';
import { LIMITS } from '../common/limits';
import { normalizeSpaces } from '../common/text';
import { encodeIssue } from '../common/validationIssues';

export const libraryProfileSchema = z.strictObject({
  name: nameSchema,
  address: addressSchema,
  expiringDays: createCountSchema(0, LIMITS.expiringDays),
  /** For this many days after their end date, a student is late and renews without a gap. */
  graceDays: createCountSchema(0, LIMITS.graceDays),
  countryCode: z
    .string()
    .overwrite((text) => `+${text.replace(/\s/g, '').replace(/^(\+|00)/, '')}`)
    .regex(/^\+[1-9]\d{0,2}$/, encodeIssue('countryCode')),
  upiId: z
    .string()
    .overwrite((text) => normalizeSpaces(text).replaceAll(' ', ''))
    .regex(/^([\w.-]{2,64}@[a-z][a-z\d.]{1,32})?$/i, encodeIssue('upiId')),
  /** The language of receipts, ID cards and the default template. */
  studentLanguage: z.enum(LANGUAGES),
});

export type LibraryProfile = z.infer<typeof libraryProfileSchema>;

/** Returns the profile's fields without the library's others. */
export function getLibraryProfile(library: LibraryProfile): LibraryProfile {
  const fieldNames = libraryProfileSchema.keyof().options;
  return Object.fromEntries(fieldNames.map((name) => [name, library[name]])) as LibraryProfile;
}
