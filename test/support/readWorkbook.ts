import readXlsxFile from 'read-excel-file/universal';

import { unpackWorkbook } from '../../src/features/importExport/reading/unpackWorkbook';

/** Reads every sheet of an export. Its cells have no references, which `unpackWorkbook` adds. */
export function readWorkbook(bytes: Uint8Array) {
  const workbook = unpackWorkbook(bytes);
  if (!workbook) throw new RangeError(`A workbook of ${bytes.length} bytes is too large to read`);
  return readXlsxFile(workbook.archive);
}
