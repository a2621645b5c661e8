import type { ServerContext } from '../functions/src/serverContext';
import {
  COLLECTION_NAMES,
  createLibraryCollectionQuery,
  getLibraryPath,
  LibraryView,
  type Library,
  type RecordChange,
  type StoredRecord,
} from '../src/domain';

/** Reads a whole library from the server, as its owner's phone would hold it. */
export async function fetchLibraryView({ database }: ServerContext, libraryId: string) {
  const library = await database.getDocument<Library>(getLibraryPath(libraryId));
  if (!library) throw new Error(`No library has id ${libraryId}`);
  const changes = await Promise.all(
    COLLECTION_NAMES.map(async (collectionName) => {
      const records = await database.queryDocuments<StoredRecord>(
        createLibraryCollectionQuery(libraryId, collectionName),
      );
      return records.map((record) => ({ collectionName, record }) as RecordChange);
    }),
  );
  return new LibraryView(library).withChanges(changes.flat());
}
