import { compareText, type CollectionName, type StoredRecord } from '../../domain';
import type { CachedRecord, Chunk } from './cacheFormat';
import {
  assignExpiryDates,
  getHomeExpiryDate,
  NEVER_EXPIRES,
  type DatedRecord,
} from './homeExpiry';

/** In UTF-16 code units. At 3 bytes for each, a chunk still stays well under 1 MB. */
const FULL_CHUNK_LENGTH = 200_000;

export function indexRecordsById(records: readonly CachedRecord[]): Map<string, CachedRecord> {
  const recordsById = new Map<string, CachedRecord>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Records that Home always needs never share a chunk with history. */
interface Partition {
  replacedChunks: Chunk[];
  rows: DatedRecord[];
}

/**
 * Lists what `changesById` rewrites in one collection: the chunks that hold a changed record, and
 * the last, partly filled chunk of each partition that is touched. All other chunks stay full.
 */
export function planRewrite(
  collectionName: CollectionName,
  chunks: readonly Chunk[],
  changesById: ReadonlyMap<string, StoredRecord>,
): Partition[] {
  const current: Partition = { replacedChunks: [], rows: [] };
  const history: Partition = { replacedChunks: [], rows: [] };
  const changedIds = new Set(changesById.keys());

  function getPartition(homeExpiryDate: string) {
    return homeExpiryDate === NEVER_EXPIRES ? current : history;
  }

  function replaceChunk(chunk: Chunk) {
    const partition = getPartition(chunk.homeExpiryDate);
    partition.replacedChunks.push(chunk);
    for (const record of chunk.recordsById.values()) {
      if (changedIds.has(record.id)) continue;
      const homeExpiryDate =
        partition === current ? NEVER_EXPIRES : getHomeExpiryDate(collectionName, record);
      partition.rows.push({ record, homeExpiryDate });
    }
  }

  for (const row of assignExpiryDates(collectionName, chunks, changesById)) {
    getPartition(row.homeExpiryDate).rows.push(row);
    changedIds.add(row.record.id);
  }

  const changedIdList = [...changedIds];
  const unchangedChunks: Chunk[] = [];
  for (const chunk of chunks) {
    if (changedIdList.some((id) => chunk.recordsById.has(id))) replaceChunk(chunk);
    else unchangedChunks.push(chunk);
  }
  for (const chunk of unchangedChunks) {
    const hasRoom = chunk.length < FULL_CHUNK_LENGTH;
    if (hasRoom && getPartition(chunk.homeExpiryDate).rows.length > 0) replaceChunk(chunk);
  }

  history.rows.sort((first, second) => compareText(first.homeExpiryDate, second.homeExpiryDate));
  return [current, history];
}

/** Serialises one chunk at a time, so that a whole library is never held as text. */
export function* packRows(rows: readonly DatedRecord[]) {
  let records: CachedRecord[] = [];
  let texts: string[] = [];
  let length = 0;
  for (const row of rows) {
    const text = JSON.stringify(row.record);
    records.push(row.record);
    texts.push(text);
    length += text.length + 1;
    if (length < FULL_CHUNK_LENGTH && row !== rows[rows.length - 1]) continue;
    yield { records, value: `[${texts.join()}]`, homeExpiryDate: row.homeExpiryDate };
    records = [];
    texts = [];
    length = 0;
  }
}
