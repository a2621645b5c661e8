import { z } from 'zod';

import {
  idSchema,
  LIMITS,
  mutationEnvelopeSchema,
  PROTOCOL_VERSION,
  type MutationResult,
  type SendMutationsResponse,
} from '../../../src/domain';
import { CallerMismatchError, type Caller, type ServerContext } from '../serverContext';
import { commitMutation } from './commitMutation';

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

async function commitBatch(
  server: ServerContext,
  caller: Caller,
  request: z.ZodSafeParseResult<z.infer<typeof syncRequestSchema>>,
): Promise<SendMutationsResponse> {
  if (!request.success) return { results: [], stopReason: 'invalidRequest' };
  const { libraryId, userId, mutations } = request.data;
  // A rejection would be final, and this queue is valid once its own user signs in again.
  if (userId !== caller.userId) throw new CallerMismatchError();

  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    if (hasUnsupportedProtocol(mutation)) return { results, stopReason: 'unsupportedProtocol' };
    const identity = identitySchema.safeParse(mutation);
    if (!identity.success) return { results, stopReason: 'invalidRequest' };
    const { mutationId } = identity.data;
    const envelope = mutationEnvelopeSchema.safeParse(mutation);
    try {
      results.push(await commitMutation(server, { libraryId, userId, mutationId, envelope }));
    } catch (error) {
      server.reportError(`commitMutation libraryId=${libraryId} mutationId=${mutationId}`, error);
      return { results, stopReason: 'serverError' };
    }
  }
  return { results, stopReason: null };
}

export function syncMutations(server: ServerContext, caller: Caller, request: unknown) {
  return commitBatch(server, caller, syncRequestSchema.safeParse(request));
}

export function exchangeSeats(server: ServerContext, caller: Caller, request: unknown) {
  return commitBatch(server, caller, exchangeRequestSchema.safeParse(request));
}
