import type { ZodError } from 'zod';

import type { BillingRejection } from '../billing/rejections';
import type { ClosingRejection } from '../closings/rejections';
import type { CollectionName } from '../collections';
import type { LocalDate } from '../common/dates';
import { decodeIssue, type ValidationIssue } from '../common/validationIssues';
import type { EnquiryRejection } from '../enquiries/rejections';
import type { FinanceRejection } from '../finance/rejections';
import type { AccessRequirement } from '../library/library';
import type { LibraryRejection } from '../library/rejections';
import type { LockerRejection } from '../lockers/rejections';
import type { MembershipRejection } from '../memberships/rejections';
import type { MessageRejection } from '../messages/rejections';
import type { MonthlyBillRejection } from '../monthlyBills/rejections';
import type { PauseRejection } from '../pauses/rejections';
import type { PlanRejection } from '../plans/rejections';
import type { RejectedPaymentRejection } from '../rejectedPayments/rejections';
import type { RoomRejection } from '../rooms/rejections';
import type { SeatRejection } from '../seats/rejections';
import type { StudentRejection } from '../students/rejections';

export type CountLimitName =
  | 'activeSeatCount'
  | 'roomCount'
  | 'attendanceStudentCount'
  | 'shiftCount'
  | 'lockerCount'
  | 'invoiceLineCount'
  | 'planCount'
  | 'templateCount'
  | 'monthlyBillCount'
  | 'openEnquiryCount'
  | 'managerCount'
  | 'ownedLibraryCount';

/** The refusals that any mutation can get. */
export type GeneralRejection =
  // Release 1.0 stored an English `message` in place of `issue`.
  | { code: 'invalidInput'; path: string; issue?: ValidationIssue; message?: string }
  | { code: 'unknownMutationType' }
  | { code: 'serverDefect' }
  | { code: 'libraryDeleted' }
  /** `isShownToOwner`: the entry's money was stored as a `RejectedPayment`. */
  | { code: 'notMember'; isShownToOwner?: true }
  | { code: 'permissionDenied'; requirement: AccessRequirement }
  | { code: 'clockAhead'; deviceDate: LocalDate }
  /** From the phone itself, before anything is queued. */
  | { code: 'clockWrong'; deviceDate: LocalDate }
  | { code: 'notFound'; collectionName: CollectionName }
  | { code: 'alreadyExists' }
  | { code: 'limitReached'; limitName: CountLimitName }
  | { code: 'futureDate' };

/**
 * An expected refusal. The server stores it in the activity log, so it carries ids, dates and
 * amounts, and never a student's name or number.
 */
export type Rejection =
  | GeneralRejection
  | StudentRejection
  | EnquiryRejection
  | MembershipRejection
  | MessageRejection
  | LockerRejection
  | PauseRejection
  | PlanRejection
  | SeatRejection
  | RoomRejection
  | BillingRejection
  | RejectedPaymentRejection
  | FinanceRejection
  | MonthlyBillRejection
  | ClosingRejection
  | LibraryRejection;

export interface Rejected {
  isAccepted: false;
  rejection: Rejection;
}

export function rejectWith(rejection: Rejection): Rejected {
  return { isAccepted: false, rejection };
}

export function rejectAsNotFound(collectionName: CollectionName): Rejected {
  return rejectWith({ code: 'notFound', collectionName });
}

export function rejectAsInvalid(error: ZodError): Rejected {
  const [issue] = error.issues;
  // The caller controls the length of a path's keys.
  return rejectWith({
    code: 'invalidInput',
    path: (issue?.path.map(String).join('.') ?? '').slice(0, 200),
    issue: decodeIssue(issue?.message ?? '') ?? { code: 'invalid' },
  });
}
