import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePickerService, SequentialReader } from '../../interfaces';
import { removeTemporaryFiles } from './temporaryFiles';

function openReader(file: File): SequentialReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    readNext: async (byteCount) => handle.readBytes(byteCount),
    close() {
      handle.close();
      removeTemporaryFiles('DocumentPicker');
    },
  };
}

export const filePicker: FilePickerService = {
  async pickFile() {
    const result = await getDocumentAsync({
      // Apps label CSV files inconsistently, so a type filter would disable valid files.
      type: '*/*',
      // Android reads the content URI in place, so a file that is too large is never copied.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes().finally(() => removeTemporaryFiles('DocumentPicker')),
      openReader: () => openReader(file),
    };
  },
};
