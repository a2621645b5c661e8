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

export const planPricesSchema = planFieldsSchema.pick({
  pricePaise: true,
  shiftPricesPaise: true,
  registrationFeePaise: true,
});

export type PlanPrices = z.infer<typeof planPricesSchema>;

export function getPlanPrices({
  pricePaise,
  shiftPricesPaise,
  registrationFeePaise,
}: PlanPrices): PlanPrices {
  return { pricePaise, shiftPricesPaise, registrationFeePaise };
}

export type ShiftFields = z.infer<typeof shiftFieldsSchema>;

export type PlanFields = z.infer<typeof planFieldsSchema>;

export interface Shift extends BaseRecord, ShiftFields {
  isArchived: boolean;
}

export interface Plan extends BaseRecord, PlanFields {
  isArchived: boolean;
  /** The last edit of a price. A conflict reports it. */
  repriced?: Attribution;
}
