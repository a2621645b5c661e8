import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getSafeFileName } from './fileTypes';
import { createSharingService } from './sharing';
import { removeStaleFiles } from './temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RECEIPT = { fileName: 'Receipt-12.pdf', fileType: 'pdf', content: btoa('%PDF-1.4') };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => shareAsync.mockReset());

test('a PDF is shared under its name, with a MIME type and a UTI', async () => {
  await createSharingService().shareFile(RECEIPT);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/cache\/shared\/Receipt-12\.pdf$/),
    {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    },
  );
});

test('base64 content is decoded into the file', async () => {
  await createSharingService().shareFile(RECEIPT);

  expect(await getLastSharedFile().text()).toBe('%PDF-1.4');
});

test('byte content replaces an earlier file of the same name', async () => {
  const sharing = createSharingService();
  const report = { fileName: 'Students.xlsx', fileType: 'xlsx' };

  await sharing.shareFile({ ...report, content: Uint8Array.of(1, 2, 3) });
  await sharing.shareFile({ ...report, content: Uint8Array.of(4) });

  expect([...(await getLastSharedFile().bytes())]).toEqual([4]);
});

test('a streamed file holds its chunks in order', async () => {
  await createSharingService().shareFile({
    fileName: 'Photos',
    fileType: 'tar',
    async writeContent(writeChunk) {
      writeChunk(Uint8Array.of(1, 2));
      writeChunk(Uint8Array.of(3));
    },
  });

  expect([...(await getLastSharedFile().bytes())]).toEqual([1, 2, 3]);
});

test('a shared file is removed at the next start', async () => {
  await createSharingService().shareFile(RECEIPT);

  removeStaleFiles();

  expect(getLastSharedFile().exists).toBe(false);
});

test('a second request while the share sheet is open is ignored', async () => {
  const sharing = createSharingService();

  await Promise.all([sharing.shareFile(RECEIPT), sharing.shareFile(RECEIPT)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed share does not block the next one', async () => {
  const sharing = createSharingService();
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(sharing.shareFile(RECEIPT)).rejects.toThrow('No activity');

  await sharing.shareFile(RECEIPT);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('text goes to the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createSharingService().shareText('Seat S1 is free');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Seat S1 is free' });
});

test.each([
  ['Fees 01/2027 #1.pdf', 'Fees 01 2027 1.pdf'],
  ['../Report', 'Report.pdf'],
  ['रसीद 12', 'रसीद 12.pdf'],
  ['क'.repeat(100), `${'क'.repeat(60)}.pdf`],
])('the file name %s is shared as %s', (fileName, expectedFileName) => {
  expect(getSafeFileName({ fileName, fileType: 'pdf' })).toBe(expectedFileName);
});
