import type { FakeServer } from '../../dev/fakes/fakeServer';
import {
  getLibraryPath,
  getMemberPath,
  LibraryDraft,
  matchesFilter,
  type ActivityEntry,
  type RecordSource,
} from '../../src/domain';
import { compareEffects, computeEffect } from './effects';
import type { SaveLedger } from './SaveLedger';

type Documents = Map<string, any>;

function createRecordSource(documents: Documents, libraryId: string): RecordSource {
  const libraryPath = getLibraryPath(libraryId);
  return {
    library: documents.get(libraryPath),
    readRecord: async (name, id) => documents.get(`${libraryPath}/${name}/${id}`) ?? null,
    hasRecordId: async (name, id) => documents.has(`${libraryPath}/${name}/${id}`),
    queryRecords: async (name, filter) =>
      [...documents]
        .filter(([path]) => path.startsWith(`${libraryPath}/${name}/`))
        .map(([, record]) => record)
        .filter((record) => !filter || matchesFilter(record, filter)),
  };
}

/**
 * The server's documents before each commit. A commit merges the writes of its entries, so the
 * effect of each one comes from running them again in order.
 */
export class CommitLog {
  private readonly documents: Documents;
  private readonly commits: { documents: Documents; entries: ActivityEntry[] }[] = [];

  constructor(
    server: FakeServer,
    private readonly libraryId: string,
    private readonly ledger: SaveLedger,
  ) {
    this.documents = new Map(server.database.listAllDocuments());
  }

  recordWrites(writes: readonly (readonly [string, any])[]): void {
    const entries = writes
      .filter(([path, document]) => path.includes('/mutations/') && document?.isAccepted)
      .map(([, entry]) => entry)
      .filter((entry) => this.ledger.findEnvelope(entry));
    if (entries.length > 0) this.commits.push({ documents: new Map(this.documents), entries });
    for (const [path, document] of writes) {
      if (document) this.documents.set(path, document);
      else this.documents.delete(path);
    }
  }

  /** Checks the commits since the last call. */
  async checkEffects(): Promise<string[]> {
    const violations: string[] = [];
    for (const { documents, entries } of this.commits.splice(0)) {
      const draft = new LibraryDraft(createRecordSource(documents, this.libraryId));
      for (const entry of entries) {
        const member = documents.get(getMemberPath(this.libraryId, entry.userId));
        violations.push(...(await this.checkEntry(draft, entry, member)));
      }
    }
    return violations;
  }

  private async checkEntry(draft: LibraryDraft, entry: ActivityEntry, member): Promise<string[]> {
    const envelope = this.ledger.findEnvelope(entry);
    const context = { member, today: envelope.localDate, createdAtMs: envelope.createdAtMs };
    const effect = await computeEffect(draft, envelope, context);
    if (!effect) return [`unrepeatableCommit: ${entry.type}`];
    await draft.applyMutation(envelope, context);
    const { preview } = this.ledger.getSave(entry);
    // A resend on a later day is a new decision, which applies from that day.
    if (!preview || preview.today !== envelope.localDate) return [];
    return compareEffects(entry.type, preview.member, preview.effect, effect);
  }
}
