import type { ZodType } from 'zod';

import {
  CALLABLE_SCHEMAS,
  rejectAsInvalid,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '../../src/domain';
import { createLibrary } from './callables/createLibrary';
import { deleteAccount } from './callables/deleteAccount';
import { deleteLibrary } from './callables/deleteLibrary';
import {
  acceptInvites,
  cancelInvite,
  inviteManager,
  revokeManager,
  updateManagerPermissions,
} from './callables/managers';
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

/** Every callable function by its deployed name. Each takes its request unparsed. */
export const HANDLERS = {
  syncMutations,
  exchangeSeats,
  getServerTime: addValidation('getServerTime', async (server) => ({
    isAccepted: true,
    serverTimeMs: server.getNowMs(),
  })),
  createLibrary: addValidation('createLibrary', createLibrary),
  deleteLibrary: addValidation('deleteLibrary', deleteLibrary),
  inviteManager: addValidation('inviteManager', inviteManager),
  cancelInvite: addValidation('cancelInvite', cancelInvite),
  acceptInvites: addValidation('acceptInvites', acceptInvites),
  updateManagerPermissions: addValidation('updateManagerPermissions', updateManagerPermissions),
  revokeManager: addValidation('revokeManager', revokeManager),
  deleteAccount: addValidation('deleteAccount', deleteAccount),
} satisfies Record<CallableName | 'syncMutations' | 'exchangeSeats', Handler<unknown, object>>;

export type HandlerName = keyof typeof HANDLERS;
