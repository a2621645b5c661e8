import type { Enrolment, Mutation } from '../../domain';
import type { PlanGroup } from './planGroups';
import type { SeatGroup } from './seatGroups';
import type { ShiftGroup } from './shiftGroups';

/** The values in a register that the library does not know, and what each will become. */
export interface UnknownGroups {
  seats: SeatGroup[];
  shifts: ShiftGroup[];
  plans: PlanGroup[];
}

export type SetupMutation = Mutation<'addShift' | 'addSeats' | 'addPlan'>;

export function listUnknownGroups<Group extends { isKnown: boolean }>(
  groups: Iterable<Group>,
): Group[] {
  return [...new Set(groups)].filter((group) => !group.isKnown);
}

export function listCreatedIds(mutation: SetupMutation): string[] {
  return mutation.type === 'addSeats'
    ? mutation.input.seats.map(({ id }) => id)
    : [mutation.input.id];
}

export function buildSetupMutations({ seats, shifts, plans }: UnknownGroups): SetupMutation[] {
  const mutations: SetupMutation[] = [];
  for (const { target } of shifts) {
    if (target.kind === 'new') mutations.push({ type: 'addShift', input: target.shift });
  }
  const newSeats = seats.filter((group) => group.isNew).map((group) => group.seat);
  if (newSeats.length > 0) mutations.push({ type: 'addSeats', input: { seats: newSeats } });
  for (const { isNew, plan } of plans) {
    if (isNew && plan) mutations.push({ type: 'addPlan', input: plan });
  }
  return mutations;
}

/** Leaves out the shifts, seats, plans and prices that none of `memberships` uses. */
export function removeUnusedSetup(
  mutations: readonly SetupMutation[],
  memberships: readonly Enrolment['membership'][],
): SetupMutation[] {
  const usedIds = new Set(
    memberships.flatMap(({ seatId, shiftIds, planId }) => [seatId, ...shiftIds, planId]),
  );
  return mutations
    .filter((mutation) => listCreatedIds(mutation).some((id) => usedIds.has(id)))
    .map((mutation): SetupMutation => {
      if (mutation.type === 'addShift') return mutation;
      if (mutation.type === 'addSeats')
        return {
          ...mutation,
          input: { seats: mutation.input.seats.filter(({ id }) => usedIds.has(id)) },
        };
      const prices = Object.entries(mutation.input.shiftPricesPaise);
      const usedPrices = prices.filter(([shiftId]) => usedIds.has(shiftId));
      if (usedPrices.length === 0) return mutation;
      return {
        ...mutation,
        input: { ...mutation.input, shiftPricesPaise: Object.fromEntries(usedPrices) },
      };
    });
}
