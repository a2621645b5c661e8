import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { listDrawerMovements } from '../../../test/support/listDrawerMovements';
import {
  createEmptyLibrary,
  importRegister,
  listStudentFacts,
  previewRegister,
} from '../../../test/support/registerImport';

const PERIOD = '2027-01-01,2027-01-30';

function buildLines(headings: string, values: string) {
  return [`Name,Mobile,Seat,From,To,${headings}`, `Tanu,9000080001,S1,${PERIOD},${values}`];
}

describe('amounts that do not add up', () => {
  test.each([
    ['Fee,Balance', '800,2000', 'balanceAboveFee', 'earlierDue', [0, 2000_00, 0]],
    ['Fee,Paid,Balance', '800,500,200', 'balanceBelowFee', 'discount', [500_00, 200_00, 0]],
    ['Fee,Paid', '800,1000', 'paidAboveFee', 'advance', [800_00, 0, 200_00]],
    ['Fee,Status', '800,Partial', 'partialPayment', 'due', [0, 800_00, 0]],
    ['Fee,Deposit,Paid', '800,300,900', 'extrasInPaid', 'whenAboveFee', [600_00, 200_00, 300_00]],
    ['Fee,Deposit,Paid', '800,300,800', 'extrasInPaid', 'whenAboveFee', [800_00, 0, 300_00]],
    ['Fee,Deposit,Paid', '800,300,800', 'extrasInPaid', 'always', [500_00, 300_00, 300_00]],
    ['Fee,Admission fee,Paid', '800,100,900', 'extrasInPaid', 'whenAboveFee', [900_00, 0, 0]],
    ['Fee', '800', 'missingPaid', 'paid', [800_00, 0, 0]],
  ])(
    '%s of %s asks %s, and takes the answer %s',
    async (headings, values, code, answer, amounts) => {
      const options = { answers: { [code]: answer } };

      const { questions, summary } = await previewRegister(
        await createLibraryFixture(),
        buildLines(headings, values),
        options,
      );

      expect(questions.map(({ key }) => key)).toEqual([code]);
      expect([summary.paidPaise, summary.duePaise, summary.heldPaise]).toEqual(amounts);
    },
  );

  test('"Partial" without an amount is not imported by default', async () => {
    const { plan } = await previewRegister(
      await createLibraryFixture(),
      buildLines('Fee,Balance,Status', '800,,Partial'),
    );

    expect(plan.rows).toMatchObject([{ problems: [{ code: 'partialWithoutAmount' }] }]);
  });

  test('a skipped month can be an earlier due', async () => {
    const lines = ['Name,Mobile,Seat,Fee,Nov,Dec,Jan', 'Tanu,9000080001,S1,800,800,,800'];

    const { summary } = await previewRegister(await createLibraryFixture(), lines, {
      answers: { unpaidMonths: 'earlierDue' },
    });

    expect(summary).toMatchObject({ paidPaise: 800_00, duePaise: 800_00 });
  });

  test('an unused column can be added to Paid', async () => {
    const lines = buildLines('Fee,Cash,Online', '800,300,500');

    const { summary } = await previewRegister(await createLibraryFixture(), lines, {
      columns: { cash: 'paid', online: 'paid' },
    });

    expect(summary).toMatchObject({ paidPaise: 800_00, duePaise: 0 });
  });
});

test('a clean register raises no question', async () => {
  const { questions } = await previewRegister(
    await createLibraryFixture(),
    buildLines('Fee,Paid,Status,Mode', '800,500,Regular,UPI'),
  );

  expect(questions).toEqual([]);
});

test('a year for one month’s fee is a question, and its plan lasts one month', async () => {
  const lines = [
    'Name,Mobile,Seat,From,To,Fee,Paid',
    'Tanu,9000080001,S1,2026-01-15,2027-01-14,800,800',
  ];

  const { questions, plan } = await previewRegister(createEmptyLibrary(), lines);

  expect(questions.map(({ key }) => key)).toEqual(['implausiblePlan']);
  expect(plan.unknownGroups.plans).toMatchObject([
    { plan: { unitCount: 1, durationUnit: 'month', pricePaise: 800_00 } },
  ]);
});

describe('a student’s terms', () => {
  async function importStudent(lines: string[]) {
    const library = await createLibraryFixture();
    await library.addShiftPlan();
    await importRegister(library, lines);
    return listStudentFacts(library)[0];
  }

  test.each([
    ['Fee,Paid', '650,650', { agreedPricePaise: 650_00 }],
    ['Fee,Paid', '800,800', { agreedPricePaise: undefined }],
    ['Shift', 'Evening & सुबह', { shiftNames: ['Evening', 'Morning'] }],
    [
      'Locker,Locker fee,Fee,Paid',
      'L2,100,800,900',
      { lockerLabel: 'L2', lockerPricePaise: 100_00, duePaise: 0 },
    ],
    [
      'Father,Course,Remarks',
      'Om,SSC,Pays late',
      { guardianName: 'Om', exam: 'SSC', notes: 'Pays late' },
    ],
    ['Aadhar no', '2345 6789 0123', { idType: 'aadhaar', idLastFour: '0123' }],
  ])('%s of %s arrive', async (headings, values, facts) => {
    expect(await importStudent(buildLines(headings, values))).toMatchObject(facts);
  });

  test('"Not allotted" is no seat', async () => {
    const student = await importStudent([
      'Name,Mobile,Seat,Fee',
      'Tanu,9000080001,Not allotted,400',
    ]);

    expect(student).toMatchObject({ isUnreserved: true, duePaise: 400_00 });
  });
});

test('a locker that two rows name goes to the first', async () => {
  const lines = [...buildLines('Locker', '4'), `Omar,9000080002,S2,${PERIOD},L4`];

  const { plan } = await previewRegister(await createLibraryFixture(), lines);

  expect(plan.rows).toMatchObject([
    { state: 'ready' },
    { problems: [{ rejection: { code: 'lockerTaken' } }] },
  ]);
});

test.each(['Aadhaar', 'Remarks', 'Address', 'Father', 'Course', 'Plan', 'Shift', 'Locker'])(
  'an Aadhaar number under %s reaches no mutation',
  async (heading) => {
    const { plan } = await previewRegister(
      await createLibraryFixture(),
      buildLines(`Fee,${heading}`, '800,234567890123'),
    );

    expect(JSON.stringify([plan.mutations, plan.rows[0].entry.cells])).not.toContain('23456789');
  },
);

test('imported fees and deposits move no cash in a drawer', async () => {
  const library = await createLibraryFixture();
  const lines = buildLines('Fee,Deposit,Paid,Mode', '800,300,1100,Cash');
  await importRegister(library, lines);
  const renewalLines = [lines[0], lines[1].replace(PERIOD, '2027-01-31,2027-03-01')];
  await importRegister(library, renewalLines, { answers: { newerPeriod: 'renew' } });

  expect(library.view.listRecords('payments')).toHaveLength(3);
  expect(
    listDrawerMovements(library.view, { startDate: '2027-01-01', endDate: '2027-01-31' }),
  ).toEqual([]);
});
