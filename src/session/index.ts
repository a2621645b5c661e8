export type { Account, AccountState } from './account';
export { DEFAULT_PREFERENCES, type PreferencesState } from './preferences';
export { createSession, type Session } from './session';
export { createStoredValue } from './storedValue';
