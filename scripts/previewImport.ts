import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { toLocalDate } from '../src/domain';
import { previewRegisterFile } from '../src/registers/previewRegisterFile';

// Timestamps are read in the phone's time zone.
process.env.TZ ??= 'Asia/Kolkata';

/** Exits with 1 when no row could be read, and with 2 when there is no file to read. */
async function printPreview(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  const file = {
    fileName: basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const preview = await previewRegisterFile(file, toLocalDate(Date.now()));
  console.log(JSON.stringify(preview, null, 2));
  if (preview.rows.length === 0) process.exitCode = 1;
}

printPreview(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
