import { getSeatOccupant, isUsedByMembership } from '../../../src/domain';
import { buildSeats } from '../../support/mutationBuilders';
import { pickMembership } from './memberships';
import type { UserContext, WeightedGenerator } from './userContext';

function pickOccupant(context: UserContext) {
  const membership = pickMembership(context);
  return membership?.seatId && getSeatOccupant(context.view, context.today, membership);
}

function generateRelocation(context: UserContext) {
  const { random, view } = context;
  const [first, second] = [pickOccupant(context), pickOccupant(context)];
  if (!first) return undefined;
  if (random.nextBoolean()) return { type: 'exchangeSeats', input: { first, second } };
  const seatId = random.pickItem(view.listRecords('seats')).id;
  return {
    type: 'moveStudent',
    input: { occupant: first, target: { seatId, shiftIds: first.shiftIds } },
  };
}

/** Only added seats are deleted, so that admissions always have the initial ones. */
function generateSeatDeletion({ random, view, today }: UserContext) {
  const unusedSeats = view
    .listRecords('seats')
    .filter(({ id, label }) => !label.startsWith('S') && !isUsedByMembership(view, today, id));
  if (unusedSeats.length === 0) return buildSeats([`D${random.pickItem([1, 2, 3])}`]);
  return { type: 'deleteSeat', input: { seatId: random.pickItem(unusedSeats).id } };
}

export const SEAT_GENERATORS: WeightedGenerator[] = [
  [1, generateSeatDeletion],
  [2, generateRelocation],
];
