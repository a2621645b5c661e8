import {
  calculateInvoiceDue,
  compareText,
  isTombstone,
  isUnreleased,
  type CollectionName,
  type RecordTypes,
  type StoredRecord,
} from '../../domain';
import type { ChunkDescriptor } from './cacheFormat';

/** In UTF-16 code units. At 3 bytes for each, a chunk still stays well under 1 MB. */
const FULL_CHUNK_LENGTH = 200_000;

const NEVER_EXPIRES = '9999-12-31';
const ALREADY_EXPIRED = '';

export type CachedRecord = RecordTypes[CollectionName];

export interface Chunk extends ChunkDescriptor {
  recordsById: ReadonlyMap<string, CachedRecord>;
}

const HOME_EXPIRY_RULES: { [Name in CollectionName]?: (record: RecordTypes[Name]) => string } = {
  memberships: (membership) => (isUnreleased(membership) ? NEVER_EXPIRES : ALREADY_EXPIRED),
  invoices: (invoice) => (calculateInvoiceDue(invoice) > 0 ? NEVER_EXPIRES : ALREADY_EXPIRED),
  payments: (payment) => payment.paidOn,
  expenses: (expense) => expense.date,
};

/** `getHomeFigures` needs a record until the end of the month of this date. */
function getHomeExpiryDate<Name extends CollectionName>(
  collectionName: Name,
  record: RecordTypes[Name],
): string {
  return HOME_EXPIRY_RULES[collectionName]?.(record) ?? NEVER_EXPIRES;
}

export function indexRecordsById(records: readonly CachedRecord[]): Map<string, CachedRecord> {
  const recordsById = new Map<string, CachedRecord>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Records that Home always needs never share a chunk with history. */
interface Partition {
  replacedChunks: Chunk[];
  rows: { record: CachedRecord; homeExpiryDate: string }[];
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

  function getPartition(homeExpiryDate: string) {
    return homeExpiryDate === NEVER_EXPIRES ? current : history;
  }

  function addRecord(record: CachedRecord) {
    const homeExpiryDate = getHomeExpiryDate(collectionName, record);
    getPartition(homeExpiryDate).rows.push({ record, homeExpiryDate });
  }

  function replaceChunk(chunk: Chunk) {
    getPartition(chunk.homeExpiryDate).replacedChunks.push(chunk);
    for (const record of chunk.recordsById.values()) {
      if (!changesById.has(record.id)) addRecord(record);
    }
  }

  for (const record of changesById.values()) if (!isTombstone(record)) addRecord(record);

  const changedIds = [...changesById.keys()];
  const unchangedChunks: Chunk[] = [];
  for (const chunk of chunks) {
    if (changedIds.some((id) => chunk.recordsById.has(id))) replaceChunk(chunk);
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
export function* packRows(rows: Partition['rows']) {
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
