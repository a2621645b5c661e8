import { buildManager, buildMember } from '../../../test/support/libraryFixture';
import { listMemberCards } from './dashboardCards';

function listCardKeys(member, prefs = undefined) {
  return listMemberCards(member, prefs).map((card) => card.key);
}

test.each([
  ['students', ['followUp', 'seats', 'students']],
  ['fees', ['today', 'followUp', 'seats', 'students', 'fees']],
  ['finance_view', ['today', 'seats', 'students', 'fees', 'profit']],
  ['expenses', ['today']],
])('a manager with only the %s permission gets the cards %j', (permission, expectedKeys) => {
  expect(listCardKeys(buildManager([permission]))).toEqual(expectedKeys);
});

test('a layout of release 1.0 keeps its order, under the Today card', () => {
  const savedKeys = ['profit', 'seats', 'students', 'fees', 'followUp'];
  const prefs = { cards: savedKeys.map((key) => ({ key, isVisible: true })) };

  expect(listCardKeys(buildMember(), prefs)).toEqual(['today', ...savedKeys]);
});

test('other cards that the saved layout lacks follow the saved ones', () => {
  const prefs = { cards: ['profit', 'today'].map((key) => ({ key, isVisible: true })) };

  expect(listCardKeys(buildMember(), prefs)).toEqual([
    'profit',
    'today',
    'followUp',
    'seats',
    'students',
    'fees',
  ]);
});

test('a card from a newer release is ignored', () => {
  const prefs = { cards: [{ key: 'attendance', isVisible: true }] };

  expect(listCardKeys(buildMember(), prefs)).not.toContain('attendance');
});
