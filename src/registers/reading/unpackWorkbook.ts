import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** A sheet of 5,000 rows and 40 columns inflates to about 8 MB. */
const MAX_PART_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_TOTAL_BYTE_COUNT = 40 * 1024 * 1024;

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const SHARED_PART_PATH = /^xl\/(_rels\/)?[^/]+\.xml(\.rels)?$/;

/**
 * A value past column ZZ or row 19,999, or a row past Excel's last. read-excel-file allocates every
 * cell up to it.
 */
const DISTANT_CELL =
  /<(?:\w+:)?c\b[^<>]*? r="(?:[A-Z]{3,}\d+|[A-Z]+(?:[2-9]\d{4}|\d{6,}))"[^<>/]*>|<(?:\w+:)?row\b[^<>]*? r="\d{8}/;

export interface UnpackedWorkbook {
  /** An uncompressed archive without the sheets that are too large to parse. */
  archive: Uint8Array;
  sheetCount: number;
  hasOmittedSheet: boolean;
}

/** Reads the inflated size of each part from the archive's directory, and inflates nothing. */
function readPartSizes(bytes: Uint8Array): Map<string, number> {
  const byteCountsByPath = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (WORKSHEET_PATH.test(name) || SHARED_PART_PATH.test(name))
        byteCountsByPath.set(name, (byteCountsByPath.get(name) ?? 0) + originalSize);
      return false;
    },
  });
  return byteCountsByPath;
}

/**
 * read-excel-file has no size limit, and inflates a part above 512 KB in a Web Worker, which Hermes
 * lacks. It reads an uncompressed archive on the calling thread. Returns `null` when the workbook
 * is too large, and throws when `bytes` is not a valid archive.
 */
export function unpackWorkbook(bytes: Uint8Array): UnpackedWorkbook | null {
  const keptPaths = new Set<string>();
  let sheetCount = 0;
  let totalByteCount = 0;
  for (const [path, byteCount] of readPartSizes(bytes)) {
    const isWorksheet = WORKSHEET_PATH.test(path);
    if (isWorksheet) sheetCount += 1;
    if (byteCount > MAX_PART_BYTE_COUNT && !isWorksheet) return null;
    if (byteCount > MAX_PART_BYTE_COUNT) continue;
    keptPaths.add(path);
    totalByteCount += byteCount;
  }
  if (totalByteCount > MAX_TOTAL_BYTE_COUNT) return null;

  const parts = unzipSync(bytes, { filter: ({ name }) => keptPaths.has(name) });
  let keptSheetCount = 0;
  for (const [path, content] of Object.entries(parts)) {
    if (!WORKSHEET_PATH.test(path)) continue;
    const xml = strFromU8(content);
    if (DISTANT_CELL.test(xml)) {
      delete parts[path];
      continue;
    }
    keptSheetCount += 1;
    // read-excel-file reads an error such as #VALUE! as an empty cell, which would count as ₹0.
    if (xml.includes(' t="e"')) parts[path] = strToU8(xml.replace(/ t="e"/g, ' t="str"'));
  }
  return {
    archive: zipSync(parts, { level: 0 }),
    sheetCount,
    hasOmittedSheet: keptSheetCount < sheetCount,
  };
}
