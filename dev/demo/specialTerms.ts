import { addDaysToDate, type Plan } from '../../src/domain';
import type { DemoLibrary } from './DemoLibrary';

const UNRESERVED_STUDENT_COUNT = 6;

/** Grace, unreserved students, and on S119 and S120 two shifts and an agreed price. */
export function scheduleSpecialTerms(library: DemoLibrary, shiftPlan: Plan): void {
  const getDate = (daysAgo: number) => addDaysToDate(library.today, -daysAgo);
  const [morningId = '', , eveningId = ''] = Object.keys(shiftPlan.shiftPricesPaise);
  library.scheduleSetup({ type: 'editLibrary', input: { changes: { graceDays: 5 } } });

  const booking = { plan: shiftPlan, seatLabel: 'S119', shiftId: morningId, paidShare: 1 };
  library.admitStudent(
    { ...booking, secondShiftId: eveningId, startDate: getDate(12) },
    { name: 'Divya Purohit' },
  );
  library.admitStudent(
    {
      ...booking,
      seatLabel: 'S120',
      shiftId: eveningId,
      startDate: getDate(34),
      agreedPricePaise: 450_00,
      paidShare: 0.5,
    },
    { name: 'Ravi Solanki' },
  );

  const plan = library.addPlan({ name: 'Any free seat', pricePaise: 700_00, isUnreserved: true });
  for (let index = 0; index < UNRESERVED_STUDENT_COUNT; index += 1) {
    library.admitStudent({
      plan,
      seatLabel: null,
      shiftId: null,
      startDate: getDate(2 + 3 * index),
      paidShare: 1,
    });
  }
}
