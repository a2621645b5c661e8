import { mapInBatches } from './mapInBatches';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, []],
  [20, [2, 4]],
])('with items of %s ms, it yields after the items %j', async (itemMs, expectedCounts) => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const onProgress = jest.fn();

  await mapInBatches([1, 2, 3, 4, 5], () => (nowMs += itemMs), { onProgress });

  expect(onProgress.mock.calls.map(([completedCount]) => completedCount)).toEqual(expectedCounts);
});
