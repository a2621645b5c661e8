import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, SharingService } from '../interfaces';
import { FILE_TYPES, getSafeFileName } from './fileTypes';
import { getTemporaryDirectory } from './temporaryFiles';

function writeCacheFile(sharedFile: SharedFile): File {
  const directory = getTemporaryDirectory('shared');
  directory.create({ idempotent: true });
  const file = new File(directory, getSafeFileName(sharedFile));
  file.create({ overwrite: true });
  if (typeof sharedFile.content === 'string')
    file.write(sharedFile.content, { encoding: 'base64' });
  else file.write(sharedFile.content);
  return file;
}

export function createSharingService(): SharingService {
  let isShareSheetOpen = false;

  return {
    async shareFile(sharedFile) {
      // expo-sharing throws on a second request, which a double tap makes.
      if (isShareSheetOpen) return;
      isShareSheetOpen = true;
      try {
        await shareAsync(writeCacheFile(sharedFile).uri, FILE_TYPES[sharedFile.fileType]);
      } finally {
        isShareSheetOpen = false;
      }
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
