import type { MUTATIONS, MutationType } from '../../domain';
import { ATTENDANCE_PRESENTERS } from '../attendance/presenters';
import { CLOSING_PRESENTERS } from '../closings/presenters';
import { ENQUIRY_PRESENTERS } from '../enquiries/presenters';
import { MEMBERSHIP_PRESENTERS } from '../enrolment/presenters';
import { FINANCE_PRESENTERS } from '../expenses/presenters';
import { BILLING_PRESENTERS } from '../fees/presenters';
import { HELD_MONEY_PRESENTERS } from '../heldMoney/presenters';
import { REGISTER_PRESENTERS } from '../importExport/presenters';
import { LIBRARY_PRESENTERS } from '../libraries/presenters';
import { LOCKER_PRESENTERS } from '../lockers/presenters';
import { MESSAGE_PRESENTERS } from '../messages/presenters';
import { MONTHLY_BILL_PRESENTERS } from '../monthlyBills/presenters';
import { PAUSE_PRESENTERS } from '../pauses/presenters';
import { PLAN_PRESENTERS } from '../plans/presenters';
import { REJECTED_PAYMENT_PRESENTERS } from '../rejectedPayments/presenters';
import { REVIEW_PRESENTERS } from '../review/presenters';
import { ROOM_PRESENTERS } from '../rooms/presenters';
import { SEAT_PRESENTERS } from '../seats/presenters';
import { STUDENT_PRESENTERS } from '../students/presenters';
import type { MutationPresenter, Presenters } from './presenterTypes';

const PRESENTERS: Presenters<typeof MUTATIONS> = {
  ...ATTENDANCE_PRESENTERS,
  ...BILLING_PRESENTERS,
  ...CLOSING_PRESENTERS,
  ...ENQUIRY_PRESENTERS,
  ...FINANCE_PRESENTERS,
  ...HELD_MONEY_PRESENTERS,
  ...LIBRARY_PRESENTERS,
  ...MEMBERSHIP_PRESENTERS,
  ...MESSAGE_PRESENTERS,
  ...MONTHLY_BILL_PRESENTERS,
  ...LOCKER_PRESENTERS,
  ...PAUSE_PRESENTERS,
  ...PLAN_PRESENTERS,
  ...REGISTER_PRESENTERS,
  ...REJECTED_PAYMENT_PRESENTERS,
  ...REVIEW_PRESENTERS,
  ...ROOM_PRESENTERS,
  ...SEAT_PRESENTERS,
  ...STUDENT_PRESENTERS,
};

export function getPresenter(type: MutationType): MutationPresenter<unknown> {
  return PRESENTERS[type];
}
