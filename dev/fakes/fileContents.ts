import type { SequentialReader, SharedFile, StreamedFile } from '../../src/services/interfaces';

/** Collects the chunks of a streamed file in memory. */
export async function toSharedFile(file: SharedFile | StreamedFile): Promise<SharedFile> {
  if ('content' in file) return file;
  const chunks: Uint8Array[] = [];
  await file.writeContent((chunk) => chunks.push(chunk));
  const content = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return { fileName: file.fileName, fileType: file.fileType, content };
}

export function createByteReader(bytes: Uint8Array): SequentialReader {
  let offset = 0;
  return {
    async readNext(byteCount) {
      offset += byteCount;
      return bytes.slice(offset - byteCount, offset);
    },
    close() {},
  };
}
