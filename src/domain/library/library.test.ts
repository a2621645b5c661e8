import { buildManager, buildMember } from '../../../test/support/libraryFixture';
import { COLLECTION_NAMES, listReadableCollections } from '../collections';

const CATALOGUE = ['shifts', 'seats', 'rooms', 'plans', 'templates'];
const ROSTER = ['students', 'memberships', 'lockers', 'attendance'];
const LEDGER = ['invoices', 'payments'];
const SPENDING = ['expenses', 'deletedExpenses', 'monthlyBills'];

test.each([
  ['students', [...ROSTER, 'enquiries']],
  ['seats', ROSTER],
  ['reports', ROSTER],
  ['fees', [...ROSTER, ...LEDGER]],
  ['finance_view', [...ROSTER, ...LEDGER, ...SPENDING]],
  ['expenses', SPENDING],
  ['plans', []],
  ['templates', []],
] as const)(
  'a manager with %s reads the catalogue, their own closings and rejected payments, and %j',
  (permission, expectedNames) => {
    expect(new Set(listReadableCollections(buildManager([permission])))).toEqual(
      new Set([...CATALOGUE, 'closings', 'rejectedPayments', ...expectedNames]),
    );
  },
);

test('the owner reads every collection', () => {
  expect(listReadableCollections(buildMember())).toEqual(COLLECTION_NAMES);
});

test('a revoked manager reads nothing', () => {
  expect(listReadableCollections(buildManager(['fees'], { status: 'revoked' }))).toEqual([]);
});
