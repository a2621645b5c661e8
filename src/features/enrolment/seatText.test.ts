import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { getSeatAvailability } from '../../domain';
import { getSeatCaption } from './seatText';

test.each([
  ['2027-02-07', 'Rahul till 8 Feb'],
  ['2027-02-08', 'Rahul till 8 Feb'],
  ['2027-02-09', 'Was Rahul’s'],
])('on %s a seat that Rahul holds until 8 Feb reads %j', async (today, expectedCaption) => {
  const library = await createLibraryFixture();
  await library.admitStudent({ name: 'Rahul Verma' });
  const request = {
    studentId: 'new',
    shiftIds: [],
    startDate: '2027-02-10',
    endDate: '2027-03-11',
  };

  const [option] = getSeatAvailability(library.view, today, request).options;

  expect(getSeatCaption(library.view, today, option, request.startDate)).toBe(expectedCaption);
});
