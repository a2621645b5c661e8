import { HANDLERS } from '../functions/src/handlers';
import type { Caller, ServerContext } from '../functions/src/serverContext';
import {
  PROTOCOL_VERSION,
  toLocalDate,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type LocalDate,
  type Mutation,
  type MutationEnvelope,
  type Permission,
} from '../src/domain';
import type { AuthUser } from '../src/services/interfaces';

// Calls the production functions in this process, to arrange demo and test data. A rejection throws.

function toCaller(server: ServerContext, user: AuthUser): Caller {
  return { ...user, signedInAtMs: server.getNowMs() };
}

export function createEnvelope(
  server: Pick<ServerContext, 'generateId' | 'getNowMs'>,
  mutation: { type: string; input: unknown },
  localDate: LocalDate = toLocalDate(server.getNowMs()),
): MutationEnvelope {
  return {
    mutationId: server.generateId(),
    protocolVersion: PROTOCOL_VERSION,
    ...mutation,
    localDate,
    createdAtMs: server.getNowMs(),
  };
}

export async function runCallable<Name extends CallableName>(
  server: ServerContext,
  user: AuthUser,
  name: Name,
  request: CallableRequest<Name>,
): Promise<void> {
  const handleRequest = HANDLERS[name as CallableName];
  const response: CallableResponse<CallableName> = await handleRequest(
    server,
    toCaller(server, user),
    request,
  );
  if (!response.isAccepted) {
    throw new Error(`${name} was rejected: ${JSON.stringify(response.rejection)}`);
  }
}

export async function runMutation(
  server: ServerContext,
  user: AuthUser,
  libraryId: string,
  mutation: Mutation,
  localDate?: LocalDate,
): Promise<void> {
  const { results, stopReason } = await HANDLERS.syncMutations(server, toCaller(server, user), {
    libraryId,
    userId: user.userId,
    mutations: [createEnvelope(server, mutation, localDate)],
  });
  const [result] = results;
  if (!result?.isAccepted) {
    const cause = JSON.stringify(result?.rejection ?? stopReason);
    throw new Error(`${mutation.type} was not accepted: ${cause}`);
  }
}

export async function addLibraryManager(
  server: ServerContext,
  owner: AuthUser,
  libraryId: string,
  manager: AuthUser,
  permissions: Permission[],
): Promise<void> {
  const invite = { libraryId, email: manager.email, displayName: manager.displayName, permissions };
  await runCallable(server, owner, 'inviteManager', invite);
  await runCallable(server, manager, 'acceptInvite', { libraryId });
}
