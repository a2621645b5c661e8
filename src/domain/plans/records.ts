import { z } from 'zod';

import type { Attribution } from '../billing/records';
import {
  amountPaiseSchema,
  createCountSchema,
  idSchema,
  nameSchema,
  timeSchema,
} from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import type { BaseRecord } from '../records';

export const shiftFieldsSchema = z.strictObject({
  name: nameSchema,
  startTime: timeSchema,
  endTime: timeSchema,
});

export const planFieldsSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(['full_day', 'shift']),
  unitCount: createCountSchema(1, LIMITS.durationDays),
  durationUnit: z.enum(['day', 'month']),
  /** The price of a `full_day` plan. */
  pricePaise: amountPaiseSchema,
  /** The prices of a `shift` plan, by shift id. */
  shiftPricesPaise: z.record(idSchema, amountPaiseSchema),
  registrationFeePaise: amountPaiseSchema,
});

export type ShiftFields = z.infer<typeof shiftFieldsSchema>;

export type PlanFields = z.infer<typeof planFieldsSchema>;

export interface Shift extends BaseRecord, ShiftFields {
  isArchived: boolean;
  /** Absent until the first edit. */
  lastChange?: Attribution;
}

export interface Plan extends BaseRecord, PlanFields {
  isArchived: boolean;
  /** Absent until the first edit. */
  lastChange?: Attribution;
}
