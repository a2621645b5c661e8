import { randomUUID } from 'node:crypto';

import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildPause, buildReturn } from '../../../test/support/pauseActions';
import { getStudentSummary } from '../students/lists/studentRoster';
import { buildClosureRemoval, listClosures, previewClosure } from './closures';

const CLOSURE = {
  id: randomUUID(),
  startDate: '2027-01-20',
  endDate: '2027-01-22',
  reason: 'Holi',
};

let library: LibraryFixture;
let studentId: string;
let membershipId: string;

beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, membershipId } = await library.admitStudent());
});

function getPreview(closure = CLOSURE) {
  return previewClosure(library.view, library.today, closure);
}

async function applyClosure() {
  for (const mutation of getPreview().mutations) await library.acceptMutation(mutation);
}

function getEndDate(id = membershipId) {
  return library.getRecord('memberships', id).endDate;
}

test.each([
  ['2027-01-10', '2027-02-08', '2027-02-11'],
  ['2027-01-10', '2027-01-20', '2027-01-23'],
  ['2027-01-22', '2027-01-31', '2027-02-01'],
  ['2027-01-10', '2027-01-19', '2027-01-19'],
  ['2027-01-23', '2027-01-31', '2027-01-31'],
])('closed on 20–22 Jan, %s to %s ends on %s', async (startDate, endDate, expectedEndDate) => {
  const other = await library.admitStudent({ seatLabel: 'S2', startDate, endDate });
  await applyClosure();
  expect(getEndDate(other.membershipId)).toBe(expectedEndDate);
});

test('the preview lists a student whose seat is booked next, and leaves them out', async () => {
  const next = await library.admitStudent({ startDate: '2027-02-09' });
  expect(getPreview()).toMatchObject({
    mutations: [],
    conflicts: [{ student: { id: studentId }, obstacle: { studentId: next.studentId } }],
  });
});

test('the same dates under another id add nothing', async () => {
  await applyClosure();
  expect(getPreview({ ...CLOSURE, id: randomUUID() })).toMatchObject({
    mutations: [],
    coveredCount: 1,
  });
});

test('a day that is both paused and closed is added once', async () => {
  await library.acceptMutation(
    buildPause(library, studentId, { startDate: '2027-01-15', endDate: '2027-01-20' }),
  );
  await applyClosure();
  expect(getEndDate()).toBe('2027-02-16');
});

test('a student who returns early keeps the closed days of their pause', async () => {
  const pause = buildPause(library, studentId, { startDate: '2027-01-15', endDate: '2027-01-25' });
  await library.acceptMutation(pause);
  await applyClosure();
  const request = { pauseId: pause.input.pause.id, returnDate: '2027-01-15' };
  await library.acceptMutation(buildReturn(library, studentId, request));
  expect(getEndDate()).toBe('2027-02-11');
});

test('a past closure does not move a renewal that began after a gap', async () => {
  library.today = '2027-02-15';
  await library.renewMembership(studentId, { startDate: '2027-02-14' });
  expect(getPreview().mutations).toEqual([]);
});

test('a closure does not make a student read Paused', async () => {
  await applyClosure();
  expect(getStudentSummary(library.view, '2027-01-21', studentId).pause).toBeNull();
});

describe('taking a closure back', () => {
  async function buildRemoval() {
    await applyClosure();
    const [recorded] = listClosures(library.view, library.today);
    return buildClosureRemoval(library.view, library.today, recorded)[0];
  }

  test('restores the end date', async () => {
    await library.acceptMutation(await buildRemoval());
    expect(getEndDate()).toBe('2027-02-08');
  });

  test('is for the owner alone', async () => {
    const member = buildManager(['students', 'fees']);
    expect(await library.getRejection(await buildRemoval(), { member })).toEqual({
      code: 'permissionDenied',
      requirement: 'owner',
    });
  });
});

test('a closure is refused when another pause would make it add fewer days than its user saw', async () => {
  const seenPause = buildPause(library, studentId, {
    startDate: '2027-01-12',
    endDate: '2027-01-14',
  });
  const otherPause = buildPause(library, studentId, {
    startDate: '2027-01-20',
    endDate: '2027-01-22',
  });
  const sharedView = library.view;
  await library.acceptMutation(seenPause);
  const [closure] = getPreview().mutations;
  library.view = sharedView;
  await library.acceptMutation(otherPause);

  const outcome = await library.applyMutation(closure);

  expect(outcome).toMatchObject({ rejection: { code: 'membershipChanged' } });
});
