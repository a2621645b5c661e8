import { FILE_TYPES, getSafeFileName } from '../../src/services/device/files/fileTypes';
import type { SharingService } from '../../src/services/interfaces';
import { toSharedFile } from '../fakes/fileContents';

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const fakeSharing: SharingService = {
  async shareFile(sharedFile) {
    const { content, ...file } = await toSharedFile(sharedFile);
    const fileName = getSafeFileName(file);
    const base64 = typeof content === 'string' ? content : encodeBase64(content);
    window.fakeDevice.sharedFiles.push({ fileName, fileType: file.fileType, base64 });
    // Empty content is a PDF that `fakePdf` has already offered in the print dialog.
    if (base64 === '') return;

    const downloadLink = document.createElement('a');
    downloadLink.href = `data:${FILE_TYPES[file.fileType].mimeType};base64,${base64}`;
    downloadLink.download = fileName;
    downloadLink.click();
  },

  async shareText(text) {
    window.fakeDevice.sharedTexts.push(text);
    window.alert(`A phone would share:\n\n${text}`);
  },
};
