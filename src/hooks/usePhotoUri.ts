import { create } from 'zustand';

import { useServices } from './useServices';

/** A restored photo changes no record, so nothing else would render its avatar again. */
const useRestoredUris = create<Record<string, string | null>>(() => ({}));

export function publishRestoredPhotos(urisByPhotoPath: Record<string, string | null>): void {
  useRestoredUris.setState(urisByPhotoPath);
}

/** `null` when the photo is not on this phone. */
export function usePhotoUri(photoPath: string | null): string | null {
  const { photos } = useServices();
  const restoredUri = useRestoredUris((uris) => uris[photoPath ?? '']);
  return restoredUri ?? (photoPath && photos.getPhotoUri(photoPath));
}
