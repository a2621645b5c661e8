import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { buildSeats } from '../../../../test/support/mutationBuilders';
import { filterSeatRows, listSeatRows, type SeatRow } from './seatRows';

function listLabels(rows: readonly SeatRow[]) {
  return rows.map(({ summary }) => summary.seat.label);
}

/** S1 is taken all day, S2 in the morning, S3 is free and S4 is inactive. */
async function createShiftLibrary() {
  const library = await createLibraryFixture({ seatCount: 4 });
  const { planId, morningId, eveningId } = await library.addShiftPlan();
  await library.admitStudent({ seatLabel: 'S1' });
  await library.admitStudent({ seatLabel: 'S2', planId, shiftId: morningId });
  await library.acceptMutation({
    type: 'editSeat',
    input: { seatId: library.getSeatId('S4'), changes: { isActive: false } },
  });
  return { library, eveningId };
}

describe('status filters', () => {
  test('across all shifts each seat is available, partly free or occupied', async () => {
    const { library } = await createShiftLibrary();
    const { available, partial, occupied } = filterSeatRows(
      listSeatRows(library.view, library.today, null),
      '',
    );
    expect([available, partial, occupied].map(listLabels)).toEqual([['S3'], ['S2'], ['S1']]);
  });

  test('a late student leaves their seat available, and lists it under To pay', async () => {
    const library = await createLibraryFixture({ seatCount: 1, graceDays: 5 });
    await library.admitStudent({ paidPaise: 800_00 });
    const { available, toPay } = filterSeatRows(listSeatRows(library.view, '2027-02-12', null), '');
    expect([available, toPay].map(listLabels)).toEqual([['S1'], ['S1']]);
  });

  test('a late student is off the plan once their seat is sold', async () => {
    const library = await createLibraryFixture({ seatCount: 1, graceDays: 5 });
    await library.admitStudent({ paidPaise: 800_00 });
    library.today = '2027-02-12';
    await library.admitStudent({ paidPaise: 800_00 });
    expect(listSeatRows(library.view, library.today, null)[0].lateStudents).toEqual([]);
  });

  test('in one shift only the occupants of its hours count', async () => {
    const { library, eveningId } = await createShiftLibrary();
    const { occupied } = filterSeatRows(listSeatRows(library.view, library.today, eveningId), '');
    expect(listLabels(occupied)).toEqual(['S1']);
  });

  test('an inactive seat is listed only under its own filter', async () => {
    const { library } = await createShiftLibrary();
    const { all, inactive } = filterSeatRows(listSeatRows(library.view, library.today, null), '');
    expect(listLabels(all)).toEqual(['S1', 'S2', 'S3']);
    expect(listLabels(inactive)).toEqual(['S4']);
  });
});

test.each([
  ['12', ['S12', 'A112', 'A120']],
  [' s 12', ['S12']],
  ['b7', ['B-07']],
])('a search for %j lists %j', async (searchText, expectedLabels) => {
  const library = await createLibraryFixture({ seatCount: 12 });
  await library.acceptMutation(buildSeats(['A112', 'A120', 'B-07']));
  const { all } = filterSeatRows(listSeatRows(library.view, library.today, null), searchText);
  expect(listLabels(all)).toEqual(expectedLabels);
});
