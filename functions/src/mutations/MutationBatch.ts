import type { ZodSafeParseResult } from 'zod';

import {
  addDaysToDate,
  createLibraryCollectionQuery,
  executeMutation,
  getLibraryDocumentPath,
  getMemberPath,
  isMutationType,
  LibraryDraft,
  LIMITS,
  rejectAsInvalid,
  rejectWith,
  type ActivityEntry,
  type LibraryChanges,
  type LocalDate,
  type Member,
  type Mutation,
  type MutationContext,
  type MutationEnvelope,
  type MutationOutcome,
  type RecordChange,
  type RecordSource,
} from '../../../src/domain';
import { getMovedMoney } from '../../../src/domain/rejectedPayments';
import type { Database, Transaction } from '../database/database';
import { stampChanges, writeChanges } from './libraryChanges';
import { listLoggedChanges } from './loggedChanges';
import { getRejectedFields, parseMutation } from './rejectedDetails';
import { checkResolvedMoney, trackMoney } from './rejectedPayments';
import { listReviewChanges } from './reviewItems';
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
   * Runs the mutations concurrently and drops the outcomes. That fills the source's cache in a few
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

    const parsedMutation = envelope.data ? parseMutation(envelope.data) : null;
    const type = envelope.data?.type ?? '';
    const replacedMutationId = envelope.data?.replacedMutationId;
    const baseEntry = {
      id: entryId,
      mutationId,
      type: isMutationType(type) ? type : ('unknown' as const),
      userId: this.member.userId,
      localDate: envelope.data?.localDate ?? this.serverDate,
      serverTimeMs: this.serverTimeMs,
      ...(replacedMutationId && { replacedMutationId }),
    };
    const isFormerMember = this.member.status !== 'active';
    if (isFormerMember && !this.canStoreFormerMemberEntry(parsedMutation)) {
      return { ...baseEntry, ...getRejectedFields({ code: 'notMember' }, null) };
    }

    const outcome = isFormerMember
      ? rejectWith({ code: 'notMember', isShownToOwner: true })
      : await this.evaluateMutation(mutation).catch((error: unknown) => {
          if (error instanceof RecordReadError) throw error;
          // A mutator is deterministic, so each retry would throw too and block the rest of the queue.
          this.reportDefect(entryId, error);
          return rejectWith({ code: 'serverDefect' });
        });
    const moneyChanges =
      envelope.data && parsedMutation
        ? await trackMoney(this.draft, parsedMutation, outcome, this.getContext(envelope.data))
        : [];

    let entry: ActivityEntry;
    if (outcome.isAccepted) {
      const fieldChanges = await listLoggedChanges(this.draft, outcome);
      const reviewChanges = envelope.data
        ? await listReviewChanges(this.draft, outcome, baseEntry, this.getContext(envelope.data))
        : [];
      const changes = [...outcome.changes, ...moneyChanges, ...reviewChanges];
      const sequenceNumber = this.applyChanges(changes, outcome.libraryChanges);
      const { details } = outcome;
      entry = {
        ...baseEntry,
        isAccepted: true,
        sequenceNumber,
        rejection: null,
        details,
        fieldChanges,
      };
    } else {
      if (moneyChanges.length > 0) this.applyChanges(moneyChanges);
      entry = { ...baseEntry, ...getRejectedFields(outcome.rejection, parsedMutation) };
    }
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
    if (this.member.status !== 'active' && this.entriesById.size > 0) {
      const member = { ...this.member, lateEntryCount: this.countLateEntries() };
      transaction.setDocument(getMemberPath(library.id, member.userId), member);
    }
  }

  private countLateEntries(): number {
    return (this.member.lateEntryCount ?? 0) + this.entriesById.size;
  }

  /** Of what a former member sends, only money is stored, for the owner to resolve. */
  private canStoreFormerMemberEntry(mutation: Mutation | null): boolean {
    if (!mutation || !getMovedMoney(mutation)) return false;
    return this.countLateEntries() < LIMITS.formerMemberEntryCount;
  }

  private getContext({ localDate, createdAtMs }: MutationEnvelope): MutationContext {
    const server = { nowMs: this.serverTimeMs, libraryCreatedAtMs: this.draft.library.createdAtMs };
    return { member: this.member, today: localDate, createdAtMs, server };
  }

  private async evaluateMutation({ envelope }: ReceivedMutation): Promise<MutationOutcome> {
    if (!envelope.success) return rejectAsInvalid(envelope.error);
    const { localDate } = envelope.data;
    // `serverDate` is in UTC, and no time zone is more than one calendar day ahead of that.
    if (localDate > addDaysToDate(this.serverDate, 1)) {
      return rejectWith({ code: 'clockAhead', deviceDate: localDate });
    }
    const outcome = await executeMutation(
      this.draft,
      envelope.data,
      this.getContext(envelope.data),
    );
    const mutation = outcome.isAccepted && parseMutation(envelope.data);
    return (mutation && (await checkResolvedMoney(this.draft, mutation))) || outcome;
  }

  /** Returns the changes' `sequenceNumber`. */
  private applyChanges(recordChanges: RecordChange[], libraryChanges: LibraryChanges = {}): number {
    const changedLibrary = { ...this.draft.library, ...libraryChanges };
    const { library, changes } = stampChanges(changedLibrary, recordChanges);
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
