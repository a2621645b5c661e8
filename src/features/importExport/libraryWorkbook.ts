import {
  canReadCollection,
  COLLECTION_NAMES,
  COLLECTIONS,
  type LibraryView,
  type LocalDate,
  type Member,
} from '../../domain';
import type { BatchOptions } from '../../eventLoop/mapInBatches';
import { t } from '../../i18n';
import type { SheetDefinition } from '../../registers/exporting/sheetCells';
import { writeWorkbook } from '../../registers/exporting/xlsx/writeWorkbook';
import { EXPORT_SHEETS } from '../presentations';

/** In the order of `COLLECTIONS`, with the set-up that every member reads at the end. */
export function listReadableSheets(member: Member): SheetDefinition[] {
  const names = COLLECTION_NAMES.filter((name) => canReadCollection(member, name));
  const setupNames = names.filter((name) => COLLECTIONS[name].readers === 'member');
  return [...names.filter((name) => !setupNames.includes(name)), ...setupNames].flatMap((name) =>
    EXPORT_SHEETS.filter((sheet) => sheet.collectionName === name),
  );
}

/** The sheets that `member` would get, with the size of each one's collection. */
export function listSheetCounts(view: LibraryView, _today: LocalDate, member: Member) {
  return listReadableSheets(member)
    .map(({ nameKey, collectionName }) => ({
      nameKey,
      recordCount: view.listRecords(collectionName).length,
    }))
    .filter(({ recordCount }) => recordCount > 0);
}

/** Lists every sheet's records in one synchronous step, so that the sheets agree with one another. */
export function buildLibraryWorkbook(
  view: LibraryView,
  today: LocalDate,
  member: Member,
  onProgress?: BatchOptions['onProgress'],
): Promise<Uint8Array> {
  const namedSheets = listReadableSheets(member).map(({ nameKey, buildSheet }) => ({
    name: t(nameKey),
    ...buildSheet(view, today, member),
  }));
  // A workbook needs one sheet, even without a row.
  return writeWorkbook(
    namedSheets.filter(({ rowCount }, index) => rowCount > 0 || index === 0),
    onProgress,
  );
}
