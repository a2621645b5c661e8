export const PHOTO_DIRECTORY_NAME = 'photos';
export const PHOTO_SIZE_PX = 512;
export const PHOTO_JPEG_QUALITY = 0.8;

const PHOTO_PATH_PATTERN = new RegExp(`^${PHOTO_DIRECTORY_NAME}/[\\w-]+\\.jpg$`);

export function isPhotoPath(path: string): boolean {
  return PHOTO_PATH_PATTERN.test(path);
}

export function getCentredSquare({ width, height }: { width: number; height: number }) {
  const sideLength = Math.min(width, height);
  return {
    originX: Math.floor((width - sideLength) / 2),
    originY: Math.floor((height - sideLength) / 2),
    width: sideLength,
    height: sideLength,
  };
}
