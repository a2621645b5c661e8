import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

function seedUpiLibrary() {
  const changes = { upiId: 'northhall@upi' };
  return seedTestLibrary({ mutations: [{ type: 'editLibrary', input: { changes } }] });
}

test('an admission offers a QR code for the amount in Paid now', async () => {
  await renderApp('/student/new', { library: await seedUpiLibrary() });

  await fillField('Paid now', '500');
  await pressControl('UPI', 'radio');

  expect(await screen.findByText('Show QR for ₹500')).toBeOnTheScreen();
});

test('an admission that would record no payment offers no QR code', async () => {
  await renderApp('/student/new', { library: await seedUpiLibrary() });

  await pressControl('UPI', 'radio');

  expect(screen.queryByText(/^Show QR/)).not.toBeOnTheScreen();
});

test('a renewal offers a QR code for the total that its main button records', async () => {
  const library = await seedUpiLibrary();
  const { studentId } = await library.admitStudent({ paidPaise: 800_00 });
  await renderApp(`/student/${studentId}/renew`, { library });

  await pressControl('UPI', 'radio');

  expect(await screen.findByText('Show QR for ₹800')).toBeOnTheScreen();
});
