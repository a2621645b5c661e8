import { buildDeparture, createLibraryFixture } from '../../../test/support/libraryFixture';
import {
  importRegister,
  listStudentFacts,
  planRegister,
} from '../../../test/support/registerImport';
import { describeProblems } from '../problemText';

const HEADER = 'Name,Mobile,Seat,Shift,From,To,Fee,Paid,Status';
const KAVYA = 'Kavya,9000050001,S1,,2027-01-01,2027-01-30,800,500';
const DEV = 'Dev,9000050002,S2,,2026-12-20,2027-01-18,800,800';
const LEFT_FARAH = 'Farah,9000050003,S1,,2026-12-01,2027-01-31,800,100,Left';

describe('the same file', () => {
  const LINES = [HEADER, KAVYA, DEV.replace('S2,', 'S9,Night'), LEFT_FARAH];

  test.each([true, false])('adds nothing (isPending %s)', async (isPending) => {
    const library = await createLibraryFixture();
    await importRegister(library, LINES, { isPending });

    const plan = await planRegister(library, LINES);

    expect(plan.rows.map(({ state }) => state)).toEqual(['existing', 'existing', 'existing']);
    expect(plan.mutations).toEqual([]);
  });

  test.each([
    ['left', (studentId) => [buildDeparture(studentId)]],
    [
      'been erased',
      (studentId) => [buildDeparture(studentId), { type: 'eraseStudent', input: { studentId } }],
    ],
    [
      'a new mobile',
      (studentId) => [
        { type: 'editStudent', input: { studentId, changes: { mobile: '9000059999' } } },
      ],
    ],
    [
      'a new name',
      (studentId) => [
        { type: 'editStudent', input: { studentId, changes: { name: 'Kavya Rao' } } },
      ],
    ],
  ])('adds nothing when the student has %s', async (_change, buildMutations) => {
    const library = await createLibraryFixture();
    await importRegister(library, [HEADER, KAVYA]);
    const [student] = library.view.listRecords('students');
    for (const mutation of buildMutations(student.id)) await library.acceptMutation(mutation);

    expect((await planRegister(library, [HEADER, KAVYA])).mutations).toEqual([]);
  });

  test('a mobile that another student of the library has is a problem', async () => {
    const library = await createLibraryFixture();
    await library.admitStudent({ name: 'Joseph', mobile: '9000050001', seatLabel: 'S5' });

    const { rows } = await planRegister(library, [HEADER, KAVYA]);

    expect(describeProblems(rows[0].problems)).toBe('This mobile number belongs to Joseph.');
  });
});

describe('a corrected row', () => {
  test.each([
    ['9000050002', '9.00005E+09', { mobile: '9000050002' }],
    ['9000050002', '9000050001', { mobile: '9000050002' }],
    ['Dev', '???', { name: 'Dev' }],
    ['2027-01-18', '2072-01-18', { endDate: '2027-01-18' }],
    ['800,800', '800,8000', { paid: '800' }],
    ['S2', 'S1', { seat: 'S2' }],
  ])('with %s written as %s does not come back to be fixed', async (text, typo, edits) => {
    const library = await createLibraryFixture();
    const lines = [HEADER, KAVYA, DEV.replace(text, typo)];
    await importRegister(library, lines, { editsByRowId: { '!3': edits } });

    const plan = await planRegister(library, lines);

    expect(plan.rows).toMatchObject([{ student: { name: 'Kavya' } }, { student: { name: 'Dev' } }]);
  });

  test('is not confused with a namesake who has a row of their own', async () => {
    const library = await createLibraryFixture();
    const lines = [HEADER, KAVYA, KAVYA.replace('9000050001,S1', '12345,S2')];
    await importRegister(library, lines);

    expect((await planRegister(library, lines)).rows.map(({ state }) => state)).toEqual([
      'existing',
      'problem',
    ]);
  });
});

describe('a newer period', () => {
  const RENEW = { answers: { newerPeriod: 'renew' } } as const;
  const NEWER_LINES = [
    'Name,Mobile,From,To,Fee,Balance',
    'Kavya,9000050001,2027-01-30,2027-03-01,800,1100',
  ];

  async function createImportedLibrary() {
    const library = await createLibraryFixture();
    await importRegister(library, [HEADER, KAVYA.replace('S1', 'S3')]);
    return library;
  }

  test('is offered, and adds nothing by default', async () => {
    const plan = await planRegister(await createImportedLibrary(), NEWER_LINES);

    expect(plan).toMatchObject({ rows: [{ questionCodes: ['newerPeriod'] }], mutations: [] });
  });

  test('renews on the student’s seat, without billing the earlier due again', async () => {
    const library = await createImportedLibrary();

    await importRegister(library, NEWER_LINES, RENEW);

    expect(listStudentFacts(library)).toMatchObject([{ endDate: '2027-03-01', duePaise: 1100_00 }]);
    expect(library.view.listRecords('invoices')[1]).toMatchObject({
      seatLabel: 'S3',
      startDate: '2027-01-31',
    });
  });

  test('renews once', async () => {
    const library = await createImportedLibrary();
    await importRegister(library, NEWER_LINES, RENEW);

    expect((await planRegister(library, NEWER_LINES, RENEW)).mutations).toEqual([]);
  });

  test('that overlaps the library’s is reported, and not billed', async () => {
    const lines = [HEADER, KAVYA.replace('2027-01-30,800,500', '2027-03-01,1600,1600')];

    const plan = await planRegister(await createImportedLibrary(), lines, RENEW);

    expect(plan).toMatchObject({ rows: [{ heldUntil: '2027-01-30' }], mutations: [] });
  });
});
