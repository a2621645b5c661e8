import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { writeCacheFile } from '../../../../test/support/writeCacheFile';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickRegisterFile({ size }) {
  const file = new File(Paths.cache, 'copy.csv');
  file.write(Uint8Array.of(65, 44, 66));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'register.csv', uri: file.uri, size }],
  });
  return filePicker.pickFile();
}

test('a picked file has its original name, size and bytes', async () => {
  const pickedFile = await pickRegisterFile({ size: 3 });

  expect(pickedFile).toMatchObject({ fileName: 'register.csv', byteCount: 3 });
  expect([...(await pickedFile.readBytes())]).toEqual([65, 44, 66]);
});

test('a picked file can be read in parts', async () => {
  const reader = (await pickRegisterFile({ size: 3 })).openReader();

  const parts = [await reader.readNext(2), await reader.readNext(2)];

  expect(parts.map((part) => [...part])).toEqual([[65, 44], [66]]);
});

test('the size comes from the file when the provider reports none', async () => {
  expect(await pickRegisterFile({ size: undefined })).toMatchObject({ byteCount: 3 });
});

test('a cancelled pick resolves with null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test("the picker's copy is removed once it has been read", async () => {
  const copy = writeCacheFile('DocumentPicker');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'register.csv', uri: copy.uri }] });

  await (await filePicker.pickFile()).readBytes();

  expect(copy.exists).toBe(false);
});
