export { createSyncClient } from './createSyncClient';
export { watchDocument } from './library/watchDocument';
export { eraseEntryDetails, findErasedStudent } from './queue/erasedEntries';
export { hasStoredQueue } from './queue/QueueStore';
export { createTimers } from './scheduling/timers';
export type * from './syncTypes';
