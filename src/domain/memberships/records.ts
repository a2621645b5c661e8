import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { dateSchema, idSchema } from '../common/fieldSchemas';
import type { BaseRecord } from '../records';

export const membershipFieldsSchema = z.strictObject({
  planId: idSchema,
  seatId: idSchema,
  /** `null` holds the seat for the full day. */
  shiftId: idSchema.nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
});

export type MembershipFields = z.infer<typeof membershipFieldsSchema>;

export interface Membership extends BaseRecord, MembershipFields {
  studentId: string;
  /** The date of the last move. The seat is held from the later of this and `startDate`. */
  seatAssignedOn: LocalDate | null;
  /** A released membership never holds a seat again. */
  releasedOn: LocalDate | null;
}
