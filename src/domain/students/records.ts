import { z } from 'zod';

import type { Attribution } from '../billing/records';
import type { LocalDate } from '../common/dates';
import {
  addressSchema,
  mobileSchema,
  nameSchema,
  optionalMobileSchema,
} from '../common/fieldSchemas';
import type { Reminder } from '../messages/records';
import type { BaseRecord } from '../records';

export const studentFieldsSchema = z.strictObject({
  name: nameSchema,
  mobile: mobileSchema,
  altMobile: optionalMobileSchema,
  address: addressSchema,
  photoPath: z
    .string()
    .regex(/^photos\/[\da-f-]{36}\.jpg$/)
    .nullable(),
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
  /** Absent until the student first changes. A conflict reports it. */
  lastChange?: StudentChange;
}
