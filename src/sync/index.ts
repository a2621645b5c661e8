export { createSyncClient } from './createSyncClient';
export type * from './syncTypes';
