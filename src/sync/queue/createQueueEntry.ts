import {
  maskMutationInput,
  mutationEnvelopeSchema,
  parseMutationInput,
  PROTOCOL_VERSION,
  toLocalDate,
  type Mutation,
} from '../../domain';
import type { QueueEntry, SyncClientOptions } from '../syncTypes';

/** The input is copied through JSON, so that the phone and the server run the same value. */
export function createQueueEntry(
  { clock, generateId }: Pick<SyncClientOptions, 'clock' | 'generateId'>,
  mutation: Mutation,
): QueueEntry {
  const createdAtMs = Math.floor(clock.getNowMs());
  const envelope = mutationEnvelopeSchema.parse({
    mutationId: generateId(),
    protocolVersion: PROTOCOL_VERSION,
    type: mutation.type,
    input: JSON.parse(JSON.stringify(maskMutationInput(mutation))),
    localDate: toLocalDate(createdAtMs),
    createdAtMs,
  });
  const input = parseMutationInput(envelope);
  const parsedFields = input === null ? {} : { input, isInputParsed: true };
  return { ...envelope, ...parsedFields, studentName: null } as QueueEntry;
}
