import type { LocalDate } from './common/dates';
import { LIMITS } from './common/limits';
import { formatRupees } from './common/money';
import { formatInteger } from './common/text';
import { formatFullDate, formatPeriod } from './dateFormat';
import type { CountLimitName, Rejection } from './mutations/rejections';
import { getShiftName } from './plans/catalogue';
import type { CollectionName } from './records';
import type { LibraryView } from './view/LibraryView';

const RECORD_NOUNS: Record<CollectionName, string> = {
  shifts: 'shift',
  seats: 'seat',
  plans: 'plan',
  templates: 'template',
  students: 'student',
  memberships: 'membership',
  invoices: 'invoice',
  payments: 'payment',
  expenses: 'expense',
  rejectedPayments: 'payment',
};

export const LIMIT_TEXTS: Record<CountLimitName, string> = {
  activeSeatCount: `A library can have up to ${LIMITS.activeSeatCount} seats in use.`,
  shiftCount: `A library can have up to ${LIMITS.shiftCount} shifts. Archive one first.`,
  planCount: `A library can have up to ${LIMITS.planCount} plans. Archive one first.`,
  templateCount: `A library can have up to ${LIMITS.templateCount} templates. Delete one first.`,
  managerCount: `A library can have up to ${LIMITS.managerCount} managers, counting invitations.`,
  ownedLibraryCount: `You can own up to ${LIMITS.ownedLibraryCount} libraries.`,
};

const FIXED_TEXTS = {
  unknownMutationType:
    'The server does not know this kind of change. Update Baithak and try again.',
  serverDefect: 'A fault in Baithak kept this change out of your records. Send it again later.',
  libraryDeleted: 'This library has been deleted.',
  notMember: 'You no longer have access to this library.',
  permissionDenied: 'You do not have permission for this. Ask the owner.',
  alreadyExists: 'This has already been saved.',
  futureDate: 'The date cannot be after today.',
  invalidPeriod: 'The end date must be on or after the start date, and within 3 years of it.',
  invalidDuration: `A plan can last up to ${formatInteger(LIMITS.durationDays)} days or ${LIMITS.durationMonths} months.`,
  studentLeft: 'This student has been marked as left.',
  studentNotLeft: 'This student is not marked as left.',
  studentErased: 'This student’s details have been erased. Add them as a new student.',
  studentHasPayments: 'A student with payments cannot be deleted. Mark them as left instead.',
  membershipReleased: 'This membership ended when the student left, so it cannot be changed.',
  noPaidDays: 'These dates have not been paid for. Start a new membership instead.',
  planArchived: 'This plan has been archived. Choose another plan.',
  planInUse: 'Students have used this plan, so it can only be archived.',
  planSeatMismatch: 'An unreserved plan has no seat, and every other plan needs one.',
  planShiftMismatch: 'A shift plan needs a shift, and a full-day plan cannot have one.',
  planPriceMissing: 'This plan needs a price for the shift.',
  priceMismatch: 'The plan’s price has changed. Save again to use the new price.',
  shiftArchived: 'This shift has been archived. Choose another shift.',
  shiftInUse: 'Students have used this shift, so it can only be archived.',
  equalShiftTimes: 'A shift cannot start and end at the same time.',
  amountAboveLimit: `An invoice cannot be above ${formatRupees(LIMITS.amountPaise)}.`,
  discountAboveAmount: 'The discount cannot be more than the fee.',
  alreadyVoided: 'This entry has already been voided.',
  voidBelowRefunds: 'Part of this payment was refunded. Void the refund first.',
  receiptsAlreadyIssued: 'Receipts have already been issued, so the numbering cannot change.',
  alreadyMember: 'This person already works in this library.',
  managerNotFound: 'This manager is no longer in the library.',
  emailNotVerified: 'Verify your email address first.',
  libraryNameMismatch: 'That is not this library’s name.',
  recentSignInRequired: 'Enter your password again to continue.',
} satisfies Partial<Record<Rejection['code'], string>>;

/** Turns a rejection into the user's words. `view` resolves the ids that the member can read. */
export function describeRejection(
  rejection: Rejection,
  view: LibraryView | null,
  today: LocalDate,
): string {
  function getStudentName(studentId: string): string {
    return view?.getRecord('students', studentId)?.name ?? 'another student';
  }

  function getSeatLabel(seatId: string): string {
    return view?.getRecord('seats', seatId)?.label ?? 'The seat';
  }

  switch (rejection.code) {
    case 'invalidInput':
      return 'Some details are not valid.';
    case 'clockAhead':
      return `This phone’s date was set to ${formatFullDate(rejection.deviceDate)}, which is in the future. Correct the phone’s clock and send this again.`;
    case 'notFound':
      return `This ${RECORD_NOUNS[rejection.collectionName]} was deleted, or has not been saved.`;
    case 'limitReached':
      return LIMIT_TEXTS[rejection.limitName];
    case 'duplicateMobile':
      return `This mobile number belongs to ${getStudentName(rejection.studentId)}.`;
    case 'membershipOverlap':
      return `This student already has a membership for ${formatPeriod(rejection, today)}.`;
    case 'shiftHoursConflict':
      return `${getSeatLabel(rejection.seatId)} would be shared by ${rejection.studentIds.map(getStudentName).join(' and ')} at the same time. Move one of them first.`;
    case 'seatConflict': {
      const shiftText = view ? ` for ${getShiftName(view, rejection.shiftIds[0] ?? null)}` : '';
      return `${getSeatLabel(rejection.seatId)} is taken by ${getStudentName(rejection.studentId)}${shiftText}, ${formatPeriod(rejection, today)}.`;
    }
    case 'seatInactive':
      return `${getSeatLabel(rejection.seatId)} is not in use. Choose another seat.`;
    case 'seatOccupied':
      return `${getSeatLabel(rejection.seatId)} is booked by ${getStudentName(rejection.studentId)}. Move them first.`;
    case 'duplicateSeatLabel':
      return `There is already a seat called ${rejection.label}.`;
    case 'studentMoved':
      return `This seat and shift are no longer held by ${getStudentName(rejection.studentId)}.`;
    case 'paymentAboveDue':
      return rejection.duePaise === 0
        ? 'Nothing is due on this invoice.'
        : `That is more than the ${formatRupees(rejection.duePaise)} due.`;
    case 'dueChanged':
      return `The due has changed to ${formatRupees(rejection.duePaise)}.`;
    case 'refundAbovePaid':
      return `A refund cannot be more than the ${formatRupees(rejection.paidPaise)} paid.`;
    default:
      // A newer server can send a code that this release does not know.
      return Reflect.get(FIXED_TEXTS, rejection.code) ?? 'The server did not accept this change.';
  }
}
