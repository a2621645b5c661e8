import { screen, waitFor } from '@testing-library/react-native';

import { buildMonthlyBill } from '../../../test/support/mutations/cashMutations';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

test('Undo after a mistaken tap removes the expense, and the bill is due again', async () => {
  const library = await seedTestLibrary({ mutations: [buildMonthlyBill()] });
  await renderApp('/expenses', { library });
  await pressControl('Record ₹32,000 by bank transfer, Hall rent');
  await waitFor(async () => expect(await library.listRecords('expenses')).toHaveLength(1));

  await pressControl('Undo');

  expect(await screen.findByText('₹32,000 still to come')).toBeOnTheScreen();
  await waitFor(async () => expect(await library.listRecords('expenses')).toEqual([]));
});
