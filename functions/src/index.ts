import { initializeApp } from 'firebase-admin/app';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../../src/domain';
import { purgeDeletedLibraries } from './callables/deleteLibrary';
import { createFirebaseServerContext } from './firebaseServerContext';
import { HANDLERS, type HandlerName } from './handlers';
import { CallerMismatchError, type Caller } from './serverContext';

const DEFAULT_TIMEOUT_SECONDS = 60;
/** A large library has over 100,000 documents to delete. */
const DELETION_TIMEOUT_SECONDS = 1800;

const server = createFirebaseServerContext(initializeApp(), logger.error);

function toCaller(token: DecodedIdToken): Caller {
  return {
    userId: token.uid,
    email: token.email?.toLowerCase() ?? '',
    displayName: typeof token.name === 'string' ? token.name : '',
    isEmailVerified: token.email_verified === true,
    signedInAtMs: token.auth_time * 1000,
  };
}

function defineCallable(name: HandlerName, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS) {
  return onCall<unknown>({ region: FUNCTIONS_REGION, timeoutSeconds }, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', `${name} requires an ID token`);
    try {
      return await HANDLERS[name](server, toCaller(auth.token), data);
    } catch (error) {
      if (error instanceof CallerMismatchError) {
        throw new HttpsError('permission-denied', error.message);
      }
      throw error;
    }
  });
}

export const syncMutations = defineCallable('syncMutations');
export const exchangeSeats = defineCallable('exchangeSeats');
export const getServerTime = defineCallable('getServerTime');
export const createLibrary = defineCallable('createLibrary');
export const deleteLibrary = defineCallable('deleteLibrary', DELETION_TIMEOUT_SECONDS);
export const inviteManager = defineCallable('inviteManager');
export const cancelInvite = defineCallable('cancelInvite');
export const acceptInvites = defineCallable('acceptInvites');
export const updateManagerPermissions = defineCallable('updateManagerPermissions');
export const revokeManager = defineCallable('revokeManager');
export const deleteAccount = defineCallable('deleteAccount', DELETION_TIMEOUT_SECONDS);

/** A deleted library leaves its owner's phone at once, so they may never repeat a failed call. */
export const finishLibraryDeletions = onSchedule(
  {
    region: FUNCTIONS_REGION,
    schedule: 'every 24 hours',
    timeoutSeconds: DELETION_TIMEOUT_SECONDS,
  },
  () => purgeDeletedLibraries(server),
);
