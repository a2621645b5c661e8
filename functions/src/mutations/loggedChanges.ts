import {
  compareText,
  listChangedFields,
  listFieldChanges,
  type Accepted,
  type FieldChange,
  type RecordChange,
  type RecordSource,
} from '../../../src/domain';

const MAX_LOGGED_CHANGE_COUNT = 20;

/** A query returns a collection's records in no fixed order, and the log must not depend on it. */
function sortWithinCollections(changes: readonly RecordChange[]): RecordChange[] {
  const names = changes.map(({ collectionName }) => collectionName);
  return [...changes].sort(
    (first, second) =>
      names.indexOf(first.collectionName) - names.indexOf(second.collectionName) ||
      compareText(first.record.id, second.record.id),
  );
}

/** The old and new values of `outcome`, which must not be applied to `source` yet. */
export async function listLoggedChanges(
  source: RecordSource,
  { changes, libraryChanges }: Accepted,
): Promise<FieldChange[]> {
  const recordChanges = await Promise.all(
    sortWithinCollections(changes).map(async (change) =>
      listFieldChanges(await source.readRecord(change.collectionName, change.record.id), change),
    ),
  );
  const fieldChanges = [
    ...recordChanges.flat(),
    ...listChangedFields(source.library, { ...source.library, ...libraryChanges }),
  ];
  // A membership and its invoice repeat each other's dates.
  const changesByJson = new Map(fieldChanges.map((change) => [JSON.stringify(change), change]));
  return [...changesByJson.values()].slice(0, MAX_LOGGED_CHANGE_COUNT);
}
