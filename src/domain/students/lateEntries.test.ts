import { randomUUID } from 'node:crypto';

import {
  buildDeparture,
  buildManager,
  buildRejoin,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildCancellation } from '../memberships/cancellation';
import { getExpectedMemberships } from '../memberships/membershipChanges';
import { getStudentRecords } from '../memberships/studentRecords';
import { getStudentDetail } from './studentDetail';

const BY_MANAGER = { member: buildManager(['students', 'fees']) };

let library: LibraryFixture;
let studentId: string;
let membershipId: string;
let invoiceId: string;

// Student A holds S1 from 10 Jan to 8 Feb and owes ₹800. Today is 10 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId, invoiceId } = await library.admitStudent({ address: 'Room 4' }));
});

function getSeenMemberships() {
  return getExpectedMemberships(getStudentRecords(library.view, studentId).memberships);
}

describe('Mark left', () => {
  function buildMutation(cancellations = []) {
    const input = {
      studentId,
      expectedMemberships: getSeenMemberships(),
      cancellations,
      waivers: [],
    };
    return { type: 'markStudentLeft', input };
  }

  test("is refused after another phone's renewal, which keeps its seat", async () => {
    const mutation = buildMutation();
    const renewal = await library.renewMembership(
      studentId,
      {},
      { ...BY_MANAGER, today: '2027-02-09' },
    );

    expect(await library.getRejection(mutation)).toEqual({
      code: 'membershipChanged',
      change: {
        action: 'sale',
        userId: 'manager',
        date: '2027-02-09',
        startDate: '2027-02-09',
        endDate: '2027-03-10',
      },
    });
    expect(library.getRecord('memberships', renewal.membershipId).releasedOn).toBeNull();
  });

  test("is refused after another phone's extension", async () => {
    const mutation = buildMutation();
    const changes = { endDate: '2027-03-01' };
    await library.acceptMutation({ type: 'editMembership', input: { membershipId, changes } });
    expect(await library.getRejection(mutation)).toMatchObject({ change: { action: 'edit' } });
  });

  test('cancels a prepaid renewal and refunds it in the same save', async () => {
    const renewal = await library.renewMembership(studentId, { paidPaise: 800_00 });
    const cancellation = buildCancellation(
      getStudentRecords(library.view, studentId),
      library.getRecord('memberships', renewal.membershipId),
      { kind: 'refund', id: randomUUID(), mode: 'cash', paidOn: library.today },
    );

    await library.acceptMutation(buildMutation([cancellation]));

    expect(getStudentDetail(library.view, library.today, studentId)).toMatchObject({
      paidPaise: 0,
      summary: { status: 'left', duePaise: 800_00, latestMembership: { id: membershipId } },
    });
  });
});

describe('Delete student', () => {
  function buildMutation() {
    const input = {
      studentId,
      expectedMemberships: getSeenMemberships(),
      expectedDuePaise: 800_00,
    };
    return { type: 'deleteStudent', input };
  }

  test("is refused after another phone's renewal", async () => {
    const mutation = buildMutation();
    await library.renewMembership(studentId);
    expect(await library.getRejection(mutation)).toMatchObject({ code: 'membershipChanged' });
  });

  test('is refused after another phone raised the due', async () => {
    const mutation = buildMutation();
    const changes = { amountPaise: 900_00 };
    await library.acceptMutation(
      { type: 'editInvoice', input: { invoiceId, changes } },
      BY_MANAGER,
    );
    expect(await library.getRejection(mutation)).toMatchObject({
      code: 'dueChanged',
      duePaise: 900_00,
      change: { userId: 'manager' },
    });
  });
});

test("Edit student does not overwrite another phone's edit of the same field", async () => {
  function buildEdit(address: string) {
    const input = { studentId, changes: { address }, expectedStudent: { address: 'Room 4' } };
    return { type: 'editStudent', input };
  }
  await library.acceptMutation(buildEdit('Room 5'), BY_MANAGER);
  expect(await library.getRejection(buildEdit('Room 6'))).toEqual({
    code: 'studentChanged',
    change: { action: 'edit', userId: 'manager', date: '2027-01-10' },
  });
});

test('Erase is refused once the student has come back and left again', async () => {
  await library.acceptMutation(buildDeparture(studentId));
  const input = { studentId, expectedStudent: { leftAt: '2027-01-10' } };
  const seatId = library.getSeatId('S1');
  await library.acceptMutation(buildRejoin({ studentId, planId: library.planId, seatId }));
  await library.acceptMutation(buildDeparture(studentId), { today: '2027-02-01' });
  expect(await library.getRejection({ type: 'eraseStudent', input })).toMatchObject({
    code: 'studentChanged',
    change: { action: 'departure', date: '2027-02-01' },
  });
});
