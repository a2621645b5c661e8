export { createSyncClient } from './createSyncClient';
export { watchDocument } from './library/watchDocument';
export { hasStoredQueue } from './queue/QueueStore';
export { createTimers } from './scheduling/timers';
export type * from './syncTypes';
