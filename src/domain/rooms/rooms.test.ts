import { randomUUID } from 'node:crypto';

import { buildMember, createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildRoom } from '../../../test/support/mutations/hallMutations';
import { getFloor, listFloors } from './floors';
import { findRunningShift } from './runningShift';

/** Main hall holds S2 and S1, in that order. */
async function createRoomLibrary() {
  const library = await createLibraryFixture({ seatCount: 3 });
  const [s1, s2] = ['S1', 'S2'].map((label) => library.getSeatId(label));
  const room = buildRoom({ cells: [s2, s1] });
  await library.acceptMutation(room);
  const { roomId, revisionId } = room.input;
  const buildEdit = (cells) => buildRoom({ cells }, { roomId, expectedRevisionId: revisionId });
  return { library, s1, s2, roomId, revisionId, buildEdit };
}

function listFloorLabels({ view }) {
  return listFloors(view).map(({ room, seats }) => [room?.name, seats.map(({ label }) => label)]);
}

test('a library without rooms has one automatic floor in label order', async () => {
  const library = await createLibraryFixture({ seatCount: 10 });
  const floor = getFloor(library.view, undefined);
  expect([floor.room, floor.seats.at(-1).label]).toEqual([null, 'S10']);
});

test('the seats that no room holds follow the rooms', async () => {
  const { library } = await createRoomLibrary();
  expect(listFloorLabels(library)).toEqual([
    ['Main hall', ['S1', 'S2']],
    [undefined, ['S3']],
  ]);
});

test('rearranging writes the room and no seat or membership', async () => {
  const { library, s1, s2, buildEdit } = await createRoomLibrary();
  await library.admitStudent({ seatLabel: 'S1' });
  const { changes } = await library.acceptMutation(buildEdit([s1, null, s2]));
  expect(changes.map(({ collectionName }) => collectionName)).toEqual(['rooms']);
});

test('a room adds its new seats in the same save', async () => {
  const { library } = await createRoomLibrary();
  const seat = { id: randomUUID(), label: 'B1' };
  await library.acceptMutation(buildRoom({ name: 'AC', cells: [seat.id] }, { newSeats: [seat] }));
  expect(listFloorLabels(library)[1]).toEqual(['AC', ['B1']]);
});

test('a new seat with a label in use refuses the whole room', async () => {
  const { library } = await createRoomLibrary();
  const seat = { id: randomUUID(), label: 's3' };
  const room = buildRoom({ name: 'AC', cells: [seat.id] }, { newSeats: [seat] });
  expect(await library.getRejection(room)).toEqual({ code: 'duplicateSeatLabel', label: 's3' });
});

test('a seat cannot be in two rooms', async () => {
  const { library, s1, roomId } = await createRoomLibrary();
  const rejection = await library.getRejection(buildRoom({ name: 'AC', cells: [s1] }));
  expect(rejection).toEqual({ code: 'seatInOtherRoom', seatId: s1, roomId });
});

test('a seat cannot be in two cells', async () => {
  const { library, s1, buildEdit } = await createRoomLibrary();
  expect(await library.getRejection(buildEdit([s1, s1]))).toMatchObject({ code: 'invalidInput' });
});

test('two rooms cannot share a name', async () => {
  const { library } = await createRoomLibrary();
  const room = buildRoom({ name: 'main HALL', cells: [null] });
  expect(await library.getRejection(room)).toEqual({ code: 'duplicateRoomName' });
});

test('the eleventh room is refused', async () => {
  const library = await createLibraryFixture();
  for (let index = 0; index < 10; index += 1)
    await library.acceptMutation(buildRoom({ name: `Room ${index}`, cells: [null] }));
  expect(await library.getRejection(buildRoom({ cells: [null] }))).toEqual({
    code: 'limitReached',
    limitName: 'roomCount',
  });
});

test("a late edit names who changed the room, and keeps that phone's layout", async () => {
  const { library, s1, s2, buildEdit } = await createRoomLibrary();
  const member = buildMember({ userId: 'manager', role: 'manager', permissions: ['seats'] });
  await library.acceptMutation(buildEdit([s1, s2]), { member });
  expect(await library.getRejection(buildEdit([s2, null, s1]))).toMatchObject({
    code: 'roomChanged',
    lastChange: { userId: 'manager' },
  });
});

test('a deleted room returns its seats to the automatic floor', async () => {
  const { library, roomId, revisionId } = await createRoomLibrary();
  const input = { roomId, expectedRevisionId: revisionId };
  await library.acceptMutation({ type: 'deleteRoom', input });
  expect(listFloorLabels(library)).toEqual([[undefined, ['S1', 'S2', 'S3']]]);
});

test.each([
  ['06:00', 'Morning'],
  ['11:00', 'Midday'],
  ['16:00', undefined],
  ['02:00', 'Night'],
])('at %s the running shift is %s', (time, expectedName) => {
  const shifts = [
    { name: 'Morning', startTime: '06:00', endTime: '14:00' },
    { name: 'Midday', startTime: '10:00', endTime: '16:00' },
    { name: 'Night', startTime: '22:00', endTime: '06:00' },
  ];
  const nowMs = new Date(`2027-01-10T${time}`).getTime();
  expect(findRunningShift(shifts, nowMs)?.name).toBe(expectedName);
});
