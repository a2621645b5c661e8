import { Directory, Paths } from 'expo-file-system';

import { reportError } from '../errors/reportError';

/** The cache directories that hold students' details. Expo's modules name all but `shared`. */
type TemporaryDirectoryName =
  'shared' | 'Print' | 'DocumentPicker' | 'ImagePicker' | 'ImageManipulator';

export function getTemporaryDirectory(directoryName: TemporaryDirectoryName): Directory {
  return new Directory(Paths.cache, directoryName);
}

/** Reports a failure and does not throw: the work that left the files has succeeded. */
export function removeTemporaryFiles(...directoryNames: TemporaryDirectoryName[]): void {
  for (const directoryName of directoryNames) {
    try {
      const directory = getTemporaryDirectory(directoryName);
      if (directory.exists) directory.delete();
    } catch (error) {
      reportError(`remove ${directoryName} files`, error);
    }
  }
}

/**
 * Call it at start-up. A receiving app can read a shared file after the share sheet has closed, so
 * those are removed only here. `ImagePicker` can hold a pick that `recoverPendingPhoto` needs.
 */
export function removeStaleFiles(): void {
  removeTemporaryFiles('shared', 'Print', 'DocumentPicker', 'ImageManipulator');
}
