import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService, PhotoSource } from '../../interfaces';
import {
  getCentredSquare,
  isPhotoPath,
  PHOTO_DIRECTORY_NAME,
  PHOTO_JPEG_QUALITY,
  PHOTO_SIZE_PX,
} from './photoFormat';
import { removeTemporaryFiles } from './temporaryFiles';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
};

function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

/** The gallery is a system picker that needs no permission. */
async function launchPicker(
  source: PhotoSource,
): Promise<ImagePicker.ImagePickerResult | 'denied'> {
  if (source === 'gallery') return ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);

  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return 'denied';
  try {
    return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    // Before Android 10 the camera also asks for storage access, and rejects when that is denied.
    if (isPermissionRejection(error)) return 'denied';
    throw error;
  }
}

/** The iOS editor can return a crop that is not square, so every photo is cropped again here. */
async function storePhoto(sourceUri: string): Promise<string> {
  const sourceImage = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const squareImage = await ImageManipulator.manipulate(sourceImage)
    .crop(getCentredSquare(sourceImage))
    .resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX })
    .renderAsync();
  const cachedImage = await squareImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });

  const photoPath = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  await new File(cachedImage.uri).move(new File(Paths.document, photoPath));
  return photoPath;
}

/** The picker keeps its full-size capture and crop, also after a cancelled pick. */
async function takePickedPhoto(asset: ImagePicker.ImagePickerAsset | undefined) {
  try {
    return asset ? await storePhoto(asset.uri) : null;
  } finally {
    removeTemporaryFiles('ImagePicker');
  }
}

/** `photoPath` can come from another member's phone, so it must not address any other file. */
function findPhotoFile(photoPath: string): File | null {
  if (!isPhotoPath(photoPath)) return null;
  const file = new File(Paths.document, photoPath);
  return file.exists ? file : null;
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    const result = await launchPicker(source);
    if (result === 'denied') return { status: 'denied' };
    const photoPath = await takePickedPhoto(result.assets?.[0]);
    return photoPath ? { status: 'picked', photoPath } : { status: 'cancelled' };
  },

  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return takePickedPhoto(asset);
  },

  getPhotoUri: (photoPath) => findPhotoFile(photoPath)?.uri ?? null,

  async listPhotoPaths() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
    if (!directory.exists) return [];
    return directory.list().map((file) => `${PHOTO_DIRECTORY_NAME}/${file.name}`);
  },

  readPhoto: async (photoPath) => findPhotoFile(photoPath)?.bytes() ?? null,

  async writePhoto(photoPath, jpegBytes) {
    if (!isPhotoPath(photoPath)) throw new RangeError(`Invalid photoPath ${photoPath}`);
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    // A write that is interrupted must not leave half a file under `photoPath`.
    const temporaryFile = new File(Paths.cache, 'restoredPhoto.jpg');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(jpegBytes);
    await temporaryFile.move(new File(Paths.document, photoPath));
  },

  async deletePhoto(photoPath) {
    findPhotoFile(photoPath)?.delete();
  },
};
