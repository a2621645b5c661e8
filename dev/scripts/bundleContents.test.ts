import { findBundleProblems } from './bundleContents';

test('a file from dev/ is a problem', () => {
  expect(findBundleProblems(['/src/RootApp.tsx', '/dev/demo/testLogins.ts'])).toEqual([
    'contains /dev/demo/testLogins.ts',
  ]);
});

test("a library's own dev directory is not a problem", () => {
  expect(findBundleProblems(['/src/RootApp.tsx', '/node_modules/expo/dev/index.js'])).toEqual([]);
});

test('paths of an unexpected form fail the check', () => {
  expect(findBundleProblems(['src/RootApp.tsx', 'dev/index.ts'])).toEqual([
    'lacks /src/RootApp.tsx',
  ]);
});
