export { createSyncClient } from './createSyncClient';
export { watchDocument } from './library/watchDocument';
export { canResendEntry } from './queue/canResendEntry';
export { eraseEntryDetails, findErasedStudents } from './queue/erasedEntries';
export { hasStoredQueue } from './queue/QueueStore';
export { createTimers } from './scheduling/timers';
export type * from './syncTypes';
