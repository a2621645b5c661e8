import { z } from 'zod';

import {
  idSchema,
  LIMITS,
  mutationEnvelopeSchema,
  PROTOCOL_VERSION,
  type SendMutationsResponse,
} from '../../../src/domain';
import { CallerMismatchError, type Caller, type ServerContext } from '../serverContext';
import { commitMutations } from './commitMutations';
import type { ReceivedMutation } from './MutationBatch';

/** Each envelope is parsed on its own, so that a malformed one does not block the others. */
const syncRequestSchema = z.object({
  libraryId: idSchema,
  userId: z.string(),
  mutations: z.array(z.unknown()).max(LIMITS.mutationsPerRequest),
});

const exchangeRequestSchema = syncRequestSchema.extend({
  mutations: z
    .array(z.looseObject({ type: z.literal('exchangeSeats') }))
    .max(LIMITS.mutationsPerRequest),
});

const versionSchema = mutationEnvelopeSchema.pick({ protocolVersion: true });
const identitySchema = mutationEnvelopeSchema.pick({ mutationId: true });

function hasUnsupportedProtocol(mutation: unknown): boolean {
  const version = versionSchema.safeParse(mutation);
  return version.success && version.data.protocolVersion !== PROTOCOL_VERSION;
}

/** Parses envelopes up to the first one that no result can answer. */
function receiveMutations(
  userId: string,
  envelopes: readonly unknown[],
): { mutations: ReceivedMutation[]; stopReason: SendMutationsResponse['stopReason'] } {
  const mutations: ReceivedMutation[] = [];
  for (const envelope of envelopes) {
    if (hasUnsupportedProtocol(envelope)) return { mutations, stopReason: 'unsupportedProtocol' };
    const identity = identitySchema.safeParse(envelope);
    if (!identity.success) return { mutations, stopReason: 'invalidRequest' };
    const { mutationId } = identity.data;
    mutations.push({
      mutationId,
      entryId: `${userId}_${mutationId}`,
      envelope: mutationEnvelopeSchema.safeParse(envelope),
    });
  }
  return { mutations, stopReason: null };
}

async function handleRequest(
  server: ServerContext,
  caller: Caller,
  request: z.ZodSafeParseResult<z.infer<typeof syncRequestSchema>>,
): Promise<SendMutationsResponse> {
  if (!request.success) return { results: [], stopReason: 'invalidRequest' };
  const { libraryId, userId } = request.data;
  // A rejection would be final, and this queue is valid once its own user signs in again.
  if (userId !== caller.userId) throw new CallerMismatchError();

  const { mutations, stopReason } = receiveMutations(userId, request.data.mutations);
  try {
    const response = await commitMutations(server, libraryId, userId, mutations);
    return response.results.length < mutations.length ? response : { ...response, stopReason };
  } catch (error) {
    server.reportError(`commitMutations libraryId=${libraryId}`, error);
    return { results: [], stopReason: 'serverError' };
  }
}

export function syncMutations(server: ServerContext, caller: Caller, request: unknown) {
  return handleRequest(server, caller, syncRequestSchema.safeParse(request));
}

export function exchangeSeats(server: ServerContext, caller: Caller, request: unknown) {
  return handleRequest(server, caller, exchangeRequestSchema.safeParse(request));
}
