import { LIMITS, normalizeSpaces } from '../../src/domain';
import type { Database } from './database/database';

/** Everything that the functions take from outside themselves. */
export interface ServerContext {
  database: Database;
  getNowMs(): number;
  generateId(): string;
  /** Resolves when the user no longer exists, whether or not this call deleted them. */
  deleteAuthUser(userId: string): Promise<void>;
  /** Must not be given a request or a record: they hold personal data. */
  reportError(operationName: string, error: unknown): void;
}

/** The claims of the caller's ID token. */
export interface Caller {
  userId: string;
  email: string;
  displayName: string;
  isEmailVerified: boolean;
  /** When the user last entered their password. */
  signedInAtMs: number;
}

/** Auth accepts a display name of any length, or none. */
export function getCallerName(caller: Caller): string {
  const name = normalizeSpaces(caller.displayName) || caller.email;
  return name.slice(0, LIMITS.nameLength);
}

/** The request names a user other than the one in the token. */
export class CallerMismatchError extends Error {
  constructor() {
    super("request.userId differs from the ID token's uid");
  }
}
