import { createEnvelope } from '../../dev/serverCalls';
import { HANDLERS, type HandlerName } from '../../functions/src/handlers';
import type { ServerContext } from '../../functions/src/serverContext';
import { LIMITS, type SendMutationsResponse } from '../../src/domain';
import type { AuthUser } from '../../src/services/interfaces';
import type { SeededLibrary } from './seedLibrary';

// The functions in this process, on either kind of server, with a rejection as a result.

export function callFunction(
  server: ServerContext,
  user: AuthUser & { signedInAtMs?: number },
  name: HandlerName,
  request: unknown = {},
): Promise<any> {
  return HANDLERS[name](server, { signedInAtMs: server.getNowMs(), ...user }, request);
}

export function sendEnvelopes(
  { server, libraryId, owner }: SeededLibrary,
  mutations: unknown[],
  user: AuthUser = owner,
): Promise<SendMutationsResponse> {
  return callFunction(server, user, 'syncMutations', { libraryId, userId: user.userId, mutations });
}

/** Sends more envelopes than one request holds, in full requests. */
export async function sendInRequests(library: SeededLibrary, envelopes: unknown[]) {
  const results: SendMutationsResponse['results'] = [];
  for (let index = 0; index < envelopes.length; index += LIMITS.mutationsPerRequest) {
    const batch = envelopes.slice(index, index + LIMITS.mutationsPerRequest);
    results.push(...(await sendEnvelopes(library, batch)).results);
  }
  return results;
}

/** `accepted`, or the rejection's code. */
export function getOutcome(result: { isAccepted: boolean; rejection?: { code: string } }) {
  return result.isAccepted ? 'accepted' : result.rejection?.code;
}

export async function sendMutation(
  library: SeededLibrary,
  mutation: { type: string; input: unknown },
  user?: AuthUser,
) {
  const envelope = createEnvelope(library.server, mutation);
  const { results, stopReason } = await sendEnvelopes(library, [envelope], user);
  return results.map(getOutcome)[0] ?? stopReason;
}
