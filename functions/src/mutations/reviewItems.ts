import {
  createRecord,
  type Accepted,
  type ActivityEntry,
  type MutationContext,
  type RecordChange,
  type RecordSource,
} from '../../../src/domain';
import { listFindings } from '../../../src/domain/review';

/** The item that shows `outcome` to the owner, if any. It must not be applied to `source` yet. */
export async function listReviewChanges(
  source: RecordSource,
  outcome: Accepted,
  { id, userId, serverTimeMs }: Pick<ActivityEntry, 'id' | 'userId' | 'serverTimeMs'>,
  mutationContext: MutationContext,
): Promise<RecordChange[]> {
  const findings = await listFindings(source, outcome.changes, mutationContext);
  if (findings.length === 0) return [];
  const { createdAtMs } = mutationContext;
  const item = { id, userId, createdAtMs, serverTimeMs, findings, reviewedOn: null };
  return [createRecord('reviewItems', item)];
}
