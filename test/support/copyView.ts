import { COLLECTION_NAMES, LibraryView, type RecordChange } from '../../src/domain';

/** Shares no memoised result, and adds the records in reverse, since none may depend on their order. */
export function copyView(view: LibraryView): LibraryView {
  const changes = COLLECTION_NAMES.flatMap((collectionName) =>
    view.listRecords(collectionName).map((record) => ({ collectionName, record: { ...record } })),
  );
  return new LibraryView(view.library).withChanges(changes.reverse() as RecordChange[]);
}
