import { strToU8, Zip, ZipDeflate } from 'fflate';

import { sumBy } from '../../../domain';
import type { BatchOptions } from '../../../eventLoop/mapInBatches';
import { TimeSlice } from '../../../eventLoop/yielding';
import { buildPackageParts, getSheetPath, XML_DECLARATION } from './packageParts';
import { createSheetSerializer, SHEET_END_XML, type SheetContent } from './sheetXml';

const BATCH_ROW_COUNT = 50;

/**
 * The fastest level. Without a JIT, compression is most of an export's time, but without it a usual
 * library's file would be several times larger, and too large to import.
 */
const COMPRESSION_LEVEL = 1;

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Writes an .xlsx file in batches, and lets the screen render between them. The spreadsheet
 * libraries that run on Hermes build and compress a whole workbook in one task, which takes minutes
 * for a large library.
 */
export async function writeWorkbook(
  sheets: readonly (SheetContent & { name: string })[],
  onProgress?: BatchOptions['onProgress'],
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function startPart(path: string, xml: string, isFinalChunk: boolean): ZipDeflate {
    const part = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    archive.add(part);
    part.push(strToU8(XML_DECLARATION + xml), isFinalChunk);
    return part;
  }

  for (const [path, xml] of Object.entries(buildPackageParts(sheets.map((sheet) => sheet.name))))
    startPart(path, xml, true);

  const serializer = createSheetSerializer();
  const totalRowCount = sumBy(sheets, (sheet) => sheet.rowCount);
  let writtenRowCount = 0;
  const timeSlice = new TimeSlice();
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const part = startPart(
      `xl/${getSheetPath(sheetIndex)}`,
      serializer.serializeSheetStart(sheet),
      false,
    );
    const serializeBatch = serializer.createBatchSerializer(sheet);
    for (let startIndex = 0; startIndex < sheet.rowCount; startIndex += BATCH_ROW_COUNT) {
      const endIndex = Math.min(startIndex + BATCH_ROW_COUNT, sheet.rowCount);
      part.push(strToU8(serializeBatch(startIndex, endIndex)));
      writtenRowCount += endIndex - startIndex;
      if (!timeSlice.isElapsed) continue;
      onProgress?.(writtenRowCount, totalRowCount);
      await timeSlice.yieldThread();
    }
    part.push(strToU8(SHEET_END_XML), true);
  }

  startPart('xl/sharedStrings.xml', serializer.serializeSharedStrings(), true);
  archive.end();
  return concatenateBytes(chunks);
}
