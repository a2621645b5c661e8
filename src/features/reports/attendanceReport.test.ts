import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildRound } from '../../../test/support/mutations/hallMutations';
import { buildAttendanceReport } from './attendanceReport';

/** Asha was present on 10 Jan and absent on 12 Jan. */
async function getFirstRowCells(period) {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  library.today = '2027-01-12';
  await library.acceptMutation(buildRound({ date: '2027-01-10', presentIds: [studentId] }));
  await library.acceptMutation(buildRound({ date: '2027-01-12', absentIds: [studentId] }));
  return buildAttendanceReport(library.view, library.today, { period }).rowFormatters[0]().cells;
}

test('a period within a month has a column for each day, and then the counts', async () => {
  const cells = await getFirstRowCells({ startDate: '2027-01-10', endDate: '2027-01-12' });
  expect(cells).toEqual(['Asha', 'P', '', 'A', '1', '1']);
});

test('a longer period has only the counts', async () => {
  expect(await getFirstRowCells(null)).toEqual(['Asha', '1', '1']);
});
