import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

/** Asha has paid for S1, and Bala owes ₹800 on S2. */
async function seedStudents() {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Asha', paidPaise: 800_00 });
  await library.admitStudent({ name: 'Bala', seatLabel: 'S2' });
  return library;
}

test('unsaved marks survive a restart', async () => {
  const app = await renderApp('/attendance', { library: await seedStudents() });
  await pressControl('S1, Asha', 'checkbox');
  await app.restartApp();
  expect(await screen.findByRole('checkbox', { name: 'S1, Asha' })).toBeChecked();
});

test('All present, less one exception, ends with who has to pay', async () => {
  await renderApp('/attendance', { library: await seedStudents() });
  await pressControl('All present');
  await pressControl('S1, Asha', 'checkbox');
  await pressControl('Save attendance');
  await screen.findByText('Attendance saved: 1 of 2 present');
  expect(screen.getByRole('button', { name: 'Collect from Bala' })).toBeOnTheScreen();
});

test('a round without a mark asks before it records everyone as absent', async () => {
  await renderApp('/attendance', { library: await seedStudents() });
  await pressControl('Save attendance');
  expect(await screen.findByText('Mark everyone absent?')).toBeOnTheScreen();
});
