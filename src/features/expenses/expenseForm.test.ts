import { buildExpense } from '../../../test/support/mutationBuilders';
import type { QueueEntry } from '../../sync';
import { getExpenseFormDefaults } from './expenseForm';

test.each([
  ['keeps a past date', '2027-01-08', '2027-01-08'],
  ['replaces a future date with today', '2027-01-15', '2027-01-10'],
])('a correction %s', (_description, date, expectedDate) => {
  const entry = buildExpense({ date }) as QueueEntry;

  expect(getExpenseFormDefaults('2027-01-10', undefined, entry).date).toBe(expectedDate);
});
