export { EMPTY_ACCOUNT_STATE, type Account, type AccountState } from './account';
export type { AccessLoss } from './accountFormat';
export { DEFAULT_PREFERENCES, type PreferencesState } from './preferencesFormat';
export { createSession, type Session } from './session';
export { createStoredValue } from './storedValue';
