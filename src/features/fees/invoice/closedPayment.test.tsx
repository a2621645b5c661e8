import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../../../test/support/screenActions';

test('a manager is not offered to void a payment that their closing covers', async () => {
  const library = await seedTestLibrary();
  const user = await library.addManager(['students', 'fees']);
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 }, { user });
  const app = await renderApp('/close-day', { library, user });
  await fillField('Counted', '800');
  await pressControl('Close and share');
  await waitForRecord(library, 'closings', { countedPaise: 800_00 });

  await app.restartApp(`/invoice/${invoiceId}/edit`);

  expect(await screen.findByText(/Only the owner can change it now\.$/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Void|Correct payment)/ })).toBeNull();
});
