import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

test('a library that uses nothing optional has no row for an optional feature', async () => {
  await renderApp('/more', { library: await seedTestLibrary() });
  await screen.findByText('Daily cash');

  const optionalRows = screen.queryAllByText(
    /^(Close the day|Deposits held|Enquiries|Lockers|To review|Student photos)$/,
  );

  expect(optionalRows).toEqual([]);
});

test('the first lockers can be added from the menu of Seats', async () => {
  await renderApp('/seats', { library: await seedTestLibrary() });

  await pressControl('More actions');
  await pressControl('Lockers');

  expect(await screen.findByText('No lockers yet')).toBeVisible();
});
