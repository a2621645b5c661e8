import { waitFor } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

test("an invoice's menu calls its student", async () => {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Asha', mobile: '9123400001', paidPaise: 500_00 });
  const { services } = await renderApp('/fees', { library });
  await pressControl(/^Asha/);

  await pressControl('Call');

  await waitFor(() => expect(services.links.openedUrls).toEqual(['tel:+919123400001']));
});
