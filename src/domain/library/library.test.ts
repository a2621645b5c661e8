import { buildManager, buildMember } from '../../../test/support/libraryFixture';
import { listReadableCollections } from '../collections';
import { COLLECTION_NAMES } from '../collections';

const CATALOGUE = ['shifts', 'seats', 'plans', 'templates'];

test.each([
  ['students', ['students', 'memberships']],
  ['seats', ['students', 'memberships']],
  ['reports', ['students', 'memberships']],
  ['fees', ['students', 'memberships', 'invoices', 'payments']],
  ['finance_view', ['students', 'memberships', 'invoices', 'payments', 'expenses']],
  ['expenses', ['expenses']],
  ['plans', []],
  ['templates', []],
] as const)('a manager with %s reads the catalogue and %j', (permission, expectedNames) => {
  expect(listReadableCollections(buildManager([permission]))).toEqual([
    ...CATALOGUE,
    ...expectedNames,
  ]);
});

test('the owner reads every collection', () => {
  expect(listReadableCollections(buildMember())).toEqual(COLLECTION_NAMES);
});

test('a revoked manager reads nothing', () => {
  expect(listReadableCollections(buildManager(['fees'], { status: 'revoked' }))).toEqual([]);
});
