import { describeRejectedEntry } from '../i18n';
import type { RejectedEntry } from '../sync';
import { useLibrary } from './useLibrary';
import { useRejectedEntries } from './useSyncStatus';

/** Why a "Not saved" entry of the open library was rejected; empty without an entry. */
export function useRejectionText(rejectedEntry: RejectedEntry | undefined): string {
  const { view, today } = useLibrary();
  const rejectedEntries = useRejectedEntries();
  return rejectedEntry
    ? describeRejectedEntry(rejectedEntry, { view, today, rejectedEntries })
    : '';
}
