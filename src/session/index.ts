export type { Account, AccountState } from './account';
export { DEFAULT_PREFERENCES, type PreferencesState } from './preferencesFormat';
export { createSession, type Session } from './session';
export { createStoredValue } from './storedValue';
