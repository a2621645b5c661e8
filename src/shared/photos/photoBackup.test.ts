import { randomUUID } from 'node:crypto';

import { createFakePhotos } from '../../../dev/fakes/fakeDevice';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createByteReader, toSharedFile } from '../../../dev/fakes/fileContents';
import { buildMember } from '../../../test/support/mutationBuilders';
import { restorePhotoBackup, writePhotoBackup } from './photoBackup';
import { deleteRevokedPhotos, storePhotoOwner } from './photoFiles';

const OWNER = { userId: 'manager', libraryId: 'north' };
const [FIRST_PATH, SECOND_PATH] = ['photos/first.jpg', 'photos/second.jpg'];

function createPhone() {
  return { photos: createFakePhotos(randomUUID), storage: createFakeStorage() };
}

function buildJpeg(byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => [0xff, 0xd8, 0xff][index] ?? index);
}

async function createBackup(bytesByPath: Record<string, Uint8Array>): Promise<Uint8Array> {
  const phone = createPhone();
  for (const [path, bytes] of Object.entries(bytesByPath))
    await phone.photos.writePhoto(path, bytes);
  const { content } = await toSharedFile({
    fileName: 'Photos',
    fileType: 'tar',
    writeContent: (writeChunk) =>
      writePhotoBackup(phone, Object.keys(bytesByPath), writeChunk, () => {}),
  });
  return content as Uint8Array;
}

function restoreBackup(phone, backup: Uint8Array, reader = createByteReader(backup)) {
  const studentPhotoPaths = new Set([FIRST_PATH, SECOND_PATH]);
  return restorePhotoBackup(phone, reader, { studentPhotoPaths, owner: OWNER, onProgress() {} });
}

test('a backup restores each photo byte for byte on another phone', async () => {
  const backup = await createBackup({
    [FIRST_PATH]: buildJpeg(700),
    [SECOND_PATH]: buildJpeg(1024),
  });
  const phone = createPhone();

  await restoreBackup(phone, backup);

  expect(await phone.photos.readPhoto(FIRST_PATH)).toEqual(buildJpeg(700));
  expect(await phone.photos.readPhoto(SECOND_PATH)).toEqual(buildJpeg(1024));
});

test('a restore reads at most one photo at a time', async () => {
  const backup = await createBackup({
    [FIRST_PATH]: buildJpeg(700),
    [SECOND_PATH]: buildJpeg(700),
  });
  const reader = createByteReader(backup);
  const readNext = jest.spyOn(reader, 'readNext');

  await restoreBackup(createPhone(), backup, reader);

  expect(readNext.mock.calls.flat()).toEqual([512, 1024, 512, 1024, 512]);
});

test('a restore does not replace a photo that the phone has', async () => {
  const phone = createPhone();
  await phone.photos.writePhoto(FIRST_PATH, buildJpeg(10));

  await restoreBackup(phone, await createBackup({ [FIRST_PATH]: buildJpeg(700) }));

  expect(await phone.photos.readPhoto(FIRST_PATH)).toEqual(buildJpeg(10));
});

test.each([
  ['an erased student’s photo', 'photos/erased.jpg', buildJpeg(10)],
  ['a name outside the photo directory', '../queue.jpg', buildJpeg(10)],
  ['content that is not a JPEG', FIRST_PATH, Uint8Array.of(1, 2, 3)],
])('a restore skips %s', async (_description, path, bytes) => {
  const result = await restoreBackup(createPhone(), await createBackup({ [path]: bytes }));

  expect(result).toMatchObject({ restoredPaths: [], skippedCount: 1 });
});

test('a truncated backup restores the photos before the cut', async () => {
  const backup = await createBackup({
    [FIRST_PATH]: buildJpeg(700),
    [SECOND_PATH]: buildJpeg(700),
  });

  const result = await restoreBackup(createPhone(), backup.slice(0, 2100));

  expect(result).toMatchObject({ restoredPaths: [FIRST_PATH], isDamaged: true });
});

test('an entry above 2 MB is not read', async () => {
  const backup = await createBackup({ [FIRST_PATH]: buildJpeg(2 * 1024 * 1024 + 1) });

  expect(await restoreBackup(createPhone(), backup)).toMatchObject({
    restoredPaths: [],
    isDamaged: true,
  });
});

test('another kind of file restores nothing', async () => {
  expect(await restoreBackup(createPhone(), buildJpeg(5000))).toMatchObject({
    restoredPaths: [],
    isDamaged: true,
  });
});

test('a revocation deletes the photos of that library only', async () => {
  const phone = createPhone();
  await restoreBackup(phone, await createBackup({ [FIRST_PATH]: buildJpeg(10) }));
  await phone.photos.writePhoto(SECOND_PATH, buildJpeg(10));
  await storePhotoOwner(phone, SECOND_PATH, { ...OWNER, libraryId: 'south' });

  await deleteRevokedPhotos(phone, [
    buildMember({ ...OWNER, status: 'revoked' }),
    buildMember({ ...OWNER, libraryId: 'south' }),
  ]);

  expect(await phone.photos.listPhotoPaths()).toEqual([SECOND_PATH]);
});
