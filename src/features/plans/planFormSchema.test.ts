import { buildPlan } from '../../../test/support/mutationBuilders';
import {
  convertUnitCount,
  createPlanFormSchema,
  getEditedPlanValues,
  getNewPlanValues,
  suggestPlanName,
  type PlanFormValues,
} from './planFormSchema';

function parsePlanForm(overrides: Partial<PlanFormValues>) {
  const values = { ...getNewPlanValues([], false), price: '800', ...overrides };
  return createPlanFormSchema(values, [{ name: 'Cabin', isArchived: false }]).safeParse(values);
}

test('the first plan needs only its fee', () => {
  expect(parsePlanForm({ price: 'Rs. 800/-' }).data).toEqual({
    name: 'Full day monthly',
    type: 'full_day',
    unitCount: 30,
    durationUnit: 'day',
    pricePaise: 800_00,
    shiftPricesPaise: {},
    registrationFeePaise: 0,
    depositPaise: 0,
    isUnreserved: false,
  });
});

test('a shift with an empty fee is left out, and one with 0 is free', () => {
  const shiftPrices = { morning: '500', afternoon: ' ', evening: undefined, night: '0' };
  expect(parsePlanForm({ type: 'shift', shiftPrices }).data?.shiftPricesPaise).toEqual({
    morning: 500_00,
    night: 0,
  });
});

test('an invalid fee in a hidden field does not block the save', () => {
  expect(parsePlanForm({ shiftPrices: { morning: 'abc' } }).success).toBe(true);
});

test.each<[Partial<PlanFormValues>, string]>([
  [{ price: '' }, 'Enter the fee, or 0 for a free plan.'],
  [{ type: 'shift' }, 'Enter a fee for at least one shift.'],
  [
    { unitCount: '37', durationUnit: 'month' },
    JSON.stringify({ code: 'outOfRange', minimum: 1, maximum: 36 }),
  ],
  [{ name: ' cabin' }, 'Another plan has this name. Choose a different one.'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(parsePlanForm(overrides).error?.issues.map(({ message }) => message)).toEqual([
    expectedMessage,
  ]);
});

test('the form drops the price of a deleted shift', () => {
  const plan = buildPlan({
    type: 'shift',
    shiftPricesPaise: { morning: 1_200_50, deleted: 400_00 },
  });
  expect(getEditedPlanValues(plan.input, ['morning']).shiftPrices).toEqual({ morning: '1,200.50' });
});

test.each([
  ['3', 'month', 'Shift quarterly'],
  ['45', 'day', 'Shift 45 days'],
  ['', 'day', 'Shift'],
] as const)('the name suggested for %j %s is %j', (unitCount, durationUnit, expectedName) => {
  expect(suggestPlanName({ type: 'shift', unitCount, durationUnit })).toBe(expectedName);
});

test.each([
  ['30', 'month', '1'],
  ['90', 'month', '3'],
  ['3', 'month', '3'],
  ['1', 'day', '30'],
  ['45', 'day', '45'],
] as const)(
  'a count of %j switched to the unit %s becomes %j',
  (unitCount, nextUnit, expectedCount) => {
    expect(convertUnitCount(unitCount, nextUnit)).toBe(expectedCount);
  },
);
