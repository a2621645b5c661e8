import type { ZodType } from 'zod';

import {
  CALLABLE_SCHEMAS,
  rejectAsInvalid,
  rejectWith,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type Rejected,
} from '../../src/domain';
import { createLibrary } from './callables/createLibrary';
import { deleteAccount } from './callables/deleteAccount';
import { deleteLibrary } from './callables/deleteLibrary';
import {
  acceptInvite,
  cancelInvite,
  declineInvite,
  inviteManager,
  listInvites,
} from './callables/invites';
import { leaveLibrary, renameOwner, revokeManager, updateManager } from './callables/managers';
import { readDailyQuota } from './dailyUsage';
import { exchangeSeats, syncMutations } from './mutations/syncMutations';
import type { Caller, ServerContext } from './serverContext';

type Handler<Request, Response> = (
  server: ServerContext,
  caller: Caller,
  request: Request,
) => Promise<Response>;

function addValidation<Name extends CallableName>(
  name: Name,
  handleRequest: Handler<CallableRequest<Name>, CallableResponse<Name>>,
): Handler<unknown, CallableResponse<Name>> {
  const schema: ZodType = CALLABLE_SCHEMAS[name];
  return async (server, caller, request) => {
    const parsed = schema.safeParse(request);
    if (!parsed.success) return rejectAsInvalid(parsed.error);
    return handleRequest(server, caller, parsed.data as CallableRequest<Name>);
  };
}

function addDailyLimit<Request, Response>(
  handleRequest: Handler<Request, Response>,
): Handler<Request, Response | Rejected> {
  return async (server, caller, request) => {
    const isWithinLimit = await server.database.runTransaction(async (transaction) => {
      const quota = await readDailyQuota(transaction, caller.userId, server.getNowMs());
      if (quota.getRemainingCount('callCount') <= 0) return false;
      quota.addUsage('callCount', 1);
      return true;
    });
    if (!isWithinLimit) return rejectWith({ code: 'dailyLimitReached' });
    return handleRequest(server, caller, request);
  };
}

/** Every callable function by its deployed name. Each takes its request unparsed. */
export const HANDLERS = {
  syncMutations,
  exchangeSeats,
  createLibrary: addValidation('createLibrary', addDailyLimit(createLibrary)),
  inviteManager: addValidation('inviteManager', addDailyLimit(inviteManager)),
  cancelInvite: addValidation('cancelInvite', addDailyLimit(cancelInvite)),
  acceptInvite: addValidation('acceptInvite', addDailyLimit(acceptInvite)),
  declineInvite: addValidation('declineInvite', addDailyLimit(declineInvite)),
  updateManager: addValidation('updateManager', addDailyLimit(updateManager)),
  renameOwner: addValidation('renameOwner', addDailyLimit(renameOwner)),
  // These only read or remove access, so no limit can keep a user from them.
  listInvites: addValidation('listInvites', listInvites),
  getServerTime: addValidation('getServerTime', async (server) => ({
    isAccepted: true,
    serverTimeMs: server.getNowMs(),
  })),
  revokeManager: addValidation('revokeManager', revokeManager),
  leaveLibrary: addValidation('leaveLibrary', leaveLibrary),
  deleteLibrary: addValidation('deleteLibrary', deleteLibrary),
  deleteAccount: addValidation('deleteAccount', deleteAccount),
} satisfies Record<CallableName | 'syncMutations' | 'exchangeSeats', Handler<unknown, object>>;

export type HandlerName = keyof typeof HANDLERS;
