import { yieldToEventLoop } from '../../eventLoop/yielding';
import type { SequentialReader, Services, WriteChunk } from '../../services/interfaces';
import { storePhotoOwner, type PhotoOwner } from './photoFiles';
import { InvalidArchiveError, readTarEntry, writeTarEnd, writeTarEntry } from './tarArchive';

type PhotoServices = Pick<Services, 'photos' | 'storage'>;

/** A stored photo is 512 px square, and takes about 50 KB. */
const MAX_PHOTO_BYTE_COUNT = 2 * 1024 * 1024;

/** On Android each yield waits for a frame. */
const PHOTOS_PER_YIELD = 10;

/** Holds one photo in memory at a time. Entries are named by `photoPath`, never by student. */
export async function writePhotoBackup(
  { photos }: PhotoServices,
  photoPaths: readonly string[],
  writeChunk: WriteChunk,
  onProgress: (completedCount: number) => void,
): Promise<void> {
  for (const [index, photoPath] of photoPaths.entries()) {
    const jpegBytes = await photos.readPhoto(photoPath);
    if (jpegBytes) writeTarEntry(writeChunk, photoPath, jpegBytes);
    if (index % PHOTOS_PER_YIELD > 0) continue;
    onProgress(index + 1);
    await yieldToEventLoop();
  }
  writeTarEnd(writeChunk);
}

export interface RestoreResult {
  restoredPaths: string[];
  /** Photos that this phone already had. */
  presentCount: number;
  /** Entries that are not a JPEG, or that no student of the library uses. */
  skippedCount: number;
  /** The file is no backup, or ends early. The photos before the fault are restored. */
  isDamaged: boolean;
}

interface RestoreOptions {
  /** Only these paths are written, so the names in the archive cannot address another file. */
  studentPhotoPaths: ReadonlySet<string>;
  owner: PhotoOwner;
  onProgress: (completedCount: number) => void;
}

function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}

/** Holds one photo in memory at a time, and replaces no file. It closes `reader`. */
export async function restorePhotoBackup(
  services: PhotoServices,
  reader: SequentialReader,
  { studentPhotoPaths, owner, onProgress }: RestoreOptions,
): Promise<RestoreResult> {
  const { photos } = services;
  const result: RestoreResult = {
    restoredPaths: [],
    presentCount: 0,
    skippedCount: 0,
    isDamaged: false,
  };
  try {
    for (let index = 0; ; index += 1) {
      const entry = await readTarEntry(reader, MAX_PHOTO_BYTE_COUNT);
      if (!entry) return result;
      const { name: photoPath, content } = entry;
      if (!studentPhotoPaths.has(photoPath) || !isJpeg(content)) {
        result.skippedCount += 1;
      } else if (photos.getPhotoUri(photoPath)) {
        result.presentCount += 1;
      } else {
        await storePhotoOwner(services, photoPath, owner);
        await photos.writePhoto(photoPath, content);
        result.restoredPaths.push(photoPath);
      }
      if (index % PHOTOS_PER_YIELD > 0) continue;
      onProgress(index + 1);
      await yieldToEventLoop();
    }
  } catch (error) {
    if (!(error instanceof InvalidArchiveError)) throw error;
    return { ...result, isDamaged: true };
  } finally {
    reader.close();
  }
}
