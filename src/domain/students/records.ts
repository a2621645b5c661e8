import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import {
  addressSchema,
  mobileSchema,
  nameSchema,
  optionalMobileSchema,
} from '../common/fieldSchemas';
import type { AgreedPrice } from '../memberships/records';
import type { Reminder } from '../messages/records';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';
import { optionalDetailsSchema } from './optionalDetails';
import { maskAadhaarNumbers } from './privacy/aadhaar';

export const studentFieldsSchema = z.strictObject({
  name: nameSchema.overwrite(maskAadhaarNumbers),
  mobile: mobileSchema,
  altMobile: optionalMobileSchema,
  address: addressSchema.overwrite(maskAadhaarNumbers),
  photoPath: z
    .string()
    .regex(/^photos\/[\da-f-]{36}\.jpg$/)
    .nullable(),
  ...optionalDetailsSchema.partial().shape,
});

export type StudentFields = z.infer<typeof studentFieldsSchema>;

export interface StudentChange extends Attribution {
  action: 'edit' | 'departure' | 'rejoin';
}

export interface Student extends BaseRecord, StudentFields {
  joinedOn: LocalDate;
  leftAt: LocalDate | null;
  isErased: boolean;
  lastReminder: Reminder | null;
  /** Absent until a price is first agreed. */
  agreedPrice?: AgreedPrice | null;
  /** Absent until the student first changes. A conflict reports it. */
  lastChange?: StudentChange;
}
