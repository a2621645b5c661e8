import { ATTENDANCE_MUTATIONS } from '../attendance/mutations';
import { BILLING_MUTATIONS } from '../billing/mutations';
import { CLOSING_MUTATIONS } from '../closings/mutations';
import { ENQUIRY_MUTATIONS } from '../enquiries/mutations';
import { FINANCE_MUTATIONS } from '../finance/mutations';
import { HELD_MONEY_MUTATIONS } from '../heldMoney/mutations';
import { LIBRARY_MUTATIONS } from '../library/mutations';
import { LOCKER_MUTATIONS } from '../lockers/mutations';
import { MEMBERSHIP_MUTATIONS } from '../memberships/mutations';
import { MESSAGE_MUTATIONS } from '../messages/mutations';
import { MONTHLY_BILL_MUTATIONS } from '../monthlyBills/mutations';
import { PAUSE_MUTATIONS } from '../pauses/mutations';
import { PLAN_MUTATIONS } from '../plans/mutations';
import { REGISTER_MUTATIONS } from '../registers/mutations';
import { REJECTED_PAYMENT_MUTATIONS } from '../rejectedPayments/mutations';
import { REVIEW_MUTATIONS } from '../review/mutations';
import { ROOM_MUTATIONS } from '../rooms/mutations';
import { SEAT_MUTATIONS } from '../seats/mutations';
import { STUDENT_MUTATIONS } from '../students/mutations';
import type { MutationDefinition } from './definition';

/** The keys are stored in queues and in the activity log, so a released key never changes. */
export const MUTATIONS = {
  ...ATTENDANCE_MUTATIONS,
  ...BILLING_MUTATIONS,
  ...CLOSING_MUTATIONS,
  ...ENQUIRY_MUTATIONS,
  ...FINANCE_MUTATIONS,
  ...HELD_MONEY_MUTATIONS,
  ...MEMBERSHIP_MUTATIONS,
  ...MESSAGE_MUTATIONS,
  ...MONTHLY_BILL_MUTATIONS,
  ...LOCKER_MUTATIONS,
  ...PAUSE_MUTATIONS,
  ...PLAN_MUTATIONS,
  ...REGISTER_MUTATIONS,
  ...REJECTED_PAYMENT_MUTATIONS,
  ...REVIEW_MUTATIONS,
  ...ROOM_MUTATIONS,
  ...SEAT_MUTATIONS,
  ...STUDENT_MUTATIONS,
  ...LIBRARY_MUTATIONS,
} satisfies Record<string, MutationDefinition<unknown>>;

export type MutationType = keyof typeof MUTATIONS;

export type MutationInput<Type extends MutationType> =
  (typeof MUTATIONS)[Type] extends MutationDefinition<infer Input> ? Input : never;

export type Mutation<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key; input: MutationInput<Key> };
}[Type];

export function isMutationType(type: string): type is MutationType {
  return Object.hasOwn(MUTATIONS, type);
}
