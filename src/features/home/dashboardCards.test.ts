import { buildManager, buildMember } from '../../../test/support/libraryFixture';
import { listMemberCards } from './dashboardCards';

function listCardKeys(member, prefs = undefined) {
  return listMemberCards(member, prefs).map((card) => card.key);
}

test.each([
  ['students', ['seats', 'students', 'followUp']],
  ['fees', ['seats', 'students', 'fees', 'followUp']],
  ['finance_view', ['seats', 'students', 'fees', 'profit']],
  ['expenses', []],
])('a manager with only the %s permission gets the cards %j', (permission, expectedKeys) => {
  expect(listCardKeys(buildManager([permission]))).toEqual(expectedKeys);
});

test('cards that the saved layout lacks follow the saved ones', () => {
  const prefs = { cards: [{ key: 'profit', isVisible: true }] };

  expect(listCardKeys(buildMember(), prefs)).toEqual([
    'profit',
    'seats',
    'students',
    'fees',
    'followUp',
  ]);
});

test('a card from a newer release is ignored', () => {
  const prefs = { cards: [{ key: 'attendance', isVisible: true }] };

  expect(listCardKeys(buildMember(), prefs)).not.toContain('attendance');
});
