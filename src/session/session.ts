import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language, UserProfile } from '../domain';
import type { AuthUser, Services, Unsubscribe } from '../services/interfaces';
import { openAccount, type Account } from './account';
import { createLanguageController } from './language';
import { createStoredValue } from './storedValue';

const authUserSchema = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  isEmailVerified: z.boolean(),
});

export interface SessionState {
  /** Whether the stored user, if there is one, has been read. */
  isLoaded: boolean;
  user: AuthUser | null;
  account: Account | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  startSession(): Unsubscribe;
  /** Waits for the account of a user who has just signed up. */
  saveSignUpProfile(profile: Pick<UserProfile, 'displayName' | 'signUpIntent'>): void;
  /** Resolves when the account is closed and its data is off the phone. */
  signOut(): Promise<void>;
  /** Changes the language while nobody is signed in. */
  setSignedOutLanguage(language: Language): void;
}

/**
 * Follows the signed-in user. The app starts from its own stored copy of the user, because Auth can
 * take a minute to report one on a stalled network.
 */
export function createSession(services: Services): Session {
  const storedUser = createStoredValue(services, 'user/v1', authUserSchema);
  const store = createStore<SessionState>(() => ({ isLoaded: false, user: null, account: null }));
  const language = createLanguageController(services);
  let lastStep = Promise.resolve();

  /** Runs the steps one at a time, so that two accounts are never open at once. */
  function scheduleStep(runStep: () => Promise<void>): void {
    lastStep = lastStep
      .then(runStep)
      .catch((error) => services.reportError('update session', error));
  }

  async function applyUser(user: AuthUser | null): Promise<void> {
    let { account } = store.getState();
    if (account && account.userId !== user?.userId) {
      store.setState({ user: null, account: null });
      // The stored user outlives the purge, so that the next start repeats an interrupted one.
      await account.purgeAccount().catch((error) => services.reportError('purge account', error));
      await storedUser.writeValue(null);
      account = null;
    }
    if (user) account ??= await openAccount(services, user.userId);
    language.setUserPreferences(account?.preferences ?? null);
    store.setState({ isLoaded: true, user, account });
    await storedUser.writeValue(user);
  }

  async function closeSession(): Promise<void> {
    const { account } = store.getState();
    store.setState({ isLoaded: false, user: null, account: null });
    await account?.closeAccount();
  }

  return {
    store,
    setSignedOutLanguage: language.setSignedOutChoice,
    saveSignUpProfile(profile) {
      scheduleStep(async () => store.getState().account?.preferences.updateProfile(profile));
    },
    async signOut() {
      await services.auth.signOut();
      scheduleStep(() => applyUser(null));
      await lastStep;
    },
    startSession() {
      const stopWatchingLanguage = language.watchPhoneLanguage();
      scheduleStep(async () => {
        const [user] = await Promise.all([storedUser.readValue(), language.loadSignedOutChoice()]);
        await applyUser(user);
      });
      const stopWatchingUser = services.auth.watchUser((user) =>
        scheduleStep(() => applyUser(user)),
      );
      return () => {
        stopWatchingUser();
        stopWatchingLanguage();
        scheduleStep(closeSession);
      };
    },
  };
}
