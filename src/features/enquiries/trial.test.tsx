import { screen } from '@testing-library/react-native';

import { buildEnquiry } from '../../../test/support/mutations/enquiryMutations';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

test('a trial starts on the seat that the enquiry is offered', async () => {
  const library = await seedTestLibrary({ mutations: [buildEnquiry()] });
  library.server.clock.setNowMs(library.server.clock.getNowMs() + 60_000);
  await library.runMutations([buildEnquiry({ name: 'Harsh Mehta', mobile: '9811100002' })]);
  await renderApp('/enquiries', { library });

  await pressControl(/^Harsh Mehta/);
  await pressControl(/^Start a trial/);

  expect(await screen.findByRole('button', { name: /trial on S2$/ })).toBeVisible();
});
