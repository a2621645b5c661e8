import { strFromU8, strToU8, unzipSync } from 'fflate';

import { writeArchive } from './writeArchive';

const BYTE_COUNTS_BY_PATH = { small: 100_000, medium: 300_000, large: 600_000 };

function buildParts() {
  return Object.entries(BYTE_COUNTS_BY_PATH).map(([path, byteCount]) => ({
    path,
    chunks: Array.from({ length: byteCount / 10_000 }, () => strToU8('<c>12</c> '.repeat(1000))),
  }));
}

function listCompressedPaths(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (size < originalSize) paths.push(name);
      return false;
    },
  });
  return paths.sort();
}

test.each([
  [1_100_000, []],
  [950_000, ['small']],
  [800_000, ['medium']],
  [350_000, ['large', 'small']],
])('to fit %i bytes, it compresses %j', async (maxByteCount, expectedPaths) => {
  const bytes = await writeArchive(buildParts(), maxByteCount);

  expect(listCompressedPaths(bytes)).toEqual(expectedPaths);
  expect(bytes.length).toBeLessThanOrEqual(maxByteCount);
});

test('it compresses nothing for a size that is out of reach', async () => {
  expect(listCompressedPaths(await writeArchive(buildParts(), 100_000))).toEqual([]);
});

test('stored and compressed parts read back whole', async () => {
  const { small, medium } = unzipSync(await writeArchive(buildParts(), 950_000));

  expect(strFromU8(small)).toBe('<c>12</c> '.repeat(10_000));
  expect(strFromU8(medium)).toBe('<c>12</c> '.repeat(30_000));
});
