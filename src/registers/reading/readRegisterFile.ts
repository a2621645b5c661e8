import { LIMITS } from '../../domain';
import type { PickedFile } from '../../services/interfaces';
import { readRegisterText } from './readRegisterText';
import { readRegisterWorkbook } from './readRegisterWorkbook';
import {
  BYTE_LIMIT_TEXT,
  NOT_SPREADSHEET_REASON,
  createReadFailure,
  type TableResult,
} from './registerTable';

const TOO_LARGE_REASON = `This file is larger than ${BYTE_LIMIT_TEXT}. Remove its pictures and other sheets, or split it into parts.`;
const NOT_UTF8_REASON =
  'This file is not saved as UTF-8 text. Open it, save it as “CSV UTF-8” or as .xlsx, and choose that.';

const OTHER_SPREADSHEET_EXTENSIONS = ['xls', 'xlsb', 'ods', 'numbers'];
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm'];
/** A file that was received in a chat can have no extension. */
const TEXT_EXTENSIONS = ['csv', 'tsv', 'txt', ''];

function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Rejects only when the file's bytes cannot be read. */
export async function readRegisterFile(
  file: PickedFile,
  sheetNumber?: number,
): Promise<TableResult> {
  const extension = /\.([a-z]\w*)$/.exec(file.fileName.toLowerCase())?.[1] ?? '';
  if (OTHER_SPREADSHEET_EXTENSIONS.includes(extension)) {
    return createReadFailure(
      `Baithak cannot read .${extension} files. Open it, save it as .xlsx or CSV, and choose that.`,
    );
  }
  const isWorkbookName = WORKBOOK_EXTENSIONS.includes(extension);
  if (!isWorkbookName && !TEXT_EXTENSIONS.includes(extension))
    return createReadFailure(NOT_SPREADSHEET_REASON);
  if (file.byteCount > LIMITS.importByteCount) return createReadFailure(TOO_LARGE_REASON);

  const bytes = await file.readBytes();
  // Some Android file providers report no size.
  if (bytes.length > LIMITS.importByteCount) return createReadFailure(TOO_LARGE_REASON);
  if (isZipArchive(bytes)) return readRegisterWorkbook(bytes, sheetNumber);
  if (isWorkbookName) {
    return createReadFailure(
      'This file has a password, or is not really an .xlsx file. Open it, save it again as .xlsx without a password, and choose that.',
    );
  }
  const text = decodeText(bytes);
  if (text === null || text.includes('\0')) return createReadFailure(NOT_UTF8_REASON);
  return readRegisterText(text);
}
