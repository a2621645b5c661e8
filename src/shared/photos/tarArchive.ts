import { strFromU8, strToU8 } from 'fflate';

import type { SequentialReader, WriteChunk } from '../../services/interfaces';

// The ustar format. Each header states its file's size, so an archive of any length is written and
// read one file at a time. A streamed ZIP marks a file's end with a signature that a JPEG can contain.

const BLOCK_SIZE = 512;
const NAME_LENGTH = 100;
const OFFSETS = { mode: 100, size: 124, checksum: 148, type: 156, magic: 257 };

export class InvalidArchiveError extends Error {}

function getPaddingLength(byteCount: number): number {
  return (BLOCK_SIZE - (byteCount % BLOCK_SIZE)) % BLOCK_SIZE;
}

/** The checksum field itself counts as eight spaces. */
function calculateChecksum(header: Uint8Array): number {
  const bytes = header.slice().fill(0x20, OFFSETS.checksum, OFFSETS.type);
  return bytes.reduce((sum, byte) => sum + byte, 0);
}

function readText(header: Uint8Array, offset: number, length: number): string {
  return strFromU8(header.subarray(offset, offset + length), true).split('\0')[0] ?? '';
}

/** `name` is ASCII, of at most 100 characters. */
export function writeTarEntry(writeChunk: WriteChunk, name: string, content: Uint8Array): void {
  const header = new Uint8Array(BLOCK_SIZE);
  const writeText = (text: string, offset: number) => header.set(strToU8(text, true), offset);
  writeText(name, 0);
  writeText('0000644', OFFSETS.mode);
  writeText(content.length.toString(8).padStart(11, '0'), OFFSETS.size);
  writeText('0', OFFSETS.type);
  writeText('ustar\x0000', OFFSETS.magic);
  writeText(`${calculateChecksum(header).toString(8).padStart(6, '0')}\0 `, OFFSETS.checksum);
  writeChunk(header);
  writeChunk(content);
  writeChunk(new Uint8Array(getPaddingLength(content.length)));
}

export function writeTarEnd(writeChunk: WriteChunk): void {
  writeChunk(new Uint8Array(2 * BLOCK_SIZE));
}

/**
 * Resolves with `null` at the end of the archive. Throws an `InvalidArchiveError` for another kind
 * of file, a truncated archive, or an entry above `maxByteCount`.
 */
export async function readTarEntry(
  reader: SequentialReader,
  maxByteCount: number,
): Promise<{ name: string; content: Uint8Array } | null> {
  const header = await reader.readNext(BLOCK_SIZE);
  if (header.length < BLOCK_SIZE) throw new InvalidArchiveError('The header is truncated');
  if (header.every((byte) => byte === 0)) return null;
  if (parseInt(readText(header, OFFSETS.checksum, 8), 8) !== calculateChecksum(header))
    throw new InvalidArchiveError('The header checksum does not match');
  const byteCount = parseInt(readText(header, OFFSETS.size, 12), 8);
  if (!(byteCount >= 0 && byteCount <= maxByteCount))
    throw new InvalidArchiveError(`byteCount ${byteCount} is outside 0 to ${maxByteCount}`);
  const blocks = await reader.readNext(byteCount + getPaddingLength(byteCount));
  if (blocks.length < byteCount) throw new InvalidArchiveError('The content is truncated');
  return { name: readText(header, 0, NAME_LENGTH), content: blocks.slice(0, byteCount) };
}
