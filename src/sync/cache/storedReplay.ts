import {
  findLatestMembership,
  isTombstone,
  isUnreleased,
  type Library,
  type LibraryView,
  type Member,
  type RecordChange,
} from '../../domain';
import type { QueueEntry } from '../syncTypes';

// A pending entry can depend on the history, so it cannot be replayed over Home's records alone.
// The result of the last replay is stored instead, and used only for exactly the same input.

/** In UTF-16 code units. At 3 bytes for each, the value stays under 1 MB. */
const MAX_REPLAY_LENGTH = 330_000;

/** More records than this cannot fit, which spares every save after an import their serialisation. */
const MAX_REPLAY_RECORD_COUNT = 2000;

export interface ReplayInput {
  /** The confirmed library. Its `sequenceNumber` identifies the confirmed records. */
  library: Library;
  member: Member;
  entries: readonly QueueEntry[];
}

export interface StoredReplay {
  fingerprint: string;
  library: Library;
  /** Applied to Home's confirmed records, they give Home's figures with the entries. */
  changes: RecordChange[];
}

/** Returns `null` when there are no entries to replay. */
export function getReplayFingerprint({ library, member, entries }: ReplayInput): string | null {
  if (entries.length === 0) return null;
  return JSON.stringify([library, member, entries.map(({ mutationId }) => mutationId)]);
}

/** Shortening a membership can make one from the history the latest, which Home then needs. */
function listPromotedMemberships(view: LibraryView, changes: readonly RecordChange[]) {
  const membershipIds = new Set<string>();
  const studentIds = new Set<string>();
  for (const { collectionName, record } of changes) {
    if (collectionName !== 'memberships' || isTombstone(record)) continue;
    membershipIds.add(record.id);
    studentIds.add(record.studentId);
  }
  return [...studentIds].flatMap((studentId): RecordChange[] => {
    const memberships = view.listStudentRecords('memberships', studentId);
    const record = findLatestMembership(memberships.filter(isUnreleased));
    return record && !membershipIds.has(record.id)
      ? [{ collectionName: 'memberships', record }]
      : [];
  });
}

/** `view` is the whole result of the replay. Returns `null` when there is none or it is too long. */
export function serializeReplay(
  input: ReplayInput,
  view: LibraryView,
  pendingChanges: readonly RecordChange[],
): string | null {
  if (pendingChanges.length > MAX_REPLAY_RECORD_COUNT) return null;
  const fingerprint = getReplayFingerprint(input);
  if (fingerprint === null) return null;
  const changes = pendingChanges.concat(listPromotedMemberships(view, pendingChanges));
  const replay: StoredReplay = { fingerprint, library: view.library, changes };
  const value = JSON.stringify(replay);
  return value.length <= MAX_REPLAY_LENGTH ? value : null;
}
