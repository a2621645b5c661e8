import { useEffect, useState } from 'react';

import { getStudentPhotoPaths } from '../../domain';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { publishRestoredPhotos } from '../../hooks/usePhotoUri';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  restorePhotoBackup,
  writePhotoBackup,
  type RestoreResult,
} from '../../shared/photos/photoBackup';

export type BackupTask = 'backup' | 'restore';

export function usePhotoBackup() {
  const services = useServices();
  const { photos, sharing, filePicker, wakeLock, reportError } = services;
  const { library, today } = useLibrary();
  const member = useMember();
  const studentPhotoPaths = useLibraryQuery(getStudentPhotoPaths);
  const [devicePaths, setDevicePaths] = useState<string[] | null>(null);
  const [progress, setProgress] = useState<{ task: BackupTask; completedCount: number } | null>(
    null,
  );
  const [failedTask, setFailedTask] = useState<BackupTask | null>(null);
  const [restoreResult, setRestoreResult] = useState<RestoreResult | null>(null);
  const presentPaths = devicePaths?.filter((photoPath) => studentPhotoPaths.has(photoPath));

  useEffect(() => {
    if (progress) return;
    photos.listPhotoPaths().then(setDevicePaths, (error) => reportError('list photos', error));
  }, [photos, reportError, progress]);

  async function runTask(
    task: BackupTask,
    performTask: (onProgress: (completedCount: number) => void) => Promise<void>,
  ) {
    setFailedTask(null);
    setRestoreResult(null);
    const releaseWakeLock = wakeLock.keepScreenAwake();
    await performTask((completedCount) => setProgress({ task, completedCount })).catch((error) => {
      reportError(`photo ${task}`, error);
      setFailedTask(task);
    });
    releaseWakeLock();
    setProgress(null);
  }

  function backUpPhotos() {
    return runTask('backup', (onProgress) =>
      sharing.shareFile({
        fileName: t('photos:backup.fileName', { date: today, library: library.name }),
        fileType: 'tar',
        async writeContent(writeChunk) {
          await writePhotoBackup(services, presentPaths ?? [], writeChunk, onProgress);
          setProgress(null);
        },
      }),
    );
  }

  function restorePhotos() {
    return runTask('restore', async (onProgress) => {
      const file = await filePicker.pickFile();
      if (!file) return;
      const options = { studentPhotoPaths, owner: member, onProgress };
      const result = await restorePhotoBackup(services, file.openReader(), options);
      const uriEntries = result.restoredPaths.map((path) => [path, photos.getPhotoUri(path)]);
      publishRestoredPhotos(Object.fromEntries(uriEntries));
      setRestoreResult(result);
    });
  }

  return {
    /** `undefined` until the directory has been listed. */
    presentCount: presentPaths?.length,
    studentPhotoCount: studentPhotoPaths.size,
    progress,
    failedTask,
    restoreResult,
    backUpPhotos,
    restorePhotos,
  };
}
