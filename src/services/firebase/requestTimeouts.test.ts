import { addAbortTimeout } from './requestTimeouts';

const FUNCTIONS_URL = 'https://asia-south1-demo.cloudfunctions.net';
const FIRESTORE_URL = 'https://firestore.googleapis.com';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a request on a mock that never answers, and returns its abort signal. */
function startStalledRequest(url: string): AbortSignal | undefined {
  const stalledFetch = jest.fn().mockReturnValue(new Promise(() => undefined));
  void addAbortTimeout(stalledFetch)(url, { method: 'POST' });
  return stalledFetch.mock.calls[0][1].signal;
}

test.each([
  [`${FUNCTIONS_URL}/syncMutations`, 45_000],
  [`${FUNCTIONS_URL}/deleteLibrary`, 600_000],
  [`${FIRESTORE_URL}/v1/projects/demo/databases/(default)/documents:runQuery`, 45_000],
  ['https://securetoken.googleapis.com/v1/token?key=demo', 45_000],
])('a stalled request to %s is aborted after %d ms', (url, timeoutMs) => {
  const signal = startStalledRequest(url);

  jest.advanceTimersByTime(timeoutMs - 1);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test("a listener's channel gets no timeout", () => {
  const url = `${FIRESTORE_URL}/google.firestore.v1.Firestore/Listen/channel`;

  expect(startStalledRequest(url)).toBeUndefined();
});
