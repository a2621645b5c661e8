import { buildManager, createLibraryFixture } from '../../../test/support/libraryFixture';
import { addStoredDefaults } from '../storedDefaults';

const PAST_PERIOD = { startDate: '2026-12-20', endDate: '2027-01-18', paidOn: '2026-12-20' };

function buildImport(library, { leftAt = null, seatAssignedOn = null, ...admission } = {}) {
  const { input } = library.buildAdmission({ ...PAST_PERIOD, ...admission });
  return {
    type: 'importStudent',
    input: { ...input, issuedOn: '2026-12-20', seatAssignedOn, leftAt },
  };
}

test('an imported invoice and payment keep the dates of the register', async () => {
  const library = await createLibraryFixture();

  await library.acceptMutation(buildImport(library, { paidPaise: 500_00 }));

  expect(library.view.listRecords('students')).toMatchObject([
    { joinedOn: '2026-12-20', isErased: false },
  ]);
  expect(library.view.listRecords('invoices')).toMatchObject([
    { issuedOn: '2026-12-20', paidPaise: 500_00 },
  ]);
  expect(library.view.listRecords('payments')).toMatchObject([
    { paidOn: '2026-12-20', amountPaise: 500_00 },
  ]);
});

test('a left student takes neither the seat nor the mobile of a present one', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ mobile: '9000030001' });

  const mutation = buildImport(library, { mobile: '9000030001', leftAt: '2027-01-02' });

  expect(await library.getRejection(mutation)).toBeNull();
});

test.each([
  ['a present student', null, 'duplicateMobile'],
  ['a left student', '2027-01-02', 'alreadyExists'],
])('%s is not imported twice, even under new ids', async (_name, leftAt, code) => {
  const library = await createLibraryFixture();
  const student = { name: 'Kavya Rao', mobile: '9000030001', leftAt };
  await library.acceptMutation(buildImport(library, student));

  expect(await library.getRejection(buildImport(library, student))).toMatchObject({ code });
});

test('a left student without a mobile is stored as erased', async () => {
  const library = await createLibraryFixture();

  await library.acceptMutation(buildImport(library, { mobile: '', leftAt: '2027-01-02' }));

  expect(library.view.listRecords('students')).toMatchObject([{ isErased: true }]);
});

test('a present student needs a mobile', async () => {
  const library = await createLibraryFixture();

  const rejection = await library.getRejection(buildImport(library, { mobile: '' }));

  expect(rejection).toMatchObject({ code: 'invalidInput', path: 'student.mobile' });
});

test.each(['leftAt', 'seatAssignedOn'])('%s cannot be after today', async (field) => {
  const library = await createLibraryFixture();

  const rejection = await library.getRejection(buildImport(library, { [field]: '2027-01-11' }));

  expect(rejection).toEqual({ code: 'futureDate' });
});

test('only the owner can import', async () => {
  const library = await createLibraryFixture();
  const member = buildManager(['students', 'fees', 'reports']);

  const rejection = await library.getRejection(buildImport(library), { member });

  expect(rejection).toEqual({ code: 'permissionDenied', requirement: 'owner' });
});

test('the English note of a payment that release 1.0 imported becomes its mark', () => {
  const stored = { note: 'Paid before the register was imported' };

  expect(addStoredDefaults('payments', stored)).toMatchObject({ note: '', isImported: true });
});
