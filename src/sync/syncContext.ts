import type { CacheStore } from './cache/CacheStore';
import type { Connection } from './scheduling/connection';
import type { Timers } from './scheduling/timers';
import type { SyncClientOptions } from './syncTypes';

/** What the parts of one sync client share. */
export interface SyncContext extends SyncClientOptions {
  timers: Timers;
  connection: Connection;
  caches: CacheStore;
}
