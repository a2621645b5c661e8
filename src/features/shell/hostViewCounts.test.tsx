import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';

const STUDENT_COUNT = 12;

function countHostViews(): number {
  return screen.root.findAll(({ type }) => typeof type === 'string').length;
}

// A phone creates a native node for each host view, so the count predicts the time to open a tab.
test.each([
  ['/', /^Add Student/, 1],
  ['/students', /^Call /, 1],
  ['/seats', /^S1, /, 1],
  ['/fees', /^Collect, /, 1],
  ['/more', /^Daily cash/, 1],
])('%s with %s mounts at most %d host views', async (url, controlName, maximumCount) => {
  const library = await seedTestLibrary({ seatCount: 40 });
  for (let index = 1; index <= STUDENT_COUNT; index += 1) {
    await library.admitStudent({ name: `Student ${index}`, seatLabel: `S${index}` });
  }

  await renderApp(url, { library });
  await screen.findAllByRole('button', { name: controlName });

  expect(countHostViews()).toBeLessThanOrEqual(maximumCount);
});
