import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

async function renderFeeHistory(paidPaise: number) {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Asha', mobile: '9123400001', paidPaise });
  return renderApp('/fees', { library });
}

test('an invoice with a due can call its student', async () => {
  const { services } = await renderFeeHistory(500_00);

  await pressControl('Call Asha');

  await waitFor(() => expect(services.links.openedUrls).toEqual(['tel:+919123400001']));
});

test('a paid invoice has no contact buttons', async () => {
  await renderFeeHistory(800_00);

  await screen.findByText('Asha');

  expect(screen.queryByRole('button', { name: 'Call Asha' })).not.toBeOnTheScreen();
});
