import { createLibraryFixture, TEST_DATE } from '../../../test/support/libraryFixture';
import { describeRejection } from '.';

const period = { startDate: '2027-01-10', endDate: '2027-02-08' };

test.each([
  [
    'unknownMutationType',
    'The server does not know this kind of change. Update Baithak and try again.',
  ],
  ['serverDefect', 'A fault in Baithak kept this change out of your records. Send it again later.'],
  ['libraryDeleted', 'This library has been deleted.'],
  ['notMember', 'You no longer have access to this library.'],
  ['permissionDenied', 'You do not have permission for this. Ask the owner.'],
  ['alreadyExists', 'This has already been saved.'],
  ['futureDate', 'The date cannot be after today.'],
  ['invalidPeriod', 'The end date must be on or after the start date, and within 3 years of it.'],
  ['invalidDuration', 'A plan can last up to 1,095 days or 36 months.'],
  ['studentLeft', 'This student has been marked as left.'],
  ['studentNotLeft', 'This student is not marked as left.'],
  ['studentErased', 'This student’s details have been erased. Add them as a new student.'],
  ['studentHasPayments', 'A student with payments cannot be deleted. Mark them as left instead.'],
  ['membershipReleased', 'This membership ended when the student left, so it cannot be changed.'],
  ['noPaidDays', 'These dates have not been paid for. Start a new membership instead.'],
  ['planArchived', 'This plan has been archived. Choose another plan.'],
  ['planInUse', 'Students have used this plan, so it can only be archived.'],
  ['planShiftMismatch', 'A shift plan needs a shift, and a full-day plan cannot have one.'],
  ['planPriceMissing', 'This plan needs a price for the shift.'],
  ['priceMismatch', 'The plan’s price has changed. Save again to use the new price.'],
  ['shiftArchived', 'This shift has been archived. Choose another shift.'],
  ['shiftInUse', 'Students have used this shift, so it can only be archived.'],
  ['equalShiftTimes', 'A shift cannot start and end at the same time.'],
  ['amountAboveLimit', 'An invoice cannot be above ₹10,00,000.'],
  ['discountAboveAmount', 'The discount cannot be more than the fee.'],
  ['alreadyVoided', 'This entry has already been voided.'],
  ['voidBelowRefunds', 'Part of this payment was refunded. Void the refund first.'],
  ['receiptsAlreadyIssued', 'Receipts have already been issued, so the numbering cannot change.'],
  ['alreadyMember', 'This person already works in this library.'],
  ['managerNotFound', 'This manager is no longer in the library.'],
  ['emailNotVerified', 'Verify your email address first.'],
  ['libraryNameMismatch', 'That is not this library’s name.'],
  ['recentSignInRequired', 'Enter your password again to continue.'],
  ['codeOfNewerServer', 'The server did not accept this change.'],
])('describes %s', (code, expectedText) => {
  expect(describeRejection({ code }, null, TEST_DATE)).toBe(expectedText);
});

test.each([
  ['activeSeatCount', 'A library can have up to 500 seats in use.'],
  ['shiftCount', 'A library can have up to 12 shifts. Archive one first.'],
  ['planCount', 'A library can have up to 100 plans. Archive one first.'],
  ['templateCount', 'A library can have up to 50 templates. Delete one first.'],
  ['managerCount', 'A library can have up to 20 managers, counting invitations.'],
  ['ownedLibraryCount', 'You can own up to 20 libraries.'],
] as const)('states the limit %s', (limitName, expectedText) => {
  expect(describeRejection({ code: 'limitReached', limitName }, null, TEST_DATE)).toBe(
    expectedText,
  );
});

test.each([
  [
    { code: 'invalidInput', path: 'name', issue: { code: 'nameRequired' } },
    'Some details are not valid. Enter a name.',
  ],
  [
    { code: 'clockAhead', deviceDate: '2027-03-01' },
    'This phone’s date was set to 1 Mar 2027, which is in the future. Correct the phone’s clock and send this again.',
  ],
  [
    { code: 'notFound', collectionName: 'invoices' },
    'This invoice was deleted, or has not been saved.',
  ],
  [
    { code: 'membershipOverlap', ...period },
    'This student already has a membership for 10 Jan – 8 Feb.',
  ],
  [{ code: 'duplicateSeatLabel', label: 'A1' }, 'There is already a seat called A1.'],
  [{ code: 'paymentAboveDue', duePaise: 300_00 }, 'That is more than the ₹300 due.'],
  [{ code: 'paymentAboveDue', duePaise: 0 }, 'Nothing is due on this invoice.'],
  [{ code: 'dueChanged', duePaise: 100_00 }, 'The due has changed to ₹100.'],
  [{ code: 'refundAbovePaid', paidPaise: 500_00 }, 'A refund cannot be more than the ₹500 paid.'],
])('shows the values of %j', (rejection, expectedText) => {
  expect(describeRejection(rejection, null, TEST_DATE)).toBe(expectedText);
});

describe('a rejection that carries ids', () => {
  let library;
  let ids;

  beforeAll(async () => {
    library = await createLibraryFixture();
    const shiftId = await library.addShift();
    const { studentId } = await library.admitStudent();
    const other = await library.admitStudent({ name: 'Student B', seatLabel: 'S2' });
    ids = {
      studentId,
      shiftIds: [shiftId],
      seatId: library.getSeatId('S1'),
      studentIds: [studentId, other.studentId],
    };
  });

  test.each([
    ['seatConflict', 'S1 is taken by Student A for Morning, 10 Jan – 8 Feb.'],
    ['duplicateMobile', 'This mobile number belongs to Student A.'],
    [
      'shiftHoursConflict',
      'S1 would be shared by Student A and Student B at the same time. Move one of them first.',
    ],
    ['seatInactive', 'S1 is not in use. Choose another seat.'],
    ['seatOccupied', 'S1 is booked by Student A. Move them first.'],
    ['studentMoved', 'This seat and shift are no longer held by Student A.'],
  ])('names the records of %s', (code, expectedText) => {
    expect(describeRejection({ code, ...ids, ...period }, library.view, TEST_DATE)).toBe(
      expectedText,
    );
  });

  test('reads as a sentence when the library cannot be read', () => {
    const text = describeRejection({ code: 'seatConflict', ...ids, ...period }, null, TEST_DATE);
    expect(text).toBe('The seat is taken by another student, 10 Jan – 8 Feb.');
  });
});
