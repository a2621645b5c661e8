import type { ZodSafeParseResult } from 'zod';

import {
  addDaysToDate,
  createLibraryCollectionQuery,
  executeMutation,
  getLibraryDocumentPath,
  getMemberPath,
  isMutationType,
  LibraryDraft,
  rejectAsInvalid,
  rejectWith,
  type Accepted,
  type ActivityEntry,
  type LocalDate,
  type Member,
  type MutationEnvelope,
  type MutationOutcome,
  type RecordSource,
} from '../../../src/domain';
import type { Database, Transaction } from '../database/database';
import { stampChanges, writeChanges } from './libraryChanges';
import { getRejectedDetails } from './rejectedDetails';
import { RecordReadError } from './transactionSource';

/**
 * Firestore refuses a commit above 10 MiB, index entries included, and the phone would repeat such
 * a request for ever. A record with the longest note takes about 12 KB.
 */
const FULL_BATCH_RECORD_COUNT = 400;

export interface ReceivedMutation {
  mutationId: string;
  /** The id of the mutation's `ActivityEntry`, which is unique to the user and the `mutationId`. */
  entryId: string;
  envelope: ZodSafeParseResult<MutationEnvelope>;
}

/** One member's mutations, run in order on a draft and then written together. */
export class MutationBatch {
  private readonly draft: LibraryDraft;
  private readonly entriesById = new Map<string, ActivityEntry>();
  private readonly serverDate: LocalDate;

  constructor(
    private readonly source: RecordSource,
    private readonly member: Member,
    private readonly serverTimeMs: number,
    private readonly reportDefect: (entryId: string, error: unknown) => void,
  ) {
    this.draft = new LibraryDraft(source);
    this.serverDate = new Date(serverTimeMs).toISOString().slice(0, 10);
  }

  /**
   * Runs the mutations side by side and drops the outcomes. That fills the source's cache in a few
   * round trips, where running them in order would take a few for each.
   */
  async prefetchRecords(mutations: readonly ReceivedMutation[]): Promise<void> {
    await Promise.allSettled(mutations.map((mutation) => this.evaluateMutation(mutation)));
  }

  isFull(): boolean {
    return this.draft.listChanges().length >= FULL_BATCH_RECORD_COUNT;
  }

  /** Throws when a read fails, and leaves the batch as it was before the call. */
  async addMutation(mutation: ReceivedMutation): Promise<ActivityEntry> {
    const { mutationId, entryId, envelope } = mutation;
    const earlierEntry = this.entriesById.get(entryId);
    if (earlierEntry) return earlierEntry;

    const outcome = await this.evaluateMutation(mutation).catch((error: unknown) => {
      if (error instanceof RecordReadError) throw error;
      // A mutator is deterministic, so each retry would throw too and block the rest of the queue.
      this.reportDefect(entryId, error);
      return rejectWith({ code: 'serverDefect' });
    });
    const type = envelope.data?.type ?? '';
    const entry: ActivityEntry = {
      id: entryId,
      mutationId,
      type: isMutationType(type) ? type : 'unknown',
      userId: this.member.userId,
      localDate: envelope.data?.localDate ?? this.serverDate,
      serverTimeMs: this.serverTimeMs,
      isAccepted: outcome.isAccepted,
      sequenceNumber: outcome.isAccepted ? this.applyOutcome(outcome) : null,
      rejection: outcome.isAccepted ? null : outcome.rejection,
      details: outcome.isAccepted ? outcome.details : getRejectedDetails(envelope.data),
    };
    this.entriesById.set(entryId, entry);
    return entry;
  }

  async writeBatch(database: Database, transaction: Transaction): Promise<void> {
    const { library } = this.draft;
    const previous = this.source.library;
    if (library.name !== previous.name) await this.copyNameToMembers(database, transaction);
    if (library.sequenceNumber > previous.sequenceNumber) {
      writeChanges(transaction, { library, changes: this.draft.listChanges() });
    }
    for (const entry of this.entriesById.values()) {
      transaction.setDocument(getLibraryDocumentPath(library.id, 'mutations', entry.id), entry);
    }
  }

  private async evaluateMutation({ envelope }: ReceivedMutation): Promise<MutationOutcome> {
    if (!envelope.success) return rejectAsInvalid(envelope.error);
    const { localDate, createdAtMs } = envelope.data;
    // `serverDate` is in UTC, and no time zone is more than one calendar day ahead of that.
    if (localDate > addDaysToDate(this.serverDate, 1)) {
      return rejectWith({ code: 'clockAhead', deviceDate: localDate });
    }
    const server = { nowMs: this.serverTimeMs, libraryCreatedAtMs: this.draft.library.createdAtMs };
    const mutationContext = { member: this.member, today: localDate, createdAtMs, server };
    return executeMutation(this.draft, envelope.data, mutationContext);
  }

  /** Returns the changes' `sequenceNumber`. */
  private applyOutcome(outcome: Accepted): number {
    const changedLibrary = { ...this.draft.library, ...outcome.libraryChanges };
    const { library, changes } = stampChanges(changedLibrary, outcome.changes);
    this.draft.applyChanges(changes);
    this.draft.library = library;
    return library.sequenceNumber;
  }

  private async copyNameToMembers(database: Database, transaction: Transaction): Promise<void> {
    const { id: libraryId, name: libraryName } = this.draft.library;
    const listedMembers = await database.queryDocuments<Member>(
      createLibraryCollectionQuery(libraryId, 'members'),
    );
    // A new member writes the library, but a revocation or a permission change does not. Reading
    // each member in the transaction keeps this write from undoing one.
    const members = await Promise.all(
      listedMembers.map(({ userId }) =>
        transaction.getDocument<Member>(getMemberPath(libraryId, userId)),
      ),
    );
    for (const member of members) {
      if (member?.status !== 'active') continue;
      transaction.setDocument(getMemberPath(libraryId, member.userId), { ...member, libraryName });
    }
  }
}
