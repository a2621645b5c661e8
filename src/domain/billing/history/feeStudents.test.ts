import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { getFeeAction, searchFeeStudents } from '../../index';

test('a search finds an expired student who owes nothing, with the price of a renewal', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ name: 'Ravi', paidPaise: 800_00 });

  expect(searchFeeStudents(library.view, '2027-03-01', 'ravi')).toMatchObject([
    { summary: { status: 'expired' }, renewalPaise: 800_00 },
  ]);
});

test.each([
  ['expired', 200_00, true, 'renew'],
  ['expired', 200_00, false, 'collect'],
  ['expired', 0, false, null],
  ['active', 200_00, true, 'collect'],
  ['active', 0, true, 'renew'],
  ['left', 200_00, true, 'collect'],
])('%s with %i paise due and canRenew %s offers %s', (status, duePaise, canRenew, expected) => {
  expect(getFeeAction({ status, duePaise }, canRenew)).toBe(expected);
});
