import type { Caller } from '../../../functions/src/serverContext';
import { emailSchema } from '../../../src/domain';
import type {
  AuthFailure,
  AuthResult,
  AuthService,
  AuthUser,
  Clock,
} from '../../../src/services/interfaces';
import type { FakeNetwork } from '../fakeNetwork';

const MIN_PASSWORD_LENGTH = 6;

export interface FakeAccount extends AuthUser {
  password: string;
}

export interface FakeEmail {
  email: string;
  purpose: 'verification' | 'passwordReset';
}

/** The server's side of Auth. */
export interface FakeAccountDirectory {
  readonly sentEmails: FakeEmail[];
  findAccount(email: string): FakeAccount | undefined;
  createAccount(fields: Partial<FakeAccount>): FakeAccount;
}

export interface FakeAuth extends AuthService {
  /** The claims of the phone's ID token, which stay as they are until `refreshUser`. */
  getCaller(): Caller | null;
  /** Starts a session without a request, as a restored one; `null` ends it, as Auth can by itself. */
  setSession(user: AuthUser | null): void;
}

function toAuthUser({ userId, email, displayName, isEmailVerified }: AuthUser): AuthUser {
  return { userId, email, displayName, isEmailVerified };
}

export function createFakeAuth(
  directory: FakeAccountDirectory,
  network: FakeNetwork,
  clock: Clock,
): FakeAuth {
  const listeners = new Set<(user: AuthUser | null) => void>();
  let caller: Caller | null = null;

  function setSession(user: AuthUser | null, signedInAtMs = clock.getNowMs()): void {
    caller = user && { ...toAuthUser(user), signedInAtMs };
    for (const listener of [...listeners]) listener(user && toAuthUser(user));
  }

  async function runRequest(operation: () => AuthFailure | void): Promise<AuthResult> {
    const failure = network.isOnline() ? operation() : 'unreachable';
    return failure ? { isSuccess: false, failure } : { isSuccess: true };
  }

  function runUserRequest(operation: (account: FakeAccount) => AuthFailure | void) {
    return runRequest(() => {
      const account = caller && directory.findAccount(caller.email);
      return account ? operation(account) : 'refused';
    });
  }

  function startSession(account: FakeAccount | undefined, password: string): AuthFailure | void {
    if (account?.password !== password) return 'invalidCredentials';
    setSession(account);
  }

  return {
    getCaller: () => caller,
    setSession,
    watchUser(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => {
        if (listeners.has(listener)) listener(caller && toAuthUser(caller));
      });
      return () => listeners.delete(listener);
    },
    signIn: (email, password) =>
      runRequest(() => startSession(directory.findAccount(email), password)),
    signUp: (displayName, email, password) =>
      runRequest(() => {
        if (!emailSchema.safeParse(email).success) return 'invalidEmail';
        if (password.length < MIN_PASSWORD_LENGTH) return 'weakPassword';
        if (directory.findAccount(email)) return 'emailInUse';
        setSession(
          directory.createAccount({ displayName, email, password, isEmailVerified: false }),
        );
      }),
    sendPasswordReset: (email) =>
      runRequest(() => {
        if (!directory.findAccount(email)) return;
        directory.sentEmails.push({ email, purpose: 'passwordReset' });
      }),
    sendVerificationEmail: () =>
      runUserRequest(({ email }) => {
        directory.sentEmails.push({ email, purpose: 'verification' });
      }),
    refreshUser: () => runUserRequest((account) => setSession(account, caller?.signedInAtMs)),
    reauthenticateUser: (password) => runUserRequest((account) => startSession(account, password)),
    signOut: async () => setSession(null),
  };
}
