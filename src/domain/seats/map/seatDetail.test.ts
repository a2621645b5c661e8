import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { buildDeparture } from '../../../../test/support/mutationBuilders';
import { getSeatDetail, listAssignableStudents } from './seatDetail';

describe('getSeatDetail', () => {
  test('a seat taken in the morning offers the evening and not the full day', async () => {
    const library = await createLibraryFixture();
    const { planId, morningId, eveningId } = await library.addShiftPlan();
    await library.admitStudent({ planId, shiftId: morningId });
    const detail = getSeatDetail(library.view, library.today, library.getSeatId('S1'));
    expect(detail?.freeShiftIds).toEqual([eveningId]);
  });

  test.each([
    ['2027-02-13', 1],
    ['2027-02-14', 0],
  ])('on %s a seat that expired on 8 Feb has %i recent holders', async (today, expectedCount) => {
    const library = await createLibraryFixture();
    await library.admitStudent();
    const detail = getSeatDetail(library.view, today, library.getSeatId('S1'));
    expect(detail?.recentHolders).toHaveLength(expectedCount);
  });
});

test.each([
  [true, ['Expired', 'Active', 'Left']],
  [false, ['Active']],
])('with canEnrol %s the assignable students are %j', async (canEnrol, expectedNames) => {
  const library = await createLibraryFixture();
  await library.admitStudent({ name: 'Active', seatLabel: 'S1' });
  await library.admitStudent({ name: 'Expired', seatLabel: 'S2', startDate: '2026-11-01' });
  const { studentId } = await library.admitStudent({ name: 'Left', seatLabel: 'S3' });
  await library.acceptMutation(buildDeparture(studentId));
  const summaries = listAssignableStudents(library.view, library.today, {
    searchText: '',
    canEnrol,
  });
  expect(summaries.map(({ student }) => student.name)).toEqual(expectedNames);
});
