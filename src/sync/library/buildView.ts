import {
  archiveLedgers,
  isLedgerCollection,
  LibraryView,
  type Library,
  type LocalDate,
  type RecordChange,
} from '../../domain';
import { yieldToEventLoop } from '../../eventLoop/yielding';

const CHANGES_PER_TASK = 5000;

/** Builds a whole view from all of a library's records, in short tasks. */
export async function buildView(
  library: Library,
  changes: readonly RecordChange[],
  today: LocalDate,
): Promise<LibraryView> {
  // A ledger's records need their student to be in the view.
  const orderedChanges = changes
    .filter(({ collectionName }) => !isLedgerCollection(collectionName))
    .concat(changes.filter(({ collectionName }) => isLedgerCollection(collectionName)));
  let view = new LibraryView(library);
  for (let index = 0; index < orderedChanges.length; index += CHANGES_PER_TASK) {
    if (index > 0) await yieldToEventLoop();
    view = view.withChanges(orderedChanges.slice(index, index + CHANGES_PER_TASK));
  }
  return archiveLedgers(view, today);
}
