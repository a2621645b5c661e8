import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { amountPaiseSchema } from '../common/fieldSchemas';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';
import { seatLabelSchema } from '../seats/records';

export const lockerFieldsSchema = z.strictObject({
  label: seatLabelSchema,
  /** For one month. */
  pricePaise: amountPaiseSchema,
});

export type LockerFields = z.infer<typeof lockerFieldsSchema>;

export interface Locker extends BaseRecord, LockerFields {
  /** Both are `null` while the locker is free. */
  studentId: string | null;
  givenOn: LocalDate | null;
  /** Absent until the locker first changes. A conflict reports it. */
  lastChange?: Attribution;
}
