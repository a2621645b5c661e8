import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, SharingService, StreamedFile } from '../../interfaces';
import { FILE_TYPES, getSafeFileName } from './fileTypes';
import { getTemporaryDirectory } from './temporaryFiles';

async function streamToFile(file: File, { writeContent }: StreamedFile): Promise<void> {
  const handle = file.open();
  try {
    await writeContent((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

async function writeCacheFile(sharedFile: SharedFile | StreamedFile): Promise<File> {
  const directory = getTemporaryDirectory('shared');
  directory.create({ idempotent: true });
  const file = new File(directory, getSafeFileName(sharedFile));
  file.create({ overwrite: true });
  if ('writeContent' in sharedFile) await streamToFile(file, sharedFile);
  else if (typeof sharedFile.content === 'string')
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
        const file = await writeCacheFile(sharedFile);
        await shareAsync(file.uri, FILE_TYPES[sharedFile.fileType]);
      } finally {
        isShareSheetOpen = false;
      }
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
