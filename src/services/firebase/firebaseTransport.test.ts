import { createFirebaseTransport } from './firebaseTransport';

jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/firestore/lite', () => ({}));
// Every function answers after five minutes.
jest.mock('firebase/functions', () => ({
  httpsCallable: () => () =>
    new Promise((resolve) => setTimeout(() => resolve({ data: 'answered' }), 5 * 60_000)),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['syncMutations', 'Request to syncMutations timed out after 45000 ms'],
  ['deleteLibrary', 'answered'],
  ['deleteAccount', 'answered'],
])('a call to %s that takes five minutes ends with: %s', async (name, expectedOutcome) => {
  const transport = createFirebaseTransport({ auth: { authStateReady: async () => undefined } });

  const outcome = transport.callFunction(name, {}).catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe(expectedOutcome);
});
