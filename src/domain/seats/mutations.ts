import { exchangeSeats, moveStudent } from './relocationMutations';
import { addSeats, deleteSeat, editSeat } from './seatMutations';

export const SEAT_MUTATIONS = { addSeats, editSeat, deleteSeat, moveStudent, exchangeSeats };
