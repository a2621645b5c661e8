import type { FilePickerService } from '../../src/services/interfaces';
import { createByteReader } from '../fakes/fileContents';

/** Resolves with `null` when the user cancels the browser's file dialog. */
export function chooseFile(acceptedTypes = ''): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  // A detached input can be garbage-collected before its dialog closes.
  document.body.append(input);

  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export const fakeFilePicker: FilePickerService = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => bytes,
      openReader: () => createByteReader(bytes),
    };
  },
};
