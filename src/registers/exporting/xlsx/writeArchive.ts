import { Zip, ZipDeflate } from 'fflate';

import { sumBy } from '../../../domain';
import { mapInBatches } from '../../../eventLoop/mapInBatches';
import { TimeSlice } from '../../../eventLoop/yielding';

export interface ArchivePart {
  path: string;
  chunks: readonly Uint8Array[];
}

const DEFLATE_LEVELS = { stored: 0, fastest: 1 } as const;

/** The share of its size that a sheet keeps at the fastest level. */
const COMPRESSED_SHARE = 0.17;

/** For the archive's directory and the headers of its parts and blocks. */
const OVERHEAD_SHARE = 0.005;

function countBytes({ chunks }: Pick<ArchivePart, 'chunks'>): number {
  return sumBy(chunks, (chunk) => chunk.length);
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes({ chunks }));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The smallest of `parts` whose compression saves `excessByteCount`, else the largest. */
function findPartToCompress(parts: readonly ArchivePart[], excessByteCount: number) {
  const sortedParts = [...parts].sort((first, second) => countBytes(first) - countBytes(second));
  return (
    sortedParts.find((part) => countBytes(part) * (1 - COMPRESSED_SHARE) >= excessByteCount) ??
    sortedParts.at(-1)
  );
}

/**
 * Writes a zip archive. Without a JIT, compressing a byte takes six times as long as storing it, so
 * it compresses only the parts that bring the archive within `maxByteCount`, and none when that is
 * out of reach. `onProgress` receives the share of the bytes that is written, from 0 to 1.
 */
export async function writeArchive(
  parts: readonly ArchivePart[],
  maxByteCount: number,
  onProgress?: (writtenShare: number) => void,
): Promise<Uint8Array> {
  const output: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });
  const totalByteCount = sumBy(parts, countBytes);
  const targetByteCount = maxByteCount * (1 - OVERHEAD_SHARE);
  const timeSlice = new TimeSlice();
  let writtenByteCount = 0;

  async function writePart({ path, chunks }: ArchivePart, level: 0 | 1): Promise<void> {
    const file = new ZipDeflate(path, { level });
    archive.add(file);
    await mapInBatches(
      chunks,
      (chunk) => {
        file.push(chunk);
        writtenByteCount += chunk.length;
      },
      { timeSlice, onProgress: () => onProgress?.(writtenByteCount / totalByteCount) },
    );
    file.push(new Uint8Array(), true);
  }

  let remainingParts = parts;
  const canFit = totalByteCount * COMPRESSED_SHARE <= targetByteCount;
  while (canFit) {
    const byteCount = countBytes({ chunks: output }) + totalByteCount - writtenByteCount;
    const part = findPartToCompress(remainingParts, byteCount - targetByteCount);
    if (!part || byteCount <= targetByteCount) break;
    await writePart(part, DEFLATE_LEVELS.fastest);
    remainingParts = remainingParts.filter((other) => other !== part);
  }
  for (const part of remainingParts) await writePart(part, DEFLATE_LEVELS.stored);
  archive.end();
  return concatenateBytes(output);
}
