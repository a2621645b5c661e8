import { exchangeSeats, moveStudent } from './relocationMutations';
import { addSeats, editSeat } from './seatMutations';

export const SEAT_MUTATIONS = { addSeats, editSeat, moveStudent, exchangeSeats };
