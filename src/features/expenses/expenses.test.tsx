import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildExpense } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../../test/support/screenActions';

/** Opens the form of a rent expense of ₹1,000. */
async function openStoredExpense() {
  const mutation = buildExpense();
  const library = await seedTestLibrary({ mutations: [mutation] });
  const app = await renderApp('/expenses', { library });
  await pressControl(/Rent/);
  return { library, app, expenseId: mutation.input.id };
}

test('an empty form names the missing amount and category', async () => {
  await renderApp('/expense', { library: await seedTestLibrary() });
  await pressControl('Save expense');

  expect(await screen.findByText('Enter an amount above ₹0.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

test('saving an expense of another month shows that month', async () => {
  const app = await renderApp('/expenses', { library: await seedTestLibrary() });
  await pressControl('Add Expense');
  await fillField('Amount', 'Rs. 1,200.5');
  await pressControl('Electricity', 'radio');
  app.services.datePicker.nextDate = '2026-12-28';
  await pressControl(/^Date/);
  await pressControl('Save expense');

  expect(await screen.findByLabelText('Spent in December 2026: ₹1,200.50')).toBeOnTheScreen();
});

test('an edit keeps a field that another phone changed', async () => {
  const { library, expenseId } = await openStoredExpense();
  await pressControl('UPI', 'radio');
  await act(() =>
    library.runMutations([
      { type: 'editExpense', input: { expenseId, changes: { amountPaise: 900_00 } } },
    ]),
  );
  await pressControl('Save expense');

  await waitForRecord(library, 'expenses', { mode: 'upi', amountPaise: 900_00 });
});

test('a confirmed deletion removes the expense', async () => {
  const { library } = await openStoredExpense();
  await pressControl('Delete expense');
  await pressControl('Delete');

  expect(await screen.findByText('No expenses')).toBeOnTheScreen();
  await waitFor(async () => expect(await library.listRecords('expenses')).toEqual([]));
});

test('an edit of an expense that was deleted meanwhile can be saved as a new one', async () => {
  const { library, app, expenseId } = await openStoredExpense();
  await app.goOffline();
  await fillField('Amount', '1500');
  await pressControl('Save expense');
  await library.runMutations([{ type: 'deleteExpense', input: { expenseId } }]);
  await app.goOnline();

  act(() => router.push('/sync'));
  await pressControl(/^Correct/);
  await pressControl('Rent', 'radio');
  await pressControl('Save expense');

  await waitForRecord(library, 'expenses', { category: 'rent', amountPaise: 1_500_00 });
  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('a link to a missing expense says that it was not found', async () => {
  await renderApp('/expense?expenseId=missing', { library: await seedTestLibrary() });

  expect(await screen.findByText('Expense not found')).toBeOnTheScreen();
});
