import {
  buildDeparture,
  buildPayment,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { ALWAYS } from './deskDates';
import { getLastOpenDate } from './ledger';

async function admitAndLeave(paidPaise: number) {
  const library = await createLibraryFixture();
  const admitted = await library.admitStudent({ paidPaise });
  await library.acceptMutation(buildDeparture(admitted.studentId));
  const getDate = () => getLastOpenDate(library.view.getLedger(admitted.studentId));
  return { library, admitted, getDate };
}

test('the ledger of a student who has not left stays open', async () => {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent({ paidPaise: 800_00 });

  expect(getLastOpenDate(library.view.getLedger(studentId))).toBe(ALWAYS);
});

test('a settled ledger is open until the end of the month of leaving', async () => {
  const { getDate } = await admitAndLeave(800_00);

  expect(getDate()).toBe('2027-01-31');
});

test('a due keeps the ledger of a left student open', async () => {
  const { getDate } = await admitAndLeave(300_00);

  expect(getDate()).toBe(ALWAYS);
});

test('a later payment keeps it open until the end of its month', async () => {
  const { library, admitted, getDate } = await admitAndLeave(300_00);
  library.today = '2027-03-05';

  await library.acceptMutation(
    buildPayment({ ...admitted, amountPaise: 500_00, paidOn: '2027-03-05' }),
  );

  expect(getDate()).toBe('2027-03-31');
});
