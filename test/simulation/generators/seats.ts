import { getSeatOccupant } from '../../../src/domain';
import { pickMembership } from './memberships';
import type { UserContext, WeightedGenerator } from './userContext';

function pickOccupant(context: UserContext) {
  const membership = pickMembership(context);
  return membership && getSeatOccupant(context.view, context.today, membership);
}

function generateRelocation(context: UserContext) {
  const { random, view } = context;
  const [first, second] = [pickOccupant(context), pickOccupant(context)];
  if (!first) return undefined;
  if (random.nextBoolean()) return { type: 'exchangeSeats', input: { first, second } };
  const seatId = random.pickItem(view.listRecords('seats')).id;
  return {
    type: 'moveStudent',
    input: { occupant: first, target: { seatId, shiftId: first.shiftId } },
  };
}

export const SEAT_GENERATORS: WeightedGenerator[] = [[2, generateRelocation]];
