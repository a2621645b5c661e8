import { randomUUID } from 'node:crypto';

import { buildPlan, createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildChangeOfPlan } from '../../../test/support/pauseActions';
import { applyAndReview } from '../../../test/support/reviewActions';
import { getExpectedMemberships } from '../index';

let library;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function createChange(kind: string, previousPaise: number, nextPaise: number) {
  return { kind, previous: { amountPaise: previousPaise }, next: { amountPaise: nextPaise } };
}

function getScheduleInput(studentId: string) {
  const memberships = library.view.listStudentRecords('memberships', studentId);
  return { studentId, expectedMemberships: getExpectedMemberships(memberships) };
}

async function addLocker() {
  const lockerId = randomUUID();
  const input = { lockers: [{ id: lockerId, label: 'L1' }], pricePaise: 100_00 };
  await library.acceptMutation({ type: 'addLockers', input });
  return lockerId;
}

describe('an admission on a plan of 30 days at ₹800', () => {
  test.each([
    [{}, []],
    [{ feePaise: 700_00 }, [createChange('feeBelowPlan', 800_00, 700_00)]],
    [{ discountPaise: 50_00 }, [createChange('discount', 800_00, 750_00)]],
    [{ endDate: '2027-03-10' }, [createChange('feeBelowPlan', 1_600_00, 800_00)]],
    [{ endDate: '2027-03-10', feePaise: 1_600_00 }, []],
  ])('with %j', async (fixture, expectedFindings) => {
    const findings = await applyAndReview(library, library.buildAdmission(fixture));

    expect(findings).toMatchObject(expectedFindings);
  });

  test('without the registration fee is below the plan', async () => {
    const planId = await library.addPlan({ registrationFeePaise: 100_00 });

    expect(await applyAndReview(library, library.buildAdmission({ planId }))).toMatchObject([
      createChange('feeBelowPlan', 900_00, 800_00),
    ]);
  });
});

describe('an agreed price of ₹700', () => {
  function buildAgreedAdmission() {
    const { type, input } = library.buildAdmission({ feePaise: 700_00 });
    return { type, input: { ...input, agreedPrice: { pricePaise: 700_00, expectedPaise: null } } };
  }

  test('is listed when it is set', async () => {
    expect(await applyAndReview(library, buildAgreedAdmission())).toMatchObject([
      createChange('feeBelowPlan', 800_00, 700_00),
      createChange('agreedPrice', 800_00, 700_00),
    ]);
  });

  test('is not listed again at a renewal', async () => {
    const admission = buildAgreedAdmission();
    await library.acceptMutation(admission);
    const renewal = library.buildRenewal(admission.input.student.id, { feePaise: 700_00 });

    expect(await applyAndReview(library, renewal)).toEqual([]);
  });
});

test("a renewal that omits the student's locker is below the plan", async () => {
  const { studentId } = await library.admitStudent();
  await library.acceptMutation({
    type: 'giveLocker',
    input: { lockerId: await addLocker(), studentId },
  });

  expect(await applyAndReview(library, library.buildRenewal(studentId))).toMatchObject([
    createChange('feeBelowPlan', 900_00, 800_00),
  ]);
});

test("a lowered plan's price is listed", async () => {
  const input = { planId: library.planId, changes: { pricePaise: 100_00 } };

  expect(await applyAndReview(library, { type: 'editPlan', input })).toMatchObject([
    createChange('loweredPlanPrice', 800_00, 100_00),
  ]);
});

test('a new plan is listed with its price and days', async () => {
  expect(await applyAndReview(library, buildPlan({ pricePaise: 1_00 }))).toMatchObject([
    { kind: 'newPlan', next: { amountPaise: 1_00, period: { endDate: '2027-02-08' } } },
  ]);
});

test.each([
  [90, [{ kind: 'lengthenedPlan', next: { period: { endDate: '2027-04-09' } } }]],
  [28, []],
])('a plan of 30 days that is edited to %d', async (unitCount, expectedFindings) => {
  const input = { planId: library.planId, changes: { unitCount } };

  expect(await applyAndReview(library, { type: 'editPlan', input })).toMatchObject(
    expectedFindings,
  );
});

test("a lowered locker's price is listed", async () => {
  const input = {
    lockerId: await addLocker(),
    changes: { pricePaise: 0 },
    expectedFields: { label: 'L1', pricePaise: 100_00 },
  };

  expect(await applyAndReview(library, { type: 'editLocker', input })).toMatchObject([
    createChange('loweredLockerPrice', 100_00, 0),
  ]);
});

describe('an edit of a membership', () => {
  async function reviewEdit(changes: object) {
    const { membershipId } = await library.admitStudent();
    return applyAndReview(library, { type: 'editMembership', input: { membershipId, changes } });
  }

  test('that adds days has both periods', async () => {
    expect(await reviewEdit({ endDate: '2027-02-15' })).toMatchObject([
      {
        kind: 'addedDays',
        previous: { period: { endDate: '2027-02-08' } },
        next: { period: { endDate: '2027-02-15' } },
      },
    ]);
  });

  test('that removes days is not listed', async () => {
    expect(await reviewEdit({ endDate: '2027-02-01' })).toEqual([]);
  });

  test('to a shorter plan that is more expensive by the day has the price of all its days', async () => {
    const planId = await library.addPlan({ unitCount: 10, pricePaise: 500_00 });

    expect(await reviewEdit({ planId })).toMatchObject([
      createChange('unbilledUpgrade', 800_00, 1_500_00),
    ]);
  });

  test('to a more expensive plan on the same invoice has both prices', async () => {
    const planId = await library.addPlan({ pricePaise: 1_200_00 });

    expect(await reviewEdit({ planId })).toMatchObject([
      createChange('unbilledUpgrade', 800_00, 1_200_00),
    ]);
  });
});

describe('a pause of ten days before a renewal', () => {
  const PAUSE = { id: randomUUID(), startDate: '2027-01-15', endDate: '2027-01-24' };
  let studentId;
  let findings;

  beforeEach(async () => {
    ({ studentId } = await library.admitStudent());
    await library.renewMembership(studentId);
    const pause = { ...PAUSE, reason: 'Exam', isSeatKept: true };
    const input = { ...getScheduleInput(studentId), pause };
    findings = await applyAndReview(library, { type: 'pauseMembership', input });
  });

  test('is one finding, without its reason', () => {
    expect(findings.map(({ kind, previous, next }) => ({ kind, previous, next }))).toEqual([
      {
        kind: 'pause',
        previous: { date: '2027-03-10' },
        next: { date: '2027-03-20', period: { startDate: '2027-01-15', endDate: '2027-01-24' } },
      },
    ]);
  });

  test('ends early without a finding', async () => {
    library.today = '2027-01-20';
    const input = { ...getScheduleInput(studentId), pauseId: PAUSE.id, returnDate: '2027-01-20' };

    expect(await applyAndReview(library, { type: 'endPause', input })).toEqual([]);
  });
});

describe('a change from ₹800 for the last 15 of 30 days', () => {
  test.each([
    [1_200_00, 200_00, []],
    [1_200_00, 1_00, [createChange('feeBelowPlan', 600_00, 401_00)]],
    [600_00, -100_00, [createChange('loweredInvoice', 800_00, 700_00)]],
  ])('to a plan of %d paise, billed %d more', async (pricePaise, differencePaise, expected) => {
    const { studentId } = await library.admitStudent();
    const planId = await library.addPlan({ pricePaise });
    const choices = { studentId, planId, changeDate: '2027-01-25' };

    const mutation = buildChangeOfPlan(library, choices, { differencePaise });

    expect(await applyAndReview(library, mutation)).toMatchObject(expected);
  });
});
