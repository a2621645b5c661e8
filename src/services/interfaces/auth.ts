import type { Language } from '../../domain';
import type { Unsubscribe } from './device';

export interface AuthUser {
  userId: string;
  email: string;
  displayName: string;
  isEmailVerified: boolean;
}

export type AuthFailure =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'unreachable'
  | 'refused';

export type AuthResult = { isSuccess: true } | { isSuccess: false; failure: AuthFailure };

export interface AuthService {
  /**
   * Calls `listener` on sign-in, sign-out and profile changes. The first call can take 60 s on a
   * stalled network, so the first render must not wait for it.
   */
  watchUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signIn(email: string, password: string): Promise<AuthResult>;
  /** Succeeds once the account exists, even if Auth could not store `displayName`. */
  signUp(displayName: string, email: string, password: string): Promise<AuthResult>;
  /** Succeeds whether or not an account exists for `email`. */
  sendPasswordReset(email: string, language: Language): Promise<AuthResult>;
  sendVerificationEmail(language: Language): Promise<AuthResult>;
  /** Reloads the user and the ID token, then notifies the `watchUser` listeners. */
  refreshUser(): Promise<AuthResult>;
  reauthenticateUser(password: string): Promise<AuthResult>;
  signOut(): Promise<void>;
}
