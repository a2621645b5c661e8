import { PROTOCOL_VERSION, type Library } from '../../domain';
import type { FetchBlock } from '../syncTypes';

/**
 * Why the records of `serverLibrary` must not be merged into the phone's copy, or `null`.
 * `cachedLibrary` is `null` for a first download.
 */
export function findFetchBlock(
  serverLibrary: Library,
  cachedLibrary: Library | null,
): FetchBlock | null {
  const { dataVersion = 1, sequenceNumber, restoreEpoch, restoredSequenceNumber } = serverLibrary;
  if (cachedLibrary && restoreEpoch !== cachedLibrary.restoreEpoch) {
    return { reason: 'restored', sequenceNumber: restoredSequenceNumber ?? sequenceNumber };
  }
  // The operator has not marked the restore yet.
  if (cachedLibrary && sequenceNumber < cachedLibrary.sequenceNumber) {
    return { reason: 'restored', sequenceNumber };
  }
  return dataVersion > PROTOCOL_VERSION ? { reason: 'newerData' } : null;
}
