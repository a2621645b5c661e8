import { initializeApp } from 'firebase-admin/app';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../../src/domain';
import { purgeAccountDeletions } from './callables/accountDeletions';
import { finishLibraryDeletion, finishLibraryDeletions } from './callables/deleteLibrary';
import { createFirebaseServerContext } from './firebaseServerContext';
import { HANDLERS, type HandlerName } from './handlers';
import { CallerMismatchError, type Caller } from './serverContext';

/** Bounds the cost of each function under abuse. One instance serves 80 requests at once. */
const MAX_INSTANCE_COUNT = 10;
// A large library has over 100,000 documents to delete. These are the platform's maximums.
const TRIGGER_TIMEOUT_SECONDS = 540;
const SCHEDULE_TIMEOUT_SECONDS = 1800;

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT });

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

function defineCallable(name: HandlerName) {
  return onCall<unknown>(async ({ auth, data }) => {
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
export const deleteLibrary = defineCallable('deleteLibrary');
export const inviteManager = defineCallable('inviteManager');
export const cancelInvite = defineCallable('cancelInvite');
export const listInvites = defineCallable('listInvites');
export const acceptInvite = defineCallable('acceptInvite');
export const declineInvite = defineCallable('declineInvite');
export const updateManager = defineCallable('updateManager');
export const revokeManager = defineCallable('revokeManager');
export const leaveLibrary = defineCallable('leaveLibrary');
export const renameOwner = defineCallable('renameOwner');
export const deleteAccount = defineCallable('deleteAccount');

export const purgeDeletedLibrary = onDocumentCreated(
  {
    document: 'libraryDeletions/{libraryId}',
    timeoutSeconds: TRIGGER_TIMEOUT_SECONDS,
    retry: true,
  },
  ({ params }) => finishLibraryDeletion(server, params.libraryId),
);

/** Also finishes a library deletion whose trigger has used up its retries. */
export const finishDeletions = onSchedule(
  { schedule: 'every 24 hours', timeoutSeconds: SCHEDULE_TIMEOUT_SECONDS },
  async () => {
    await purgeAccountDeletions(server);
    await finishLibraryDeletions(server);
  },
);
