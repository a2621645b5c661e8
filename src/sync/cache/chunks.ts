import { ALWAYS, compareText, type LibraryView, type LocalDate } from '../../domain';
import type { ChunkDescriptor } from './cacheFormat';
import type { Section } from './sections';

/** In UTF-16 code units. At 3 bytes for each, a chunk still stays well under 1 MB. */
const FULL_CHUNK_LENGTH = 200_000;

export interface Chunk extends ChunkDescriptor {
  rowIds: readonly string[];
}

interface DatedRow {
  id: string;
  row: unknown;
  lastDeskDate: LocalDate;
}

/** Rows that the desk always needs never share a chunk with those that join the archive. */
function isPermanent({ lastDeskDate }: { lastDeskDate: LocalDate }): boolean {
  return lastDeskDate === ALWAYS;
}

/**
 * Splits a section's `chunks`, which hold `storedView`, into those that `view` keeps and groups of
 * rows to write. A group takes in the partly filled chunk of its kind, so all others stay full.
 */
export function planRewrite(
  section: Section,
  chunks: readonly Chunk[],
  storedView: LibraryView,
  view: LibraryView,
): { keptChunks: Chunk[]; rowGroups: DatedRow[][] } {
  function listRows(ids: readonly string[]): DatedRow[] {
    return ids.flatMap((id) => {
      const row = section.getRow(view, id);
      return row ? { id, row, lastDeskDate: section.getLastDeskDate(row) } : [];
    });
  }

  const isChanged = (id: string) => section.getRow(view, id) !== section.getRow(storedView, id);
  const changedChunks = chunks.filter(({ rowIds }) => rowIds.some(isChanged));
  const newIds = section.listIds(view).filter((id) => !section.getRow(storedView, id));
  const changedRows = listRows(changedChunks.flatMap(({ rowIds }) => rowIds).concat(newIds));

  const writtenKinds = new Set(changedRows.map(isPermanent));
  const unchangedChunks = chunks.filter((chunk) => !changedChunks.includes(chunk));
  const isRefilled = (chunk: Chunk) =>
    chunk.length < FULL_CHUNK_LENGTH && writtenKinds.has(isPermanent(chunk));
  const rows = listRows(unchangedChunks.filter(isRefilled).flatMap(({ rowIds }) => rowIds))
    .concat(changedRows)
    .sort((first, second) => compareText(first.lastDeskDate, second.lastDeskDate));
  return {
    keptChunks: unchangedChunks.filter((chunk) => !isRefilled(chunk)),
    rowGroups: [rows.filter(isPermanent), rows.filter((row) => !isPermanent(row))],
  };
}

/** `rows` are in order of date. One chunk is serialised at a time, never a whole library. */
export function* packRows(section: Section, rows: readonly DatedRow[]) {
  let rowIds: string[] = [];
  let texts: string[] = [];
  let length = 0;
  for (const [index, { id, row, lastDeskDate }] of rows.entries()) {
    const text = JSON.stringify(section.toStoredRow(row));
    rowIds.push(id);
    texts.push(text);
    length += text.length + 1;
    if (length < FULL_CHUNK_LENGTH && index < rows.length - 1) continue;
    yield { rowIds, lastDeskDate, value: `[${texts.join()}]` };
    rowIds = [];
    texts = [];
    length = 0;
  }
}
