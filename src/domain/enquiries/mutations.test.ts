import {
  buildDeparture,
  buildRejoin,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildEnquiry } from '../../../test/support/mutations/enquiryMutations';
import { getEnquiryStatus } from './records';

const MOBILE = '9811100001';

async function createLibrary() {
  const library = await createLibraryFixture();
  library.today = '2027-01-10';
  const enquiry = buildEnquiry({ mobile: MOBILE, note: 'Window seat' });
  await library.acceptMutation(enquiry);
  const enquiryId = enquiry.input.id;
  return {
    library,
    enquiryId,
    getEnquiry: () => library.getRecord('enquiries', enquiryId),
    closing: { type: 'closeEnquiry', input: { enquiryId, expectedStatus: 'waiting' } },
    reopening: { type: 'reopenEnquiry', input: { enquiryId } },
    deletion: { type: 'deleteEnquiry', input: { enquiryId, expectedStatus: 'waiting' } },
    buildTrial(endDate: string) {
      const trial = { seatId: library.getSeatId('S1'), startDate: '2027-01-10', endDate };
      return { type: 'setEnquiryTrial', input: { enquiryId, trial, expectedTrial: null } };
    },
  };
}

describe('adding', () => {
  test('takes no receipt number', async () => {
    const { library } = await createLibrary();

    expect(library.view.library.nextReceiptNo).toBe(1);
  });

  test('refuses the number of an open enquiry', async () => {
    const { library, enquiryId } = await createLibrary();

    expect(await library.getRejection(buildEnquiry({ mobile: MOBILE }))).toEqual({
      code: 'duplicateEnquiry',
      enquiryId,
    });
  });

  test('refuses the number of a current student', async () => {
    const library = await createLibraryFixture();
    const { studentId } = await library.admitStudent({ mobile: MOBILE });

    expect(await library.getRejection(buildEnquiry({ mobile: MOBILE }))).toEqual({
      code: 'duplicateMobile',
      studentId,
    });
  });

  test('masks an Aadhaar number in the note', async () => {
    const library = await createLibraryFixture();

    await library.acceptMutation(buildEnquiry({ note: '2345 6789 0123' }));

    expect(library.view.listRecords('enquiries')).toMatchObject([{ note: 'XXXX XXXX 0123' }]);
  });
});

describe('the limit', () => {
  test('refuses the 2,001st open enquiry', async () => {
    const library = await createLibraryFixture({ openEnquiryCount: 1999 });
    await library.acceptMutation(buildEnquiry({ mobile: '9811100001' }));

    expect(await library.getRejection(buildEnquiry({ mobile: '9811100002' }))).toEqual({
      code: 'limitReached',
      limitName: 'openEnquiryCount',
    });
  });

  test.each(['closing', 'deletion'])('is freed by a %s', async (mutationName) => {
    const fixture = await createLibrary();

    await fixture.library.acceptMutation(fixture[mutationName]);

    expect(fixture.library.view.library.openEnquiryCount).toBe(0);
  });

  test('is freed by an admission', async () => {
    const { library } = await createLibrary();

    await library.admitStudent({ mobile: MOBILE });

    expect(library.view.library.openEnquiryCount).toBe(0);
  });

  test('counts a reopened enquiry', async () => {
    const { library, closing, reopening } = await createLibrary();
    await library.acceptMutation(closing);

    await library.acceptMutation(reopening);

    expect(library.view.library.openEnquiryCount).toBe(1);
  });
});

describe('an admission', () => {
  test('closes the enquiry with its number', async () => {
    const { library, getEnquiry } = await createLibrary();

    const { studentId } = await library.admitStudent({ mobile: MOBILE });

    expect(getEnquiry()).toMatchObject({ studentId, closedOn: '2027-01-10' });
  });

  test('closes the enquiry that it names, under a corrected number', async () => {
    const { library, enquiryId, getEnquiry } = await createLibrary();
    const { type, input } = library.buildAdmission({ mobile: '9811100009' });

    await library.acceptMutation({ type, input: { ...input, enquiryId } });

    expect(getEnquiryStatus(getEnquiry())).toBe('admitted');
  });

  test('is accepted after another phone has deleted its enquiry', async () => {
    const { library, enquiryId, deletion } = await createLibrary();
    const { type, input } = library.buildAdmission({ mobile: MOBILE, paidPaise: 800_00 });
    await library.acceptMutation(deletion);

    expect(await library.getRejection({ type, input: { ...input, enquiryId } })).toBeNull();
  });

  test.each(['closing', 'deletion'])(
    'refuses a late %s, and names who admitted',
    async (mutationName) => {
      const fixture = await createLibrary();
      await fixture.library.admitStudent({ mobile: MOBILE });

      expect(await fixture.library.getRejection(fixture[mutationName])).toEqual({
        code: 'enquiryAdmitted',
        change: { userId: 'owner', date: '2027-01-10' },
      });
    },
  );
});

test('a rejoin closes the enquiry of the returning student', async () => {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent({ mobile: MOBILE });
  await library.acceptMutation(buildDeparture(studentId));
  await library.acceptMutation(buildEnquiry({ mobile: MOBILE }));
  const { planId, today } = library;

  await library.acceptMutation(
    buildRejoin({
      studentId,
      mobile: MOBILE,
      planId,
      seatId: library.getSeatId('S1'),
      startDate: today,
    }),
  );

  expect(library.view.listRecords('enquiries')).toMatchObject([{ studentId }]);
});

test('erasing a student clears the enquiry that they came from', async () => {
  const { library, getEnquiry } = await createLibrary();
  const { studentId } = await library.admitStudent({ mobile: MOBILE });
  await library.acceptMutation(buildDeparture(studentId));

  await library.acceptMutation({ type: 'eraseStudent', input: { studentId } });

  expect(getEnquiry()).toMatchObject({ name: 'Former student', mobile: '', note: '' });
});

test('deleting a student deletes the enquiry that they came from', async () => {
  const { library } = await createLibrary();
  const { studentId } = await library.admitStudent({ mobile: MOBILE });

  await library.acceptMutation({ type: 'deleteStudent', input: { studentId } });

  expect(library.view.listRecords('enquiries')).toEqual([]);
});

test('a late edit does not overwrite a newer note', async () => {
  const { library, enquiryId } = await createLibrary();
  const input = { enquiryId, changes: { note: 'Late' }, expectedEnquiry: { note: '' } };

  expect(await library.getRejection({ type: 'editEnquiry', input })).toMatchObject({
    code: 'enquiryChanged',
  });
});

test.each([
  ['2027-01-11', '2027-01-10'],
  ['2027-01-12', '2027-01-12'],
])('closed on 11 Jan and reopened on %s, an enquiry waits from %s', async (today, expectedDate) => {
  const { library, getEnquiry, closing, reopening } = await createLibrary();
  await library.acceptMutation(closing, { today: '2027-01-11' });

  await library.acceptMutation(reopening, { today });

  expect(getEnquiry().askedOn).toBe(expectedDate);
});

describe('a trial', () => {
  test.each([
    ['2027-01-09', 'invalidInput'],
    ['2027-01-10', undefined],
    ['2027-01-16', undefined],
    ['2027-01-17', 'invalidInput'],
  ])('from 10 Jan to %s gives the rejection %s', async (endDate, expectedCode) => {
    const { library, buildTrial } = await createLibrary();

    expect((await library.getRejection(buildTrial(endDate)))?.code).toBe(expectedCode);
  });

  test('needs a free seat', async () => {
    const { library, buildTrial } = await createLibrary();
    await library.admitStudent({ seatLabel: 'S1' });

    expect(await library.getRejection(buildTrial('2027-01-12'))).toMatchObject({
      code: 'seatConflict',
    });
  });

  test('blocks no sale', async () => {
    const { library, buildTrial } = await createLibrary();
    await library.acceptMutation(buildTrial('2027-01-12'));

    expect(await library.getRejection(library.buildAdmission({ seatLabel: 'S1' }))).toBeNull();
  });
});
