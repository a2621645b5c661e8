import type { ZodError } from 'zod';

import type { LocalDate, Period } from './dates';
import type { AccessRequirement } from './library';
import type { CollectionName } from './records';

export type CountLimitName =
  | 'activeSeatCount'
  | 'shiftCount'
  | 'planCount'
  | 'templateCount'
  | 'managerCount'
  | 'ownedLibraryCount';

/** The membership that holds a seat, and the dates on which it holds it. */
export interface SeatConflict extends Period {
  seatId: string;
  studentId: string;
  shiftId: string | null;
}

/**
 * An expected refusal. The server stores it in the activity log, so it carries ids, dates and
 * amounts, and never a student's name or number.
 */
export type Rejection =
  | { code: 'invalidInput'; path: string; message: string }
  | { code: 'unknownMutationType' }
  | { code: 'serverDefect' }
  | { code: 'libraryDeleted' }
  | { code: 'notMember' }
  | { code: 'permissionDenied'; requirement: AccessRequirement }
  | { code: 'clockAhead'; deviceDate: LocalDate }
  | { code: 'notFound'; collectionName: CollectionName }
  | { code: 'alreadyExists' }
  | { code: 'limitReached'; limitName: CountLimitName }
  | { code: 'futureDate' }
  | { code: 'invalidPeriod' }
  | { code: 'invalidDuration' }
  | { code: 'duplicateMobile'; studentId: string }
  | { code: 'studentLeft' }
  | { code: 'studentNotLeft' }
  | { code: 'studentErased' }
  | { code: 'studentHasPayments' }
  | ({ code: 'membershipOverlap'; membershipId: string } & Period)
  | { code: 'membershipReleased' }
  | { code: 'noPaidDays' }
  | { code: 'planArchived' }
  | { code: 'planInUse' }
  | { code: 'planShiftMismatch' }
  | { code: 'planPriceMissing' }
  | { code: 'priceMismatch' }
  | { code: 'shiftArchived' }
  | { code: 'shiftInUse' }
  | { code: 'equalShiftTimes' }
  | { code: 'shiftHoursConflict'; seatId: string; studentIds: [string, string] }
  | ({ code: 'seatConflict' } & SeatConflict)
  | { code: 'seatInactive'; seatId: string }
  | { code: 'seatOccupied'; seatId: string; studentId: string }
  | { code: 'duplicateSeatLabel'; label: string }
  | { code: 'studentMoved'; studentId: string }
  | { code: 'amountAboveLimit' }
  | { code: 'discountAboveAmount' }
  | { code: 'paymentAboveDue'; duePaise: number }
  | { code: 'dueChanged'; duePaise: number }
  | { code: 'refundAbovePaid'; paidPaise: number }
  | { code: 'alreadyVoided' }
  | { code: 'voidBelowRefunds' }
  | { code: 'receiptsAlreadyIssued' }
  | { code: 'alreadyMember' }
  | { code: 'managerNotFound' }
  | { code: 'emailNotVerified' }
  | { code: 'libraryNameMismatch' }
  | { code: 'recentSignInRequired' };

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
  // An `unrecognized_keys` message repeats the keys, whose length the caller controls.
  return rejectWith({
    code: 'invalidInput',
    path: (issue?.path.map(String).join('.') ?? '').slice(0, 200),
    message: (issue?.message ?? '').slice(0, 200),
  });
}
