import { createLibraryFixture, type LibraryFixture } from '../../../../test/support/libraryFixture';
import { buildRoom } from '../../../../test/support/mutations/hallMutations';
import { listAudiences } from './audiences';
import { FULL_DAY_FACET_VALUE, listFacetOptions } from './studentFacets';
import { searchStudents, type StudentSearch } from './studentSearch';

const SEARCH: StudentSearch = {
  searchText: '',
  status: 'active',
  sort: 'name',
  hasDuesOnly: false,
};

/** Asha holds the full day, Bela the morning, and Chand a morning that ends today. */
async function createLibrary() {
  const library = await createLibraryFixture();
  const { planId, morningId } = await library.addShiftPlan();
  const morning = { planId, shiftId: morningId };
  const students = [
    [
      { name: 'Asha', seatLabel: 'S1' },
      { exam: 'UPSC', notes: 'Sister of Bela' },
    ],
    [
      { name: 'Bela', seatLabel: 'S2', ...morning },
      { exam: 'upsc', guardianMobile: '9414055555' },
    ],
    [{ name: 'Chand', seatLabel: 'S3', ...morning, endDate: library.today }, { exam: 'NEET' }],
  ];
  for (const [admission, changes] of students) {
    const { studentId } = await library.admitStudent(admission);
    await library.acceptMutation({ type: 'editStudent', input: { studentId, changes } });
  }
  return { library, planId, morningId };
}

function listNames({ view, today }: LibraryFixture, search: Partial<StudentSearch>) {
  return searchStudents(view, today, { ...SEARCH, ...search }).summaries.map(
    ({ student }) => student.name,
  );
}

test('a search finds notes, after names', async () => {
  const { library } = await createLibrary();

  expect(listNames(library, { searchText: 'bela' })).toEqual(['Bela', 'Asha']);
});

test('a search finds the guardian’s number', async () => {
  const { library } = await createLibrary();

  expect(listNames(library, { searchText: '+91 94140 55555' })).toEqual(['Bela']);
});

test('the list filters by shift', async () => {
  const { library, morningId } = await createLibrary();

  expect(listNames(library, { facets: { shift: morningId } })).toEqual(['Bela']);
});

test('the list filters by the full day', async () => {
  const { library } = await createLibrary();

  expect(listNames(library, { facets: { shift: FULL_DAY_FACET_VALUE } })).toEqual(['Asha']);
});

test('the list filters by plan', async () => {
  const { library, planId } = await createLibrary();

  expect(listNames(library, { facets: { plan: planId } })).toEqual(['Bela']);
});

test('the list filters by room', async () => {
  const { library } = await createLibrary();
  const room = buildRoom({ cells: [library.getSeatId('S2')] });
  await library.acceptMutation(room);

  expect(listNames(library, { facets: { room: room.input.roomId } })).toEqual(['Bela']);
});

test('the exam filter ignores case', async () => {
  const { library } = await createLibrary();

  expect(listNames(library, { facets: { exam: 'UPSC' } })).toEqual(['Asha', 'Bela']);
});

test('a library with one plan and no shift, room or exam has no filter', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent();

  expect(listFacetOptions(library.view, library.today)).toEqual({
    shift: [],
    plan: [],
    room: [],
    exam: [],
  });
});

test('the audience of a filter includes its expiring students', async () => {
  const { library, morningId } = await createLibrary();

  const [{ summaries }] = listAudiences(library.view, library.today, {
    ...SEARCH,
    facets: { shift: morningId },
  });

  expect(summaries.map(({ student }) => student.name)).toEqual(['Bela', 'Chand']);
});
