import {
  listChangedFields,
  listFieldChanges,
  type Accepted,
  type FieldChange,
  type RecordSource,
} from '../../../src/domain';

const MAX_LOGGED_CHANGE_COUNT = 20;

/** The old and new values of `outcome`, which must not be applied to `source` yet. */
export async function listLoggedChanges(
  source: RecordSource,
  { changes, libraryChanges }: Accepted,
): Promise<FieldChange[]> {
  const recordChanges = await Promise.all(
    changes.map(async (change) =>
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
