import { checkClosedEntries } from '../closings/coverage';
import { hasAccess } from '../library/library';
import type { RecordChange } from '../records';
import type { MutationContext, MutationDefinition, MutationOutcome } from './definition';
import { createRecordReader, type RecordSource } from './recordReader';
import { isMutationType, MUTATIONS } from './registry';
import { rejectAsInvalid, rejectWith, type Rejected } from './rejections';

/** One change for each record, and no new record with an id that was ever used. */
async function checkRecordIds(
  source: RecordSource,
  changes: readonly RecordChange[],
): Promise<Rejected | null> {
  const paths = new Set(
    changes.map(({ collectionName, record }) => `${collectionName}/${record.id}`),
  );
  if (paths.size < changes.length) {
    return rejectWith({ code: 'invalidInput', path: '', issue: { code: 'listedTwice' } });
  }
  const usedFlags = await Promise.all(
    changes
      .filter((change) => change.isNew)
      .map(({ collectionName, record }) =>
        source.hasRecordId(
          collectionName,
          record.id,
          Reflect.get(record, 'studentId') ?? undefined,
        ),
      ),
  );
  return usedFlags.includes(true) ? rejectWith({ code: 'alreadyExists' }) : null;
}

/** The input as its mutator receives it, or `null` when it is invalid. */
export function parseMutationInput({ type, input }: { type: string; input?: unknown }): unknown {
  return isMutationType(type) ? (MUTATIONS[type].inputSchema.safeParse(input).data ?? null) : null;
}

/**
 * Checks the permission and the input, and runs the mutator. It writes nothing. `isInputParsed`
 * states that the input is a result of `parseMutationInput`, which the server never assumes.
 */
export async function executeMutation(
  source: RecordSource,
  mutation: { type: string; input?: unknown },
  mutationContext: MutationContext,
  isInputParsed = false,
): Promise<MutationOutcome> {
  if (mutationContext.member.status !== 'active') return rejectWith({ code: 'notMember' });
  if (!isMutationType(mutation.type)) return rejectWith({ code: 'unknownMutationType' });
  const definition: MutationDefinition<unknown> = MUTATIONS[mutation.type];
  if (!hasAccess(mutationContext.member, definition.permission)) {
    return rejectWith({ code: 'permissionDenied', requirement: definition.permission });
  }
  const parsed = isInputParsed ? null : definition.inputSchema.safeParse(mutation.input);
  if (parsed?.error) return rejectAsInvalid(parsed.error);
  const input = parsed ? parsed.data : mutation.input;

  const recordReader = createRecordReader(source);
  const outcome = await definition.applyMutation(recordReader, input, mutationContext);
  if (!outcome.isAccepted) return outcome;
  return (
    (await checkRecordIds(source, outcome.changes)) ??
    (await checkClosedEntries(recordReader, outcome.changes, mutationContext.member)) ??
    outcome
  );
}
