import type { LibraryView, LocalDate, Rejection } from '../../domain';
import { t } from '../translate';
import { BILLING_DESCRIBERS } from './billing';
import { CLOSING_DESCRIBERS } from './closings';
import type { RejectionContext, RejectionDescribers } from './describers';
import { ENQUIRY_DESCRIBERS } from './enquiries';
import { FINANCE_DESCRIBERS } from './finance';
import { GENERAL_DESCRIBERS } from './general';
import { LIBRARY_DESCRIBERS } from './library';
import { LOCKER_DESCRIBERS } from './lockers';
import { MEMBERSHIP_DESCRIBERS } from './memberships';
import { MESSAGE_DESCRIBERS } from './messages';
import { MONTHLY_BILL_DESCRIBERS } from './monthlyBills';
import { PAUSE_DESCRIBERS } from './pauses';
import { PLAN_DESCRIBERS } from './plans';
import { REJECTED_PAYMENT_DESCRIBERS } from './rejectedPayments';
import { ROOM_DESCRIBERS } from './rooms';
import { SEAT_DESCRIBERS } from './seats';
import { STUDENT_DESCRIBERS } from './students';

export { describeLimit } from './general';

const DESCRIBERS: RejectionDescribers<Rejection> = {
  ...BILLING_DESCRIBERS,
  ...CLOSING_DESCRIBERS,
  ...ENQUIRY_DESCRIBERS,
  ...FINANCE_DESCRIBERS,
  ...GENERAL_DESCRIBERS,
  ...LIBRARY_DESCRIBERS,
  ...MEMBERSHIP_DESCRIBERS,
  ...MESSAGE_DESCRIBERS,
  ...MONTHLY_BILL_DESCRIBERS,
  ...LOCKER_DESCRIBERS,
  ...PAUSE_DESCRIBERS,
  ...PLAN_DESCRIBERS,
  ...REJECTED_PAYMENT_DESCRIBERS,
  ...ROOM_DESCRIBERS,
  ...SEAT_DESCRIBERS,
  ...STUDENT_DESCRIBERS,
};

type Describer = (rejection: Rejection, context: RejectionContext) => string;

/** Turns a rejection into the user's words. */
export function describeRejection(
  rejection: Rejection,
  view: LibraryView | null,
  today: LocalDate,
): string {
  // A newer server can send a code that this release does not know.
  const describer = DESCRIBERS[rejection.code] as Describer | undefined;
  return describer ? describer(rejection, { view, today }) : t('rejections:unknown');
}
