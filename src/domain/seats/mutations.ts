import { exchangeSeats, moveStudent } from './moves/relocationMutations';
import { addSeats, deleteSeat, editSeat } from './seatMutations';

export const SEAT_MUTATIONS = { addSeats, editSeat, deleteSeat, moveStudent, exchangeSeats };
