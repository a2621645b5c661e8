import { randomUUID } from 'expo-crypto';

import {
  getCentredSquare,
  isPhotoPath,
  PHOTO_DIRECTORY_NAME,
  PHOTO_JPEG_QUALITY,
  PHOTO_SIZE_PX,
} from '../../src/services/device/files/photoFormat';
import type { PhotoService } from '../../src/services/interfaces';
import { chooseFile } from './fakeFilePicker';
import { encodeBase64 } from './fakeSharing';

async function renderSquareJpeg(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const { originX, originY, width, height } = getCentredSquare(image);
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_SIZE_PX;
  canvas.height = PHOTO_SIZE_PX;
  canvas
    .getContext('2d')
    ?.drawImage(image, originX, originY, width, height, 0, 0, PHOTO_SIZE_PX, PHOTO_SIZE_PX);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}

/** Photos are data URLs in `localStorage`, because `getPhotoUri` is synchronous. */
export const fakePhotos: PhotoService = {
  async pickPhoto(source) {
    if (source === 'camera' && window.fakeDevice.isCameraDenied) return { status: 'denied' };
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };

    const photoPath = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
    localStorage.setItem(photoPath, await renderSquareJpeg(file));
    return { status: 'picked', photoPath };
  },
  recoverPendingPhoto: async () => null,
  getPhotoUri: (photoPath) => (isPhotoPath(photoPath) ? localStorage.getItem(photoPath) : null),
  listPhotoPaths: async () => Object.keys(localStorage).filter(isPhotoPath),
  async readPhoto(photoPath) {
    const base64 = fakePhotos.getPhotoUri(photoPath)?.split(',')[1];
    return base64 ? Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)) : null;
  },
  async writePhoto(photoPath, jpegBytes) {
    localStorage.setItem(photoPath, `data:image/jpeg;base64,${encodeBase64(jpegBytes)}`);
  },
  async deletePhoto(photoPath) {
    if (isPhotoPath(photoPath)) localStorage.removeItem(photoPath);
  },
};
