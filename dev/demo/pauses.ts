import { randomUUID } from 'node:crypto';

import { addDaysToDate, type Plan } from '../../src/domain';
import type { DemoLibrary } from './DemoLibrary';

const LOCKER_COUNT = 12;

/** On seats S114 to S116: a student who is away, one who is back, and their lockers. */
export function schedulePauses(library: DemoLibrary, plan: Plan): void {
  const getDate = (dayCount: number) => addDaysToDate(library.today, dayCount);
  const lockers = Array.from({ length: LOCKER_COUNT }, (_, index) => ({
    id: randomUUID(),
    label: `L${index + 1}`,
  }));
  library.scheduleSetup({ type: 'addLockers', input: { lockers, pricePaise: 100_00 } });

  const students = [
    {
      name: 'Nandini Rathore',
      pause: { from: -3, until: 6, isSeatKept: false, reason: 'Going home' },
    },
    {
      name: 'Tarun Bishnoi',
      pause: { from: -12, until: -8, isSeatKept: true, reason: 'SSC exam' },
    },
    { name: 'Gauri Shekhawat' },
  ];
  for (const [index, { name, pause }] of students.entries()) {
    const booking = { plan, seatLabel: `S${114 + index}`, shiftId: null, paidShare: 1 };
    const { studentId, membership } = library.admitStudent(
      { ...booking, startDate: getDate(-20) },
      { name },
    );
    const lockerId = lockers[2 * index]?.id ?? '';
    library.scheduleMutation(getDate(-19), { type: 'giveLocker', input: { lockerId, studentId } });
    if (!pause) continue;
    const { from, until, ...fields } = pause;
    library.scheduleMutation(getDate(from), {
      type: 'pauseMembership',
      input: {
        studentId,
        expectedMemberships: [{ id: membership.id, endDate: membership.endDate }],
        pause: { id: randomUUID(), startDate: getDate(from), endDate: getDate(until), ...fields },
      },
    });
  }
}
