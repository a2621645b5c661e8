import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getStudentPhotoPaths, hasAccess } from '../../domain';
import { useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useAccount, useSyncState } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { isPhotoUnused } from './isPhotoUnused';
import { deletePhotos, storePhotoOwner } from './photoFiles';
import { hasOpenPhotoForm, usePhotoForms, useSuspendedFormStorage } from './photoForms';

/** Reopens the form whose photo pick was interrupted. Returns whether that check has finished. */
function usePickRecovery(): boolean {
  const services = useServices();
  const member = useMember();
  const suspendedFormStorage = useSuspendedFormStorage();
  const hasStartedRef = useRef(false);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;

    async function recoverPhoto(): Promise<string | null> {
      try {
        const photoPath = await services.photos.recoverPendingPhoto();
        if (photoPath) await storePhotoOwner(services, photoPath, member);
        return photoPath;
      } catch (error) {
        services.reportError('recover pending photo', error);
        return null;
      }
    }

    async function recoverForm(): Promise<void> {
      const form = await suspendedFormStorage.readValue();
      if (!form || hasOpenPhotoForm(usePhotoForms.getState())) return;
      const photoPath = await recoverPhoto();
      await suspendedFormStorage.writeValue(null);
      if (!hasAccess(member, 'students')) return;
      usePhotoForms.setState({ recoveredForm: { ...form, photoPath } });
      router.push(form.href);
    }

    recoverForm().then(() => setIsFinished(true));
  }, [services, member, suspendedFormStorage]);

  return isFinished;
}

function LibraryPhotoCleanup() {
  const services = useServices();
  const account = useAccount();
  const today = useToday();
  const isRecoveryFinished = usePickRecovery();
  const isFormOpen = usePhotoForms(hasOpenPhotoForm);
  const studentPhotoPaths = useLibraryQuery(getStudentPhotoPaths);
  const { pendingCount, rejectedCount } = useSyncStatus();
  const canRun = isRecoveryFinished && !isFormOpen && pendingCount === 0;

  // Listing the directory after every save would slow the app, so only these changes call for it.
  const isCleanupDueRef = useRef(true);
  useEffect(() => {
    isCleanupDueRef.current = true;
  }, [studentPhotoPaths, rejectedCount, isFormOpen]);

  useEffect(() => {
    if (!canRun || !isCleanupDueRef.current) return;
    isCleanupDueRef.current = false;
    deletePhotos(services, (photoFile) => {
      if (hasOpenPhotoForm(usePhotoForms.getState())) return false;
      return isPhotoUnused(photoFile, {
        userId: account.userId,
        members: account.store.getState().members,
        syncState: account.sync.store.getState(),
        today,
      });
    }).catch((error) => services.reportError('delete unused photos', error));
  }, [canRun, studentPhotoPaths, rejectedCount, services, account, today]);

  return null;
}

/** Mounted once for the open library: recovers an interrupted pick and deletes unused photos. */
export function PhotoCleanup() {
  const readyLibraryId = useSyncState(({ areQueuesLoaded, openLibrary }) =>
    areQueuesLoaded && openLibrary?.status === 'ready' ? openLibrary.libraryId : null,
  );
  return readyLibraryId ? <LibraryPhotoCleanup key={readyLibraryId} /> : null;
}
