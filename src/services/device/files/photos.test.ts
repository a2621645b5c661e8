import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { writeCacheFile } from '../../../../test/support/writeCacheFile';
import { photos } from './photos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-id' }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///picked.jpg' }] };
let manipulatorContext;

async function saveImageToCache() {
  const file = new File(Paths.cache, 'manipulated.jpg');
  file.write('jpeg bytes');
  return { uri: file.uri };
}

beforeEach(() => {
  jest.clearAllMocks();
  const photoDirectory = new Directory(Paths.document, 'photos');
  if (photoDirectory.exists) photoDirectory.delete();

  manipulatorContext = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 1200, height: 900, saveAsync: saveImageToCache }),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a camera photo is stored under a path relative to the document directory', async () => {
  const result = await photos.pickPhoto('camera');

  expect(result).toEqual({ status: 'picked', photoPath: 'photos/photo-id.jpg' });
  expect(photos.getPhotoUri('photos/photo-id.jpg')).toBe(
    `${Paths.document.uri}photos/photo-id.jpg`,
  );
});

test('a photo is cropped to its centred square and resized to 512 px', async () => {
  await photos.pickPhoto('gallery');

  expect(manipulatorContext.crop).toHaveBeenCalledWith({
    originX: 150,
    originY: 0,
    width: 900,
    height: 900,
  });
  expect(manipulatorContext.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

test('the gallery asks for no permission', async () => {
  await photos.pickPhoto('gallery');

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied camera permission does not open the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a storage permission denied before Android 10 is reported as denied', async () => {
  const rejection = Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.launchCameraAsync.mockRejectedValue(rejection);

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('a cancelled pick stores nothing', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
  expect(await photos.listPhotoPaths()).toEqual([]);
});

test('a pick that outlived the app is stored on recovery', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photos.recoverPendingPhoto()).toBe('photos/photo-id.jpg');
  expect(await photos.listPhotoPaths()).toEqual(['photos/photo-id.jpg']);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovery ignores the pending result %j',
  async (pendingResult) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await photos.recoverPendingPhoto()).toBeNull();
  },
);

test('a deleted photo has no URI', async () => {
  await photos.pickPhoto('gallery');

  await photos.deletePhoto('photos/photo-id.jpg');

  expect(photos.getPhotoUri('photos/photo-id.jpg')).toBeNull();
});

test('a path outside the photo directory deletes nothing', async () => {
  const otherFile = new File(Paths.document, 'other.jpg');
  otherFile.write('other bytes');

  await photos.deletePhoto('photos/../other.jpg');

  expect(otherFile.exists).toBe(true);
});

test("the picker's full-size crop is removed", async () => {
  const crop = writeCacheFile('ImagePicker');

  await photos.pickPhoto('camera');

  expect(crop.exists).toBe(false);
});

test('the crop of an interrupted pick is removed by the recovery', async () => {
  const crop = writeCacheFile('ImagePicker');
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: crop.uri }] });

  await photos.recoverPendingPhoto();

  expect(crop.exists).toBe(false);
});

test('a stored photo outlives the cache, which the system can empty between starts', async () => {
  const { photoPath } = await photos.pickPhoto('camera');

  for (const entry of Paths.cache.list()) entry.delete();

  expect(await new File(photos.getPhotoUri(photoPath)).text()).toBe('jpeg bytes');
});

test('a written photo can be read back', async () => {
  await photos.writePhoto('photos/restored.jpg', Uint8Array.of(255, 216, 255));

  expect([...(await photos.readPhoto('photos/restored.jpg'))]).toEqual([255, 216, 255]);
});

test('a photo cannot be written outside the photo directory', async () => {
  await expect(photos.writePhoto('photos/../queue.jpg', Uint8Array.of(1))).rejects.toThrow(
    RangeError,
  );
});
