import type { Seat } from '../seats/records';
import { sortByLabel } from '../seats/seats';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import type { Room } from './records';
import { listRoomSeatIds } from './roomLayout';

/** The id of the floor that holds the seats without a room. */
const AUTOMATIC_FLOOR_ID = 'automatic';

/** What one floor plan shows: a room, or the seats without a room in an automatic layout. */
export interface Floor {
  id: string;
  room: Room | null;
  /** In label order, inactive seats included. */
  seats: readonly Seat[];
}

const buildFloors = memoize((seats: readonly Seat[], rooms: readonly Room[]) => {
  const floors = [...rooms]
    .sort((first, second) => first.createdAtMs - second.createdAtMs)
    .map((room) => ({ id: room.id, room, seats: [] as Seat[] }));
  const automaticFloor = { id: AUTOMATIC_FLOOR_ID, room: null, seats: [] as Seat[] };
  const floorsBySeatId = new Map<string, Floor & { seats: Seat[] }>(
    floors.flatMap((floor) => listRoomSeatIds(floor.room).map((seatId) => [seatId, floor])),
  );
  for (const seat of sortByLabel(seats)) {
    const floor = floorsBySeatId.get(seat.id) ?? automaticFloor;
    floor.seats.push(seat);
    floorsBySeatId.set(seat.id, floor);
  }
  const allFloors = automaticFloor.seats.length > 0 ? [...floors, automaticFloor] : floors;
  return { floors: allFloors as readonly Floor[], automaticFloor, floorsBySeatId };
});

function getFloorIndex(view: LibraryView) {
  return buildFloors(view.listRecords('seats'), view.listRecords('rooms'));
}

/** The rooms in the order of their creation, and then the automatic floor if it has a seat. */
export function listFloors(view: LibraryView): readonly Floor[] {
  return getFloorIndex(view).floors;
}

/** An unknown `floorId` gives the first floor. */
export function getFloor(view: LibraryView, floorId: string | undefined): Floor {
  const { floors, automaticFloor } = getFloorIndex(view);
  return floors.find(({ id }) => id === floorId) ?? floors[0] ?? automaticFloor;
}

export function findSeatFloor(view: LibraryView, seatId: string | null): Floor | undefined {
  return seatId ? getFloorIndex(view).floorsBySeatId.get(seatId) : undefined;
}

export function listRooms(view: LibraryView): Room[] {
  return listFloors(view).flatMap(({ room }) => room ?? []);
}
