import type { Member } from '../../domain';
import type { Services } from '../../services/interfaces';

// Every user and library on a phone shares one photo directory, and only the open library's
// students are in memory. So each file has a stored owner, and only its owner may delete it.

type PhotoServices = Pick<Services, 'photos' | 'storage'>;

export interface PhotoOwner {
  userId: string;
  libraryId: string;
}

export interface PhotoFile {
  photoPath: string;
  /** `null` when the app stopped between storing the file and storing its owner. */
  owner: PhotoOwner | null;
}

function getOwnerKey(photoPath: string): string {
  return `photoOwner/v1/${photoPath}`;
}

export function storePhotoOwner(
  { storage }: PhotoServices,
  photoPath: string,
  { userId, libraryId }: PhotoOwner,
): Promise<void> {
  return storage.setItem(getOwnerKey(photoPath), `${libraryId}/${userId}`);
}

function parseOwner(ownerText: string): PhotoOwner {
  const separatorIndex = ownerText.indexOf('/');
  return {
    libraryId: ownerText.slice(0, separatorIndex),
    userId: ownerText.slice(separatorIndex + 1),
  };
}

/** `isUnused` is evaluated immediately before each deletion, so it can read current state. */
export async function deletePhotos(
  { photos, storage }: PhotoServices,
  isUnused: (photoFile: PhotoFile) => boolean,
): Promise<void> {
  const photoPaths = await photos.listPhotoPaths();
  if (photoPaths.length === 0) return;
  const ownerTexts = await storage.getItems(photoPaths.map(getOwnerKey));
  for (const [index, photoPath] of photoPaths.entries()) {
    const ownerText = ownerTexts[index];
    if (!isUnused({ photoPath, owner: ownerText ? parseOwner(ownerText) : null })) continue;
    await photos.deletePhoto(photoPath);
    await storage.removeItems([getOwnerKey(photoPath)]);
  }
}

/** For account deletion. */
export function deleteUserPhotos(services: PhotoServices, userId: string): Promise<void> {
  return deletePhotos(services, ({ owner }) => owner?.userId === userId);
}

/** Deletes the photos that the user stored for the libraries in which their access has ended. */
export async function deleteRevokedPhotos(
  services: PhotoServices,
  members: readonly Member[],
): Promise<void> {
  const revokedMembers = members.filter(({ status }) => status === 'revoked');
  if (revokedMembers.length === 0) return;
  await deletePhotos(services, ({ owner }) =>
    revokedMembers.some(
      ({ userId, libraryId }) => owner?.userId === userId && owner.libraryId === libraryId,
    ),
  );
}
