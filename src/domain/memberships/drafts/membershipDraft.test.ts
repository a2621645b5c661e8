import {
  buildDeparture,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { calculateBillingDraft } from './billingDraft';
import {
  findMobileHolder,
  getAdmissionChoices,
  getRepeatChoices,
  restoreBillingEntries,
} from './enrolmentDefaults';
import { getMembershipDraft } from './membershipDraft';

function getAdmissionDraft({ view, today }: LibraryFixture, overrides = {}, preset = {}) {
  const choices = { ...getAdmissionChoices(view, today, preset), ...overrides };
  return getMembershipDraft(view, today, { studentId: 'new', choices });
}

function getRenewalDraft(library: LibraryFixture, membershipId: string) {
  const { view, today } = library;
  const membership = library.getRecord('memberships', membershipId);
  const choices = getRepeatChoices(view, today, membership, {});
  return getMembershipDraft(view, today, { studentId: membership.studentId, choices });
}

function editPlan(library: LibraryFixture, changes: object) {
  return library.acceptMutation({ type: 'editPlan', input: { planId: library.planId, changes } });
}

describe('an admission', () => {
  test('is complete without any choice', async () => {
    const library = await createLibraryFixture();

    expect(getAdmissionDraft(library).fields).toEqual({
      planId: library.planId,
      seatId: library.getSeatId('S1'),
      shiftIds: [],
      startDate: '2027-01-10',
      endDate: '2027-02-08',
    });
  });

  test('starts on the most used plan', async () => {
    const library = await createLibraryFixture();
    await library.addPlan({ name: 'Day pass', unitCount: 1 });
    await library.admitStudent();

    expect(getAdmissionDraft(library).plan?.name).toBe('Monthly');
  });

  test('takes a shift plan when it is opened for a shift', async () => {
    const library = await createLibraryFixture();
    const { planId, eveningId } = await library.addShiftPlan();
    await library.admitStudent();
    const preset = { seatId: library.getSeatId('S4'), shiftId: eveningId };

    expect(getAdmissionDraft(library, {}, preset).fields).toMatchObject({
      planId,
      seatId: preset.seatId,
      shiftIds: [eveningId],
    });
  });

  test('takes a plan with seats when it is opened for a seat', async () => {
    const library = await createLibraryFixture();
    const planId = await library.addPlan({ isUnreserved: true });
    await library.admitStudent({ planId, seatId: null });
    const seatId = library.getSeatId('S4');

    expect(getAdmissionDraft(library, {}, { seatId }).fields).toMatchObject({
      planId: library.planId,
      seatId,
    });
  });

  test('takes a full-day plan when it is opened for the full day', async () => {
    const library = await createLibraryFixture();
    const { planId, morningId } = await library.addShiftPlan();
    await library.admitStudent({ planId, shiftIds: [morningId] });

    expect(getAdmissionDraft(library, {}, { shiftId: null }).fields).toMatchObject({
      planId: library.planId,
      shiftIds: [],
    });
  });

  test('moves the end date with the start date', async () => {
    const library = await createLibraryFixture();

    expect(getAdmissionDraft(library, { startDate: '2027-01-01' }).endDate).toBe('2027-01-30');
  });

  test('keeps an end date that the user chose', async () => {
    const library = await createLibraryFixture();
    const choices = { startDate: '2027-01-01', endDate: '2027-01-13' };

    expect(getAdmissionDraft(library, choices).endDate).toBe('2027-01-13');
  });

  test('refuses an end date before the start date', async () => {
    const library = await createLibraryFixture();

    const draft = getAdmissionDraft(library, { endDate: '2027-01-09' });

    expect(draft.fields).toBeNull();
    expect(draft.errors.endDate).toEqual({ code: 'invalidPeriod' });
  });

  test('says when no seat is free', async () => {
    const library = await createLibraryFixture({ seatCount: 1 });
    await library.admitStudent();

    expect(getAdmissionDraft(library).errors).toEqual({
      seatId: 'noSeat',
    });
  });
});

describe('a renewal', () => {
  test('starts the day after the end date, on the same seat', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent({
      seatLabel: 'S3',
      startDate: '2027-03-01',
    });
    library.today = '2027-03-26';

    expect(getRenewalDraft(library, membershipId).fields).toMatchObject({
      seatId: library.getSeatId('S3'),
      startDate: '2027-03-31',
      endDate: '2027-04-29',
    });
  });

  test('keeps the billing day of a monthly plan through February', async () => {
    const library = await createLibraryFixture();
    await editPlan(library, { unitCount: 1, durationUnit: 'month' });
    const first = await library.admitStudent({ startDate: '2027-01-30', endDate: '2027-02-28' });

    const { startDate, endDate } = getRenewalDraft(library, first.membershipId);
    const second = await library.renewMembership(first.studentId, { startDate, endDate });

    expect([startDate, endDate]).toEqual(['2027-03-01', '2027-03-29']);
    expect(getRenewalDraft(library, second.membershipId).fields).toMatchObject({
      startDate: '2027-03-30',
      endDate: '2027-04-29',
    });
  });

  test('starts today for an expired student', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent({ startDate: '2026-12-01' });

    expect(getRenewalDraft(library, membershipId).startDate).toBe('2027-01-10');
  });

  test('names the student who has taken the seat since', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent({ startDate: '2026-12-01' });
    const { studentId } = await library.admitStudent();

    expect(getRenewalDraft(library, membershipId).errors.seatId).toMatchObject({
      code: 'seatConflict',
      studentId,
    });
  });

  test('replaces an archived plan with another of its kind', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent();
    await library.addShiftPlan();
    await library.addPlan({ name: 'New monthly' });
    await editPlan(library, { isArchived: true });

    expect(getRenewalDraft(library, membershipId).plan?.name).toBe('New monthly');
  });
});

describe('an edit', () => {
  function getEditDraft(library: LibraryFixture, membershipId: string, changes: object) {
    const previous = library.getRecord('memberships', membershipId);
    const choices = { ...previous, endDate: null, ...changes };
    const request = { studentId: previous.studentId, choices, previous };
    return getMembershipDraft(library.view, library.today, request);
  }

  test('moves the end of a whole period with its start', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent();

    expect(getEditDraft(library, membershipId, { startDate: '2027-01-12' }).endDate).toBe(
      '2027-02-10',
    );
  });

  test('keeps the end of a part period when its start moves', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent({ endDate: '2027-01-20' });

    expect(getEditDraft(library, membershipId, { startDate: '2027-01-12' }).endDate).toBe(
      '2027-01-20',
    );
  });

  test('can correct an expired membership whose seat has been deactivated', async () => {
    const library = await createLibraryFixture();
    const { membershipId } = await library.admitStudent({ startDate: '2026-12-01' });
    await library.acceptMutation({
      type: 'editSeat',
      input: { seatId: library.getSeatId('S1'), changes: { isActive: false } },
    });

    expect(getEditDraft(library, membershipId, { endDate: '2026-12-20' }).errors).toEqual({});
  });

  test('keeps its archived plan and its own end date', async () => {
    const library = await createLibraryFixture();
    const { studentId, membershipId } = await library.admitStudent({ endDate: '2027-01-20' });
    await editPlan(library, { isArchived: true });
    const previous = library.getRecord('memberships', membershipId);
    const choices = { ...previous, endDate: null };

    const draft = getMembershipDraft(library.view, library.today, { studentId, choices, previous });

    expect(draft.fields).toMatchObject({ planId: library.planId, endDate: '2027-01-20' });
  });
});

describe('a correction', () => {
  test('restores the agreed amounts after the plan has changed', async () => {
    const library = await createLibraryFixture();
    const { input } = library.buildAdmission({
      registrationFeePaise: 100_00,
      discountPaise: 50_50,
      paidPaise: 300_00,
      mode: 'upi',
    });
    await editPlan(library, { pricePaise: 900_00 });

    const entries = restoreBillingEntries(library.view, 'new', input);

    expect(
      calculateBillingDraft(entries, { feePaise: 900_00, registrationFeePaise: 0 }),
    ).toMatchObject({
      totalPaise: 849_50,
      paidPaise: 300_00,
      tender: { mode: 'upi' },
    });
  });
});

describe('a returning student', () => {
  test('yields a shared mobile number to the student who has not left', async () => {
    const library = await createLibraryFixture();
    const { studentId } = await library.admitStudent({ mobile: '9123400001' });
    await library.acceptMutation(buildDeparture(studentId));
    await library.admitStudent({ name: 'Meera', mobile: '9123400001' });

    expect(findMobileHolder(library.view, '9123400001', 'new')?.name).toBe('Meera');
  });
});
