import type { SeatedMembership, SeatHolder } from '../../domain';

export type SeatSheetState =
  | { kind: 'detail' | 'assign' | 'rename'; seatId: string }
  | { kind: 'addSeats' }
  | { kind: 'move'; membership: SeatedMembership }
  | { kind: 'chooseHolder'; seatId: string; holders: readonly SeatHolder[] }
  | { kind: 'confirmExchange'; first: SeatedMembership; second: SeatedMembership };

export interface SeatsState {
  sheet: SeatSheetState | null;
  /** `null` outside Exchange mode. `first` is the student picked so far. */
  exchange: { first: SeatedMembership | null } | null;
}

export type SeatsAction =
  | { type: 'openSheet'; sheet: SeatSheetState }
  | { type: 'closeSheet' }
  | { type: 'pickSeat'; seatId: string; holders: readonly SeatHolder[] }
  | { type: 'startExchange'; first: SeatedMembership | null }
  | { type: 'pickHolder'; membership: SeatedMembership }
  | { type: 'endExchange' };

export const INITIAL_SEATS_STATE: SeatsState = { sheet: null, exchange: null };

/** Picking the first student again deselects them. */
function pickHolder({ exchange }: SeatsState, membership: SeatedMembership): SeatsState {
  const first = exchange?.first;
  if (!first) return { sheet: null, exchange: { first: membership } };
  if (first.studentId === membership.studentId) return { sheet: null, exchange: { first: null } };
  return { sheet: { kind: 'confirmExchange', first, second: membership }, exchange };
}

export function reduceSeatsState(state: SeatsState, action: SeatsAction): SeatsState {
  switch (action.type) {
    case 'openSheet':
      return { ...state, sheet: action.sheet };
    case 'closeSheet':
      return { ...state, sheet: null };
    case 'pickSeat': {
      const { seatId, holders } = action;
      if (holders.length > 1) return { ...state, sheet: { kind: 'chooseHolder', seatId, holders } };
      return holders[0] ? pickHolder(state, holders[0].membership) : state;
    }
    case 'startExchange':
      return { sheet: null, exchange: { first: action.first } };
    case 'pickHolder':
      return pickHolder(state, action.membership);
    case 'endExchange':
      return INITIAL_SEATS_STATE;
  }
}
