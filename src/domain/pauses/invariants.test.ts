import fc from 'fast-check';

import { buildManager, buildMember } from '../../../test/support/libraryFixture';
import { buildLockers } from '../../../test/support/pauseActions';
import {
  buildPauseOperation,
  PAUSE_OPERATION_TYPES,
  RESCHEDULING_TYPES,
} from '../../../test/support/pauseOperations';
import {
  createContendedLibrary,
  createOperationsArbitrary,
  SEAT_OPERATION_TYPES,
} from '../../../test/support/randomOperations';
import { addDaysToDate, hasShiftIdOverlap, type LibraryView, type Membership } from '../index';
import { DAY_MS } from '..';

const MIN_ACCEPTED_COUNT = 5;
const TYPES = [...SEAT_OPERATION_TYPES, ...PAUSE_OPERATION_TYPES, 'pauseMembership', 'giveLocker'];

interface Step {
  mutation: { type: string; input };
  before: LibraryView;
  after: LibraryView;
  today: string;
  hasFeeAccess: boolean;
}

/** Every accepted mutation of 150 seeded sequences. A third of them come from a manager without `fees`. */
const steps: Step[] = [];

beforeAll(async () => {
  const sequences = fc.sample(createOperationsArbitrary(TYPES), { seed: 20270110, numRuns: 150 });
  for (const operations of sequences) {
    const library = await createContendedLibrary();
    await library.acceptMutation(buildLockers(['L1', 'L2']));
    for (const operation of operations) {
      library.today = addDaysToDate(library.today, operation.elapsedDayCount);
      const today = addDaysToDate(library.today, -operation.syncDelayDayCount);
      const mutation = buildPauseOperation(library, operation, today);
      const hasFeeAccess = operation.type === 'admitStudent' || operation.amountPaise % 3 > 0;
      const member = hasFeeAccess ? buildMember() : buildManager(['students', 'seats']);
      const before = library.view;
      if (!mutation || (await library.getRejection(mutation, { member, today }))) continue;
      steps.push({ mutation, before, after: library.view, today: library.today, hasFeeAccess });
    }
  }
}, 120_000);

// The oracles enumerate days, and use none of the domain's date arithmetic.

function listDays({ startDate, endDate }): number[] {
  const firstDay = Date.parse(startDate) / DAY_MS;
  return Array.from(
    { length: Date.parse(endDate) / DAY_MS - firstDay + 1 },
    (_, index) => firstDay + index,
  );
}

function listDaysOutside(membership: Membership, pauses = membership.pauses ?? []): number[] {
  const pausedDays = pauses.flatMap(listDays);
  return listDays(membership).filter((day) => !pausedDays.includes(day));
}

function listUnreleased(view: LibraryView) {
  return view.listRecords('memberships').filter(({ releasedOn }) => releasedOn === null);
}

function listBilledDays(memberships: readonly Membership[]): string[] {
  return memberships.flatMap((membership) =>
    listDaysOutside(membership).map((day) => `${membership.studentId}/${day}`),
  );
}

function countBilledDays(view: LibraryView): number {
  return listBilledDays(listUnreleased(view)).length;
}

function listViolations(isViolation: (step: Step) => boolean) {
  return steps
    .filter(isViolation)
    .map(({ mutation }) => mutation)
    .slice(0, 3);
}

test('the sequences accept every type', () => {
  const countAccepted = (type) => steps.filter(({ mutation }) => mutation.type === type).length;
  expect(TYPES.filter((type) => countAccepted(type) < MIN_ACCEPTED_COUNT)).toEqual([]);
});

test('a pause, a return, a closure, a change of plan or a move neither gains nor loses a billed day', () => {
  const types: string[] = [...RESCHEDULING_TYPES, 'moveStudent', 'exchangeSeats'];
  expect(
    listViolations(
      ({ mutation, before, after }) =>
        types.includes(mutation.type) && countBilledDays(after) !== countBilledDays(before),
    ),
  ).toEqual([]);
});

test('resumed days were billed days before the student left', () => {
  expect(
    listViolations(({ mutation, before, after }) => {
      if (mutation.type !== 'resumeMembership') return false;
      const resumed = after.getRecord('memberships', mutation.input.membership.id);
      const sourceDays = listBilledDays([before.getRecord('memberships', resumed.resumedFromId)]);
      return listBilledDays([resumed]).some((day) => !sourceDays.includes(day));
    }),
  ).toEqual([]);
});

test('an edit without fees never adds a billed day to a paused membership', () => {
  expect(
    listViolations(
      ({ mutation, before, after, hasFeeAccess }) =>
        mutation.type === 'editMembership' &&
        !hasFeeAccess &&
        before.getRecord('memberships', mutation.input.membershipId).pauses?.length > 0 &&
        countBilledDays(after) > countBilledDays(before),
    ),
  ).toEqual([]);
});

test('no student has a billed day twice', () => {
  expect(
    listViolations(({ after }) => {
      const days = listBilledDays(listUnreleased(after));
      return new Set(days).size < days.length;
    }),
  ).toEqual([]);
});

test('no seat is held twice from today on', () => {
  expect(
    listViolations(({ after, today }) => {
      const holds = listUnreleased(after).map((membership) => {
        const releasingPauses = (membership.pauses ?? []).filter(({ isSeatKept }) => !isSeatKept);
        const days = listDaysOutside(membership, releasingPauses);
        return { ...membership, days: days.filter((day) => day >= Date.parse(today) / DAY_MS) };
      });
      return holds.some((first, index) =>
        holds
          .slice(index + 1)
          .some(
            (second) =>
              first.seatId !== null &&
              first.seatId === second.seatId &&
              first.days.some((day) => second.days.includes(day)) &&
              hasShiftIdOverlap(after.listRecords('shifts'), first.shiftIds, second.shiftIds),
          ),
      );
    }),
  ).toEqual([]);
});

test('no locker passes to a student while another holds it', () => {
  expect(
    listViolations(({ before, after }) =>
      after.listRecords('lockers').some(({ id, studentId }) => {
        const previousId = before.getRecord('lockers', id).studentId;
        return previousId !== null && studentId !== null && studentId !== previousId;
      }),
    ),
  ).toEqual([]);
});

test('each holder is an existing student with one locker', () => {
  expect(
    listViolations(({ after }) => {
      const holderIds = after.listRecords('lockers').flatMap(({ studentId }) => studentId ?? []);
      return (
        new Set(holderIds).size < holderIds.length ||
        holderIds.some((id) => !after.getRecord('students', id))
      );
    }),
  ).toEqual([]);
});
