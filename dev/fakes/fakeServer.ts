import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/serverContext';
import { createBackend } from '../../src/services/firebase/backend';
import type { AuthUser, Backend, Clock } from '../../src/services/interfaces';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { FakeDatabase } from './fakeServer/FakeDatabase';
import {
  createFakeAuth,
  type FakeAccount,
  type FakeAccountDirectory,
  type FakeAuth,
} from './fakeServer/fakeAuth';
import { createFakeTransport, type FakeTransport } from './fakeServer/fakeTransport';

export type { FakeAccount };

export const FAKE_PASSWORD = 'test-password';

export interface FakePhone {
  auth: FakeAuth;
  /** The production backend, over `transport`. */
  backend: Backend;
  transport: FakeTransport;
  /** While it is offline, requests reject and listeners deliver nothing. */
  network: FakeNetwork;
}

/** The production functions over an in-memory database. It runs in Node and in Jest. */
export interface FakeServer extends ServerContext, FakeAccountDirectory {
  database: FakeDatabase;
  readonly reportedErrors: { operationName: string; error: unknown }[];
  /** Does what the link in a verification email does. */
  verifyEmail(email: string): void;
  createPhone(options?: { network?: FakeNetwork; user?: AuthUser | null }): FakePhone;
}

export interface FakeServerOptions {
  clock?: Clock;
  /** Must return UUIDs. */
  generateId?: () => string;
}

export function createFakeServer({
  clock = { getNowMs: () => Date.now() },
  generateId = randomUUID,
}: FakeServerOptions = {}): FakeServer {
  const accountsByUserId = new Map<string, FakeAccount>();

  const server: FakeServer = {
    database: new FakeDatabase(),
    reportedErrors: [],
    sentEmails: [],
    generateId,
    getNowMs: () => clock.getNowMs(),
    reportError(operationName, error) {
      server.reportedErrors.push({ operationName, error });
    },
    async deleteAuthUser(userId) {
      accountsByUserId.delete(userId);
    },
    findAccount: (email) =>
      [...accountsByUserId.values()].find((account) => account.email === email.toLowerCase()),
    createAccount({
      userId = generateId(),
      email = `${userId}@example.com`,
      displayName = 'Owner',
      password = FAKE_PASSWORD,
      isEmailVerified = true,
    }) {
      const account = {
        userId,
        email: email.toLowerCase(),
        displayName,
        password,
        isEmailVerified,
      };
      accountsByUserId.set(userId, account);
      return { ...account };
    },
    verifyEmail(email) {
      const account = server.findAccount(email);
      if (!account) throw new Error(`No account has email ${email}`);
      account.isEmailVerified = true;
    },
    createPhone({ network = createFakeNetwork(), user = null } = {}) {
      const auth = createFakeAuth(server, network, clock);
      auth.setSession(user);
      const transport = createFakeTransport(server, auth, network);
      return { auth, backend: createBackend(transport), transport, network };
    },
  };
  return server;
}
