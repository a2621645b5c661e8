import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { describeRejection } from '.';

test('a membership conflict names who changed what', async () => {
  const { view } = await createLibraryFixture();
  const period = { startDate: '2027-02-09', endDate: '2027-03-10' };
  const change = { action: 'sale', userId: 'manager', date: '2027-02-09', ...period } as const;

  expect(describeRejection({ code: 'membershipChanged', change }, view, '2027-02-10')).toBe(
    'The student’s memberships are no longer as this phone showed them. Manager added the membership for 9 Feb – 10 Mar on 9 Feb.',
  );
});
