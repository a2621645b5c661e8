import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useAccountState } from '../../hooks/useSession';
import { deleteRevokedPhotos } from './photoFiles';

/** Mounted once for the signed-in user, since a revoked manager may have no library to open. */
export function RevokedPhotoCleanup() {
  const services = useServices();
  const members = useAccountState((state) => state.members);

  useEffect(() => {
    deleteRevokedPhotos(services, members ?? []).catch((error) =>
      services.reportError('delete photos of revoked libraries', error),
    );
  }, [services, members]);

  return null;
}
