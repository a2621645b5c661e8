import type { SharedFile } from '../../interfaces';

/** Android picks the receiving apps by `mimeType`, and iOS by `UTI`. */
export const FILE_TYPES: Record<SharedFile['fileType'], { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  tar: { mimeType: 'application/x-tar', UTI: 'public.tar-archive' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

/** File systems allow 255 bytes, and a Devanagari letter takes 3. */
const MAX_BASE_NAME_LENGTH = 60;

/** `fileName` may hold a student's or a library's name, and may lack its extension. */
export function getSafeFileName({ fileName, fileType }: Omit<SharedFile, 'content'>): string {
  const extension = `.${fileType}`;
  const baseName = fileName.endsWith(extension) ? fileName.slice(0, -extension.length) : fileName;
  const safeBaseName = baseName.replace(/[\\/:*?"<>|#%^`[\]{}\s]+/g, ' ').replace(/^[ .]+/, '');
  return Array.from(safeBaseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim() + extension;
}
