import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';

const STUDENT_COUNT = 12;

function countHostViews(): number {
  return screen.root.findAll(({ type }) => typeof type === 'string').length;
}

// A phone creates a native node for each host view, so the count predicts the time to open a tab.
test.each([
  ['/', 270, /^Add Student/],
  ['/students', 480, /^Call /],
  ['/seats', 410, /^S1, /],
  ['/fees', 500, /^Collect, /],
  ['/more', 340, /^Daily cash/],
])('%s mounts at most %d host views', async (url, maximumCount, controlName) => {
  const library = await seedTestLibrary({ seatCount: 40 });
  for (let index = 1; index <= STUDENT_COUNT; index += 1) {
    await library.admitStudent({ name: `Student ${index}`, seatLabel: `S${index}` });
  }

  await renderApp(url, { library });
  await screen.findAllByRole('button', { name: controlName });

  expect(countHostViews()).toBeLessThanOrEqual(maximumCount);
});
