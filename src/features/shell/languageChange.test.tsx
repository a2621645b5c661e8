import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

async function changeToHindiOnExpenses() {
  const { services } = await renderApp('/more', { library: await seedTestLibrary() });
  act(() => router.push('/expenses'));
  await screen.findByRole('heading', { name: 'Expenses' });
  await act(async () => services.locale.setLanguageCodes(['hi']));
}

test('the open screen changes its language, in the Devanagari font', async () => {
  await changeToHindiOnExpenses();

  expect(await screen.findByRole('heading', { name: 'खर्च' })).toHaveStyle({
    fontFamily: 'NotoSerifDevanagari_700Bold',
  });
});

test('Back leads to the earlier tab, in the new language', async () => {
  await changeToHindiOnExpenses();

  await pressControl('वापस');

  expect(await screen.findByRole('tab', { name: 'और', selected: true })).toBeOnTheScreen();
});
