import { unzipSync } from 'fflate';

import { buildMember, createLibraryFixture } from '../../../test/support/libraryFixture';
import { importRegister, previewContent } from '../../../test/support/registerImport';
import { buildLibraryWorkbook } from './libraryWorkbook';

jest.mock('stream', () => {
  throw new Error('React Native has no stream module');
});
jest.mock('worker_threads', () => ({
  get Worker() {
    throw new Error('React Native has no worker_threads module');
  },
}));

const STUDENT_COUNT = 1500;

/** fflate moves to a Web Worker for a part of this size. */
const WORKER_THRESHOLD_BYTE_COUNT = 512 * 1024;

beforeAll(() => {
  for (const name of ['Worker', 'DOMParser', 'DecompressionStream', 'CompressionStream'])
    delete globalThis[name];
  globalThis.Blob = class {
    constructor() {
      throw new Error('React Native cannot build a Blob from bytes');
    }
  };
});

test('CSV is read, and a large workbook is written and read, without browser or Node APIs', async () => {
  const library = await createLibraryFixture();
  const lines = Array.from(
    { length: STUDENT_COUNT },
    (_, index) => `मीरा,${9000100000 + index},1,Left`,
  );
  await importRegister(library, ['Name,Mobile,Seat,Status', ...lines]);

  const bytes = await buildLibraryWorkbook(library.view, library.today, buildMember());
  const { rows, errors } = await previewContent(bytes);

  expect(unzipSync(bytes)['xl/worksheets/sheet1.xml'].length).toBeGreaterThan(
    WORKER_THRESHOLD_BYTE_COUNT,
  );
  expect(errors).toEqual([]);
  expect(rows.filter(({ name }) => name === 'मीरा')).toHaveLength(STUDENT_COUNT);
});

test('the phone’s text decoder refuses text that is not UTF-8', async () => {
  const { errors } = await previewContent(new Uint8Array([0x52, 0xe9, 0x2c]), 'a.csv');

  expect(errors[0].reason).toContain('not saved as UTF-8');
});
