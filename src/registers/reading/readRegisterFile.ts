import { LIMITS } from '../../domain';
import type { PickedFile } from '../../services/interfaces';
import { readRegisterText } from './readRegisterText';
import { buildRegister, refuseFile, type RegisterResult } from './register';
import { readWorkbook } from './xlsx/readWorkbook';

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
export async function readRegisterFile(file: PickedFile): Promise<RegisterResult> {
  const extension = /\.([a-z]\w*)$/.exec(file.fileName.toLowerCase())?.[1] ?? '';
  if (OTHER_SPREADSHEET_EXTENSIONS.includes(extension))
    return refuseFile({ code: 'otherFormat', extension });
  const isWorkbookName = WORKBOOK_EXTENSIONS.includes(extension);
  if (!isWorkbookName && !TEXT_EXTENSIONS.includes(extension))
    return refuseFile({ code: 'notSpreadsheet' });
  if (file.byteCount > LIMITS.importByteCount) return refuseFile({ code: 'fileTooLarge' });

  const bytes = await file.readBytes();
  // Some Android file providers report no size.
  if (bytes.length > LIMITS.importByteCount) return refuseFile({ code: 'fileTooLarge' });
  if (isZipArchive(bytes)) {
    const grids = await readWorkbook(bytes);
    return 'code' in grids ? refuseFile(grids) : buildRegister(grids);
  }
  if (isWorkbookName) return refuseFile({ code: 'notWorkbook' });
  const text = decodeText(bytes);
  if (text === null || text.includes('\0')) return refuseFile({ code: 'notUtf8' });
  return readRegisterText(text);
}
