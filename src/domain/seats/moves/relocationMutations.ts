import { z } from 'zod';

import type { LocalDate } from '../../common/dates';
import { idSchema } from '../../common/fieldSchemas';
import { encodeIssue } from '../../common/validationIssues';
import { hasAccess, type Member } from '../../library/library';
import {
  changeMembership,
  checkExpectedMemberships,
  expectedMembershipsSchema,
} from '../../memberships/membershipChanges';
import { findCurrentMembership, isUnreleased } from '../../memberships/memberships';
import type { Membership, SeatedMembership } from '../../memberships/records';
import type { ActivityDetails } from '../../mutations/activityDetails';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../../mutations/definition';
import type { RecordReader } from '../../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../../mutations/rejections';
import { shiftIdsSchema } from '../../plans/records';
import { hasSameShifts } from '../../plans/shifts';
import { findSeatConflict } from '../seats';
import {
  getMoveTarget,
  isHigherPricedShift,
  listMovableMemberships,
  relocateMembership,
  type SeatPosition,
} from './relocation';

const seatPositionSchema = z.strictObject({ seatId: idSchema, shiftIds: shiftIdsSchema });

/** A student, with the seat and shift on which the user saw them. */
const seatOccupantSchema = seatPositionSchema.extend({
  studentId: idSchema,
  /** The memberships that the user saw on the seat: the current one and its renewals. */
  expectedMemberships: expectedMembershipsSchema.optional(),
});

export type SeatOccupant = z.infer<typeof seatOccupantSchema>;

interface Relocation {
  isAccepted: true;
  /** The current membership is first. */
  previous: Membership[];
  relocated: SeatedMembership[];
}

/** Moves the occupant's memberships to `target`, unless they differ from those that the user saw. */
async function relocateOccupant(
  recordReader: RecordReader,
  occupant: SeatOccupant,
  target: SeatPosition,
  mutationContext: MutationContext,
): Promise<Relocation | Rejected> {
  const { today } = mutationContext;
  const { studentId, seatId, shiftIds, expectedMemberships } = occupant;
  const memberships = await recordReader.listStudentRecords('memberships', studentId);
  const current = findCurrentMembership(
    memberships.filter((membership) => isUnreleased(membership) && membership.endDate >= today),
    today,
  );
  if (current?.seatId !== seatId || !hasSameShifts(current.shiftIds, shiftIds)) {
    const lastChange = memberships.find(
      ({ id }) => id === expectedMemberships?.[0]?.id,
    )?.lastChange;
    return rejectWith({ code: 'studentMoved', studentId, ...(lastChange && { lastChange }) });
  }

  const previous = listMovableMemberships(memberships, seatId, today);
  const rejection = checkExpectedMemberships(previous, expectedMemberships, memberships);
  if (rejection) return rejection;

  const relocated = previous.map((membership) =>
    changeMembership(
      relocateMembership(membership, occupant, target, today),
      {},
      'move',
      mutationContext,
    ),
  );
  return { isAccepted: true, previous, relocated };
}

/** No invoice changes, so only a member with `fees` may give `memberships` a more expensive shift. */
async function checkShiftPrices(
  recordReader: RecordReader,
  member: Member,
  memberships: readonly Membership[],
  occupant: SeatOccupant,
  target: SeatPosition,
): Promise<Rejected | null> {
  if (hasAccess(member, 'fees') || hasSameShifts(target.shiftIds, occupant.shiftIds)) return null;
  for (const { planId, shiftIds } of memberships) {
    if (!hasSameShifts(shiftIds, occupant.shiftIds)) continue;
    if (
      isHigherPricedShift(await recordReader.getRecord('plans', planId), shiftIds, target.shiftIds)
    )
      return rejectWith({
        code: 'higherPricedShiftMove',
        studentId: occupant.studentId,
        shiftIds: target.shiftIds,
      });
  }
  return null;
}

async function acceptRelocation(
  recordReader: RecordReader,
  relocated: SeatedMembership[],
  today: LocalDate,
  details: ActivityDetails,
): Promise<MutationOutcome> {
  const shifts = await recordReader.listAll('shifts');
  const relocatedIds = new Set(relocated.map(({ id }) => id));
  for (const seatId of new Set(relocated.map((membership) => membership.seatId))) {
    const seat = await recordReader.getRecord('seats', seatId);
    if (!seat) return rejectAsNotFound('seats');
    if (!seat.isActive) return rejectWith({ code: 'seatInactive', seatId });
    const stored = await recordReader.listSeatMemberships(seatId, today);
    const arriving = relocated.filter((membership) => membership.seatId === seatId);
    const seatMemberships = [...stored.filter(({ id }) => !relocatedIds.has(id)), ...arriving];
    for (const membership of arriving) {
      const conflict = findSeatConflict(membership, seatMemberships, shifts);
      if (conflict) return rejectWith({ code: 'seatConflict', ...conflict });
    }
  }
  return acceptChanges(
    relocated.map((membership) => updateRecord('memberships', membership)),
    details,
  );
}

export const moveStudent = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({ occupant: seatOccupantSchema, target: seatPositionSchema }),
  async applyMutation(recordReader, { occupant, target }, mutationContext) {
    const { member, today } = mutationContext;
    if (occupant.shiftIds.length !== target.shiftIds.length)
      return rejectWith({ code: 'planShiftMismatch' });
    for (const id of target.shiftIds) {
      if (occupant.shiftIds.includes(id)) continue;
      const shift = await recordReader.getRecord('shifts', id);
      if (!shift) return rejectAsNotFound('shifts');
      if (shift.isArchived) return rejectWith({ code: 'shiftArchived' });
    }
    const relocation = await relocateOccupant(recordReader, occupant, target, mutationContext);
    if (!relocation.isAccepted) return relocation;
    const details = { studentId: occupant.studentId, recordId: target.seatId };
    return (
      (await checkShiftPrices(recordReader, member, relocation.previous, occupant, target)) ??
      acceptRelocation(recordReader, relocation.relocated, today, details)
    );
  },
});

export const exchangeSeats = defineMutation({
  permission: 'seats',
  inputSchema: z
    .strictObject({ first: seatOccupantSchema, second: seatOccupantSchema })
    .refine(
      ({ first, second }) => first.studentId !== second.studentId,
      encodeIssue('sameStudent'),
    ),
  async applyMutation(recordReader, { first, second }, mutationContext) {
    const { member, today } = mutationContext;
    const relocated: SeatedMembership[] = [];
    for (const [occupant, other] of [
      [first, second],
      [second, first],
    ] as const) {
      const target = getMoveTarget(occupant, other);
      const relocation = await relocateOccupant(recordReader, occupant, target, mutationContext);
      if (!relocation.isAccepted) return relocation;
      // Two current memberships swap shifts at any price, since each takes the other's hours.
      const renewals = relocation.previous.slice(1);
      const rejection = await checkShiftPrices(recordReader, member, renewals, occupant, target);
      if (rejection) return rejection;
      relocated.push(...relocation.relocated);
    }
    const details = { studentId: first.studentId, otherStudentId: second.studentId };
    return acceptRelocation(recordReader, relocated, today, details);
  },
});
