import { z } from 'zod';

import { dateSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { getAttribution } from '../mutations/attribution';
import type { MutationContext } from '../mutations/definition';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import type { Membership, MembershipChange, MembershipFields } from './records';

/** Every change of a membership goes through here, so that a conflict can name it. */
export function changeMembership<Row extends Membership>(
  membership: Row,
  changes: Partial<NoInfer<Row>>,
  action: MembershipChange['action'],
  mutationContext: MutationContext,
): Row {
  return { ...membership, ...changes, lastChange: { action, ...getAttribution(mutationContext) } };
}

/** `membership` is absent when the one that the user saw never reached the server. */
export function rejectMembershipChange(
  code: 'membershipChanged' | 'membershipReleased',
  membership: Membership | undefined,
): Rejected {
  if (!membership?.lastChange) return rejectWith({ code });
  const { lastChange, startDate, endDate } = membership;
  return rejectWith({ code, change: { ...lastChange, startDate, endDate } });
}

export function getMembershipFields(membership: MembershipFields): MembershipFields {
  const { planId, seatId, shiftIds, startDate, endDate } = membership;
  return { planId, seatId, shiftIds, startDate, endDate };
}

/** An entry of release 1.0 has no `expectedMembership`, and is not checked. */
export function checkExpectedMembership(
  membership: Membership,
  expectedMembership: MembershipFields | undefined,
): Rejected | null {
  const isChanged = findOverwrittenField(membership, expectedMembership) !== undefined;
  return isChanged ? rejectMembershipChange('membershipChanged', membership) : null;
}

/** The precondition of an entry that ends or removes several memberships. */
export const expectedMembershipsSchema = z
  .array(z.strictObject({ id: idSchema, endDate: dateSchema }))
  .max(LIMITS.membershipsPerMutation);

export type ExpectedMemberships = z.infer<typeof expectedMembershipsSchema>;

export function getExpectedMemberships(memberships: readonly Membership[]): ExpectedMemberships {
  return memberships.map(({ id, endDate }) => ({ id, endDate }));
}

/** Checks that the `affected` ones among `studentMemberships` are those that the user saw. */
export function checkExpectedMemberships(
  affected: readonly Membership[],
  expectedMemberships: ExpectedMemberships | undefined,
  studentMemberships = affected,
): Rejected | null {
  if (!expectedMemberships) return null;
  const endDatesById = new Map(expectedMemberships.map(({ id, endDate }) => [id, endDate]));
  const unseen = affected.find(({ id, endDate }) => endDatesById.get(id) !== endDate);
  if (unseen) return rejectMembershipChange('membershipChanged', unseen);
  if (affected.length === endDatesById.size) return null;
  const ended = studentMemberships.find(
    (membership) => endDatesById.has(membership.id) && !affected.includes(membership),
  );
  return rejectMembershipChange('membershipChanged', ended);
}
