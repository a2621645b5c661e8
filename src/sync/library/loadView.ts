import {
  COLLECTION_NAMES,
  getMonthPeriod,
  isTombstone,
  LibraryView,
  prepareFeeHistory,
  prepareStudentRoster,
  type CollectionName,
  type Library,
  type LocalDate,
  type RecordChange,
} from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';
import type { CachedRecord, Manifest } from '../cache/cacheFormat';
import type { LibraryCache } from '../cache/LibraryCache';

type RecordGroup = { collectionName: CollectionName; records: readonly CachedRecord[] };

/** Below this many records, building an index takes less time than a turn of the event loop. */
const LARGE_TABLE_RECORD_COUNT = 1000;

/** Parsing this many takes less than a frame. */
const CHUNKS_PER_READ = 3;

function loadGroups(view: LibraryView, groups: readonly RecordGroup[]): LibraryView {
  for (const { collectionName, records } of groups) view.loadRecords(collectionName, records);
  return view;
}

/** Builds the indexes that most screens and mutators use, so that no tap has to. */
async function buildCommonIndexes(view: LibraryView): Promise<void> {
  const { students, memberships, invoices, payments } = view.tables;
  const steps = [
    { table: students, buildIndex: () => students.getIndex('mobile') },
    { table: memberships, buildIndex: () => memberships.getIndex('studentId') },
    { table: memberships, buildIndex: () => memberships.getIndex('seatId') },
    { table: invoices, buildIndex: () => invoices.getIndex('studentId') },
    { table: invoices, buildIndex: () => invoices.getIndex('issuedOn') },
    { table: payments, buildIndex: () => payments.getIndex('studentId') },
    { table: payments, buildIndex: () => payments.getIndex('invoiceId') },
    { table: payments, buildIndex: () => payments.getIndex('paidOn') },
  ];
  for (const { table, buildIndex } of steps) {
    if (table.recordCount >= LARGE_TABLE_RECORD_COUNT) await yieldToEventLoop();
    buildIndex();
  }
}

/** Does in short tasks what would otherwise block Home's next render, or a screen's first opening. */
async function prepareView(view: LibraryView, today: LocalDate): Promise<LibraryView> {
  await buildCommonIndexes(view);
  for (const steps of [prepareStudentRoster(view, today), prepareFeeHistory(view, today)]) {
    while (!steps.next().done) await yieldToEventLoop();
  }
  return view;
}

interface CachedViewOptions {
  today: LocalDate;
  isCancelled(): boolean;
  /** Receives a function that builds a view of only the records that `getHomeFigures` needs. */
  onHomeRecords(buildPartialView: () => LibraryView): void;
}

/** Resolves with `null` when cancelled, and rejects when a chunk is missing or damaged. */
export async function loadCachedView(
  cache: LibraryCache,
  { library, chunks }: Manifest,
  { today, isCancelled, onHomeRecords }: CachedViewOptions,
): Promise<LibraryView | null> {
  const { startDate } = getMonthPeriod(today);
  const homeChunks = chunks.filter((chunk) => chunk.homeExpiryDate >= startDate);
  const historyChunks = chunks.filter((chunk) => chunk.homeExpiryDate < startDate);

  const homeGroups = await cache.readChunks(homeChunks);
  if (historyChunks.length > 0) {
    onHomeRecords(() => loadGroups(new LibraryView(library), homeGroups));
  }

  const view = new LibraryView(library);
  for (let index = 0; index < historyChunks.length; index += CHUNKS_PER_READ) {
    await yieldToEventLoop();
    if (isCancelled()) return null;
    loadGroups(view, await cache.readChunks(historyChunks.slice(index, index + CHUNKS_PER_READ)));
  }
  return prepareView(loadGroups(view, homeGroups), today);
}

export function buildDownloadedView(
  library: Library,
  changes: readonly RecordChange[],
  today: LocalDate,
): Promise<LibraryView> {
  const groups = COLLECTION_NAMES.map((collectionName) => ({
    collectionName,
    records: [] as CachedRecord[],
  }));
  const recordsByCollection = new Map(groups.map((group) => [group.collectionName, group.records]));
  for (const { collectionName, record } of changes) {
    if (!isTombstone(record)) recordsByCollection.get(collectionName)?.push(record);
  }
  return prepareView(loadGroups(new LibraryView(library), groups), today);
}
