import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { dateSchema, idSchema } from '../common/fieldSchemas';
import type { Attribution } from '../mutations/attribution';
import type { Pause } from '../pauses/records';
import { shiftIdsSchema } from '../plans/records';
import type { BaseRecord } from '../records';

export const membershipFieldsSchema = z.strictObject({
  planId: idSchema,
  /** `null` on an unreserved plan. */
  seatId: idSchema.nullable(),
  shiftIds: shiftIdsSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});

export type MembershipFields = z.infer<typeof membershipFieldsSchema>;

export interface MembershipChange extends Attribution {
  action:
    'sale' | 'resumption' | 'edit' | 'move' | 'pause' | 'planChange' | 'release' | 'cancellation';
}

export interface Membership extends BaseRecord, MembershipFields {
  studentId: string;
  /** The date of the last move. The seat is held from the later of this and `startDate`. */
  seatAssignedOn: LocalDate | null;
  /** A released membership never holds a seat again. */
  releasedOn: LocalDate | null;
  /** Present on a cancelled membership, which is released too. */
  cancelledOn?: LocalDate;
  /** Present on resumed days: the released membership that they were billed with. */
  resumedFromId?: string;
  /** Present on the days after a change of plan: the membership whose invoice they share. */
  changedFromId?: string;
  /** What its days cost, once a change of plan has made the invoice a mix of two prices. */
  billedRate?: { feePaise: number; dayCount: number };
  /** Pauses and closures, the earliest first. `endDate` includes their days. */
  pauses?: Pause[];
  /** A conflict reports it. Absent from records of release 1.0. */
  lastChange?: MembershipChange;
}

export type SeatedMembership = Membership & { seatId: string };

/** A student's own price for one period of a plan, in these shifts. */
export interface AgreedPrice extends Pick<MembershipFields, 'planId' | 'shiftIds'> {
  pricePaise: number;
}
