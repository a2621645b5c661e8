import type { ServerContext } from '../../functions/src/serverContext';
import { addDaysToDate, EXPENSE_CATEGORIES, LIMITS, type Plan } from '../../src/domain';
import type { AuthUser } from '../../src/services/interfaces';
import { DemoLibrary } from './DemoLibrary';
import { listSeatLabels, scheduleSeatHistory } from './routineHistory';

const LIBRARY_NAME = 'Shri Saraswati Competitive Examinations Self-Study Library 2';
const LONG_ADDRESS =
  'Third floor, Maharaja Agrasen Commercial Complex, opposite the Government Polytechnic, Old Railway Station Road, Thiruvananthapuram';
const LONG_STUDENT_NAMES = [
  'Anantha Padmanabha Venkataramana Krishnamurthy Thirunavukkar',
  'श्रीमती लक्ष्मीबाई त्रिलोकीनाथ चतुर्वेदी उपाध्याय शास्त्री',
];
const SHIFTS = [
  ['Early morning before coaching', '04:00', '08:00'],
  ['Morning', '08:00', '12:00'],
  ['Afternoon', '12:00', '16:00'],
  ['Evening', '16:00', '20:00'],
  ['रात्रि पाली', '20:00', '00:00'],
  ['Late night for examination candidates', '00:00', '04:00'],
] as const;

/** Long names on S1 to S8: paid, part paid, expiring soon and expired, in each script. */
function scheduleLongNames(library: DemoLibrary, plan: Plan): void {
  const cases = [
    { daysAgo: 0, paidShare: 1 },
    { daysAgo: 3, paidShare: 0.5 },
    { daysAgo: 26, paidShare: 0 },
    { daysAgo: 36, paidShare: 0.5 },
  ];
  const students = LONG_STUDENT_NAMES.flatMap((name) => cases.map((entry) => ({ name, ...entry })));
  for (const [index, { name, daysAgo, paidShare }] of students.entries()) {
    const startDate = addDaysToDate(library.today, -daysAgo);
    library.admitStudent(
      { plan, seatLabel: `S${index + 1}`, shiftId: null, startDate, paidShare },
      { name, address: LONG_ADDRESS, altMobile: '9123499999' },
    );
  }
}

/** The longest names, the largest amounts and the most seats that a screen has to fit. */
export async function seedCrowdedLibrary(server: ServerContext, owner: AuthUser): Promise<string> {
  const library = new DemoLibrary(server, owner, 77_031_245);
  await library.createLibrary(
    { name: LIBRARY_NAME, address: LONG_ADDRESS },
    LIMITS.activeSeatCount,
  );
  library.scheduleSetup({
    type: 'editLibrary',
    input: { changes: { upiId: 'shri.saraswati.competitive.examinations@example' } },
  });
  library.scheduleSetup({
    type: 'editSeat',
    input: { seatId: library.getSeatId('S1'), changes: { label: 'AC-CABIN-001' } },
  });

  const shiftIds = SHIFTS.map(([name, startTime, endTime]) =>
    library.addShift(name, startTime, endTime),
  );
  const shiftPlan = library.addPlan({
    name: 'Any one shift, with locker and newspaper',
    shiftPricesPaise: Object.fromEntries(shiftIds.map((shiftId) => [shiftId, 12_345_50])),
  });
  const cabinPlan = library.addPlan({
    name: 'Air-conditioned private cabin with locker, meals and parking',
    pricePaise: 9_99_999_50,
  });

  scheduleLongNames(library, cabinPlan);
  const firstDate = addDaysToDate(library.today, -45);
  for (const seatLabel of listSeatLabels(9, 24)) {
    for (const shiftId of shiftIds) {
      scheduleSeatHistory(library, { seatLabel, shiftId, plans: [shiftPlan] }, firstDate);
    }
  }
  for (const [index, category] of EXPENSE_CATEGORIES.entries()) {
    library.addExpense({
      date: addDaysToDate(library.today, -index),
      category,
      amountPaise: index === 0 ? LIMITS.amountPaise : 9_99_999_50,
      mode: 'bank',
      note: `Paid in advance for the whole building at ${LONG_ADDRESS}`,
    });
  }
  await library.sendHistory();
  return library.libraryId;
}
