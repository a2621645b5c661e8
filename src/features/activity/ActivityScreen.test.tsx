import { act, screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

test('the staff filter stays open when the first page arrives', async () => {
  const library = await seedTestLibrary();
  let releasePage = () => {};
  const pageRelease = new Promise<void>((resolve) => (releasePage = resolve));
  await renderApp('/activity', {
    library,
    prepareServices({ backend }) {
      const { fetchActivityPage } = backend;
      backend.fetchActivityPage = (...parameters) =>
        pageRelease.then(() => fetchActivityPage(...parameters));
    },
  });
  await pressControl(/^Staff member/);
  await screen.findByRole('radio', { name: 'All staff' });

  await act(async () => releasePage());
  await screen.findAllByText(/^Added /, { includeHiddenElements: true });

  expect(screen.getByRole('radio', { name: 'All staff' })).toBeOnTheScreen();
});
