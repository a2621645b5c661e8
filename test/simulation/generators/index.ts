import type { Mutation } from '../../../src/domain';
import { BILLING_GENERATORS } from './billing';
import { CATALOGUE_GENERATORS } from './catalogue';
import { CLOSING_GENERATORS } from './closings';
import { ENQUIRY_GENERATORS } from './enquiries';
import { FINANCE_GENERATORS } from './finance';
import { HALL_GENERATORS } from './hall';
import { HELD_MONEY_GENERATORS } from './heldMoney';
import { LIBRARY_GENERATORS } from './library';
import { MEMBERSHIP_GENERATORS } from './memberships';
import { MONTHLY_BILL_GENERATORS } from './monthlyBills';
import { PAUSE_GENERATORS } from './pauses';
import { REGISTER_GENERATORS } from './registers';
import { REJECTED_PAYMENT_GENERATORS } from './rejectedPayments';
import { REVIEW_GENERATORS } from './review';
import { SEAT_GENERATORS } from './seats';
import { generateAdmission, STUDENT_GENERATORS } from './students';
import type { UserContext } from './userContext';

const GENERATORS = [
  ...BILLING_GENERATORS,
  ...CATALOGUE_GENERATORS,
  ...CLOSING_GENERATORS,
  ...ENQUIRY_GENERATORS,
  ...FINANCE_GENERATORS,
  ...HELD_MONEY_GENERATORS,
  ...HALL_GENERATORS,
  ...LIBRARY_GENERATORS,
  ...MEMBERSHIP_GENERATORS,
  ...MONTHLY_BILL_GENERATORS,
  ...PAUSE_GENERATORS,
  ...REGISTER_GENERATORS,
  ...REJECTED_PAYMENT_GENERATORS,
  ...REVIEW_GENERATORS,
  ...SEAT_GENERATORS,
  ...STUDENT_GENERATORS,
].flatMap(([weight, generator]) => Array(weight).fill(generator));

/** A mutation that a user could make from what the phone shows. */
export function generateMutation(context: UserContext): Mutation {
  return context.random.pickItem(GENERATORS)(context) ?? generateAdmission(context);
}
