import type { CollectionName, RecordTypes } from '../collections';
import type { MutationContext } from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { isTombstone, type RecordChange } from '../records';
import type { Finding, FindingKind, FindingValue } from './records';

/** The records that one accepted mutation changes, before and after. */
export interface MutationDiff {
  /** Reads the library as it was before the mutation. */
  recordReader: RecordReader;
  context: MutationContext;
  listCreated<Name extends CollectionName>(collectionName: Name): RecordTypes[Name][];
  listDeleted<Name extends CollectionName>(collectionName: Name): RecordTypes[Name][];
  listUpdated<Name extends CollectionName>(
    collectionName: Name,
  ): { previous: RecordTypes[Name]; next: RecordTypes[Name] }[];
}

export type ReviewRule = (diff: MutationDiff) => Finding[] | Promise<Finding[]>;

export async function readMutationDiff(
  recordReader: RecordReader,
  changes: readonly RecordChange[],
  context: MutationContext,
): Promise<MutationDiff> {
  const versions = await Promise.all(
    changes.map(async ({ collectionName, record }) => ({
      collectionName,
      previous: await recordReader.getRecord(collectionName, record.id),
      next: isTombstone(record) ? null : record,
    })),
  );

  function listVersions<Name extends CollectionName>(name: Name) {
    return versions.filter(({ collectionName }) => collectionName === name) as {
      previous: RecordTypes[Name] | null;
      next: RecordTypes[Name] | null;
    }[];
  }

  return {
    recordReader,
    context,
    listCreated: (name) =>
      listVersions(name).flatMap(({ previous, next }) => (!previous && next ? [next] : [])),
    listDeleted: (name) =>
      listVersions(name).flatMap(({ previous, next }) => (previous && !next ? [previous] : [])),
    listUpdated: (name) =>
      listVersions(name).flatMap(({ previous, next }) =>
        previous && next ? [{ previous, next }] : [],
      ),
  };
}

export function createFinding(
  kind: FindingKind,
  { id, studentId = null }: { id: string; studentId?: string | null },
  previous: FindingValue | null,
  next: FindingValue | null,
): Finding {
  return { kind, recordId: id, studentId, previous, next };
}

/** Returns no finding unless `nextPaise` is below `previousPaise`. */
export function findDecrease(
  kind: FindingKind,
  record: { id: string; studentId?: string | null },
  previousPaise: number,
  nextPaise: number,
): Finding[] {
  if (nextPaise >= previousPaise) return [];
  return [createFinding(kind, record, { amountPaise: previousPaise }, { amountPaise: nextPaise })];
}
