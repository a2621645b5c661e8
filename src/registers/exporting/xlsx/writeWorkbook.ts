import { strToU8 } from 'fflate';

import { LIMITS, sumBy } from '../../../domain';
import { mapInBatches, type BatchOptions } from '../../../eventLoop/mapInBatches';
import { TimeSlice } from '../../../eventLoop/yielding';
import {
  buildPackageParts,
  getSheetPath,
  SPREADSHEET_NAMESPACE,
  XML_DECLARATION,
} from './packageParts';
import {
  createSheetSerializer,
  serializeStrings,
  SHEET_END_XML,
  type SheetContent,
} from './sheetXml';
import { writeArchive, type ArchivePart } from './writeArchive';

const BATCH_ROW_COUNT = 200;
const BATCH_STRING_COUNT = 1000;

/** Building the XML is about this much of the time, and writing the archive is the rest. */
const XML_TIME_SHARE = 0.4;

function listBatchStarts(itemCount: number, batchSize: number): number[] {
  return Array.from({ length: Math.ceil(itemCount / batchSize) }, (_, index) => index * batchSize);
}

function createPart(path: string, startXml: string, body: Uint8Array[], endXml: string) {
  return { path, chunks: [strToU8(XML_DECLARATION + startXml), ...body, strToU8(endXml)] };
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
  const totalRowCount = sumBy(sheets, (sheet) => sheet.rowCount);
  let builtRowCount = 0;

  function reportProgress(writtenShare: number): void {
    const writtenRowCount = writtenShare * totalRowCount;
    const rowCount = builtRowCount * XML_TIME_SHARE + writtenRowCount * (1 - XML_TIME_SHARE);
    onProgress?.(Math.round(rowCount), totalRowCount);
  }

  const batchOptions = { timeSlice: new TimeSlice(), onProgress: () => reportProgress(0) };
  const packageParts = buildPackageParts(sheets.map((sheet) => sheet.name));
  const parts: ArchivePart[] = Object.entries(packageParts).map(([path, xml]) =>
    createPart(path, xml, [], ''),
  );
  const serializer = createSheetSerializer();
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const startXml = serializer.serializeSheetStart(sheet);
    const serializeBatch = serializer.createBatchSerializer(sheet);
    const body = await mapInBatches(
      listBatchStarts(sheet.rowCount, BATCH_ROW_COUNT),
      (startIndex) => {
        const endIndex = Math.min(startIndex + BATCH_ROW_COUNT, sheet.rowCount);
        builtRowCount += endIndex - startIndex;
        return strToU8(serializeBatch(startIndex, endIndex));
      },
      batchOptions,
    );
    parts.push(createPart(`xl/${getSheetPath(sheetIndex)}`, startXml, body, SHEET_END_XML));
  }

  const texts = serializer.listSharedStrings();
  const stringsBody = await mapInBatches(
    listBatchStarts(texts.length, BATCH_STRING_COUNT),
    (startIndex) =>
      strToU8(serializeStrings(texts.slice(startIndex, startIndex + BATCH_STRING_COUNT))),
    batchOptions,
  );
  const stringsStartXml = `<sst ${SPREADSHEET_NAMESPACE} uniqueCount="${texts.length}">`;
  parts.push(createPart('xl/sharedStrings.xml', stringsStartXml, stringsBody, '</sst>'));
  // An export that is within the import's limit can move to another library as it is.
  return writeArchive(parts, LIMITS.importByteCount, reportProgress);
}
