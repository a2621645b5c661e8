import { z } from 'zod';

import {
  amountPaiseSchema,
  createCountSchema,
  idSchema,
  nameSchema,
  timeSchema,
} from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';

export const shiftFieldsSchema = z.strictObject({
  name: nameSchema,
  startTime: timeSchema,
  endTime: timeSchema,
});

/** The shifts of one membership, the earliest first. An empty list is the full day. */
export const shiftIdsSchema = z
  .array(idSchema)
  .max(LIMITS.shiftCount)
  .refine((shiftIds) => new Set(shiftIds).size === shiftIds.length);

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
  /** Its memberships hold no seat. */
  isUnreserved: z.boolean().optional(),
  /** Proposed at an admission or a rejoin. */
  depositPaise: amountPaiseSchema.optional(),
});

export const PLAN_DEFAULTS = { isUnreserved: false, depositPaise: 0 };

export type ShiftFields = z.infer<typeof shiftFieldsSchema>;

export type PlanFields = z.infer<typeof planFieldsSchema>;

export interface Shift extends BaseRecord, ShiftFields {
  isArchived: boolean;
  /** Absent until the first edit. */
  lastChange?: Attribution;
}

export interface Plan extends BaseRecord, Required<PlanFields> {
  isArchived: boolean;
  /** Absent until the first edit. */
  lastChange?: Attribution;
}
