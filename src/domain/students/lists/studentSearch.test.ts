import {
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { searchStudents, type StudentSearch } from './studentSearch';

let library: LibraryFixture;
let priyaIds: { studentId: string; invoiceId: string };

beforeEach(async () => {
  library = await createLibraryFixture({ seatCount: 12 });
  await library.admitStudent({
    name: 'rohit Verma',
    mobile: '9000000010',
    seatLabel: 'S10',
    endDate: '2027-02-01',
    paidPaise: 800_00,
  });
  priyaIds = await library.admitStudent({
    name: 'Priya Sharma',
    mobile: '9876543333',
    altMobile: '8000077777',
    seatLabel: 'S2',
    endDate: '2027-02-02',
    paidPaise: 500_00,
  });
  await library.admitStudent({
    name: 'मीरा',
    mobile: '9555555555',
    seatLabel: 'S1',
    endDate: '2027-02-03',
  });
  await library.admitStudent({
    name: 'Anil Sharma',
    mobile: '9444444444',
    seatLabel: 'S3',
    startDate: '2026-12-01',
  });
});

function runSearch(search: Partial<StudentSearch>) {
  return searchStudents(library.view, library.today, {
    searchText: '',
    status: 'active',
    sort: 'endDate',
    hasDuesOnly: false,
    ...search,
  });
}

function listNames(search: Partial<StudentSearch>) {
  return runSearch(search).summaries.map(({ student }) => student.name);
}

test.each([
  '  PRIYA   sha ',
  'riy',
  'sharma priya',
  '6543',
  '98765 43333',
  '+91 98765',
  '+91 98765-43333',
  '09876543333',
  '098765',
  '919876543333',
  '९८७६५',
  '77777',
  's2',
  'S-2',
])('%j finds Priya Sharma', (searchText) => {
  expect(listNames({ searchText })).toEqual(['Priya Sharma']);
});

test('a Devanagari name is found', () => {
  expect(listNames({ searchText: 'मीर' })).toEqual(['मीरा']);
});

test('a name in the other script comes after a name as typed', async () => {
  await library.admitStudent({ name: 'Meera Rao', mobile: '9333333333', seatLabel: 'S5' });
  expect(listNames({ searchText: 'meera' })).toEqual(['Meera Rao', 'मीरा']);
});

test('an exact seat label comes before a partial one', () => {
  expect(listNames({ searchText: 's1' })).toEqual(['मीरा', 'rohit Verma']);
});

test('a bare seat number comes before a mobile that contains it', () => {
  expect(listNames({ searchText: '1' })).toEqual(['मीरा', 'rohit Verma']);
});

test('the letter of the seat labels does not match every seat', () => {
  expect(listNames({ searchText: 's' })).toEqual(['Priya Sharma']);
});

test('a country code alone filters nothing', () => {
  expect(listNames({ searchText: '+91' })).toHaveLength(3);
});

test('matches are counted in every tab', () => {
  expect(runSearch({ searchText: 'sharma' }).matchCounts).toEqual({
    active: 1,
    expiring: 0,
    expired: 1,
    left: 0,
  });
});

test.each([
  ['endDate', ['rohit Verma', 'Priya Sharma', 'मीरा']],
  ['name', ['Priya Sharma', 'rohit Verma', 'मीरा']],
  ['seat', ['मीरा', 'Priya Sharma', 'rohit Verma']],
  ['due', ['मीरा', 'Priya Sharma', 'rohit Verma']],
] as const)('sorting by %s gives %j', (sort, expectedNames) => {
  expect(listNames({ sort })).toEqual(expectedNames);
});

test('the dues filter leaves out students who have paid', () => {
  expect(listNames({ hasDuesOnly: true })).toEqual(['Priya Sharma', 'मीरा']);
});

test('a sorted list follows a payment', async () => {
  runSearch({ sort: 'name', hasDuesOnly: true });
  await library.acceptMutation(buildPayment({ ...priyaIds, amountPaise: 300_00 }));
  expect(listNames({ sort: 'name', hasDuesOnly: true })).toEqual(['मीरा']);
});
