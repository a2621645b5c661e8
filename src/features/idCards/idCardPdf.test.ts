import { createLibraryFixture, type LibraryFixture } from '../../../test/support/libraryFixture';
import { listIdCards, listStudentSummaries } from '../../domain';
import { buildIdCardsHtml } from './idCardPdf';

function listCards({ view, today }: LibraryFixture) {
  return listIdCards(view, today, listStudentSummaries(view, today));
}

async function createLibrary(overrides = {}, name = 'Asha') {
  const library = await createLibraryFixture(overrides);
  library.today = '2027-01-10';
  const { studentId } = await library.admitStudent({ name, endDate: '2027-02-08' });
  return {
    library,
    studentId,
    buildHtml: () => buildIdCardsHtml(library.view, listCards(library), new Map()),
  };
}

test.each([
  ['S1', '2027-02-09', '2027-03-10'],
  ['S2', '2027-02-09', '2027-02-08'],
  ['S1', '2027-02-12', '2027-02-08'],
])(
  'with a renewal on %s from %s, the card for S1 is valid until %s',
  async (seatLabel, startDate, expectedDate) => {
    const { library, studentId } = await createLibrary();

    await library.renewMembership(studentId, { seatLabel, startDate, endDate: '2027-03-10' });

    expect(listCards(library)).toMatchObject([{ validUntil: expectedDate }]);
  },
);

test('an expired student gets no card', async () => {
  const { library } = await createLibrary();

  library.today = '2027-02-09';

  expect(listCards(library)).toEqual([]);
});

test('a card is in the library’s language for students', async () => {
  const { buildHtml } = await createLibrary({ studentLanguage: 'hi' });

  expect(buildHtml()).toContain('2027 तक मान्य');
});

test('markup in a name stays text', async () => {
  const { buildHtml } = await createLibrary({}, '<b>Asha</b>');

  expect(buildHtml()).toContain('&lt;b&gt;Asha&lt;/b&gt;');
});
