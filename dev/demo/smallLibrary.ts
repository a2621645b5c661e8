import type { ServerContext } from '../../functions/src/serverContext';
import type { AuthUser } from '../../src/services/interfaces';
import { DemoLibrary } from './DemoLibrary';
import { listSeatLabels, scheduleMonthlyExpenses, scheduleSeatHistory } from './routineHistory';

/** A library with no shifts, no managers and no UPI ID. */
export async function seedSmallLibrary(server: ServerContext, owner: AuthUser): Promise<string> {
  const library = new DemoLibrary(server, owner, 4_111_974);
  await library.createLibrary(
    { name: 'Station Road Reading Room', address: '3 Station Road, Jaipur' },
    20,
  );
  const plan = library.addPlan({
    name: '30 days',
    unitCount: 30,
    durationUnit: 'day',
    pricePaise: 800_00,
  });
  for (const seatLabel of listSeatLabels(1, 12)) {
    scheduleSeatHistory(library, { seatLabel, shiftId: null, plans: [plan] });
  }
  scheduleMonthlyExpenses(library, [
    { dayOfMonth: 15, category: 'rent', amountPaise: 4_500_00, mode: 'cash', note: '' },
  ]);
  await library.sendHistory();
  return library.libraryId;
}
