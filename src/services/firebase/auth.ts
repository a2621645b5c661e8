import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';

import type { AuthFailure, AuthResult, AuthService, AuthUser } from '../interfaces';

const FAILURES_BY_CODE: Record<string, AuthFailure> = {
  // With enumeration protection the first code replaces the next two.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

function toAuthUser(user: User): AuthUser {
  return {
    userId: user.uid,
    email: user.email ?? '',
    displayName: user.displayName ?? '',
    isEmailVerified: user.emailVerified,
  };
}

/** Auth applies its own timeout to each request. */
async function runAuthRequest(operation: () => Promise<unknown>): Promise<AuthResult> {
  try {
    await operation();
    return { isSuccess: true };
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    return { isSuccess: false, failure: FAILURES_BY_CODE[error.code] ?? 'refused' };
  }
}

export function createAuthService(auth: Auth): AuthService {
  // Auth reports a sign-in and a sign-out, and no change to the user's profile.
  const profileListeners = new Set<() => void>();
  let isSigningUp = false;

  function notifyProfileListeners(): void {
    for (const notifyListener of [...profileListeners]) notifyListener();
  }

  async function runUserRequest(operation: (user: User) => Promise<unknown>): Promise<AuthResult> {
    await auth.authStateReady();
    const user = auth.currentUser;
    return user ? runAuthRequest(() => operation(user)) : { isSuccess: false, failure: 'refused' };
  }

  return {
    watchUser(listener) {
      function notifyListener(): void {
        // A new account has no name until the second request of the sign-up.
        if (!isSigningUp) listener(auth.currentUser && toAuthUser(auth.currentUser));
      }
      profileListeners.add(notifyListener);
      const unsubscribeAuth = onAuthStateChanged(auth, notifyListener);
      return () => {
        profileListeners.delete(notifyListener);
        unsubscribeAuth();
      };
    },

    signIn: (email, password) =>
      runAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),

    signUp: (displayName, email, password) =>
      runAuthRequest(async () => {
        isSigningUp = true;
        try {
          const { user } = await createUserWithEmailAndPassword(auth, email, password);
          // The account exists even if this fails. The user's own document also holds the name.
          await runAuthRequest(async () => {
            await updateProfile(user, { displayName });
            await user.getIdToken(true);
          });
        } finally {
          isSigningUp = false;
          notifyProfileListeners();
        }
      }),

    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      const result = await runAuthRequest(() => sendPasswordResetEmail(auth, email));
      const isUnknownEmail = !result.isSuccess && result.failure === 'invalidCredentials';
      return isUnknownEmail ? { isSuccess: true } : result;
    },

    sendVerificationEmail(language) {
      auth.languageCode = language;
      return runUserRequest((user) => sendEmailVerification(user));
    },

    refreshUser: () =>
      runUserRequest(async (user) => {
        await user.reload();
        await user.getIdToken(true);
        notifyProfileListeners();
      }),

    reauthenticateUser: (password) =>
      runUserRequest((user) =>
        reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? '', password),
        ),
      ),

    signOut: () => signOut(auth),
  };
}
