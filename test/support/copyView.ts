import { COLLECTION_NAMES, LibraryView } from '../../src/domain';

/** Has no cached query, and loads the records in reverse, since no result may depend on their order. */
export function copyView(view: LibraryView): LibraryView {
  const copy = new LibraryView(view.library);
  for (const name of COLLECTION_NAMES)
    copy.loadRecords(name, [...view.listRecords(name)].reverse());
  return copy;
}
