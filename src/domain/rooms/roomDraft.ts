import type { Seat } from '../seats/records';
import { getSeatLabelKey } from '../seats/seats';
import type { LibraryView } from '../view/LibraryView';
import { listFloors } from './floors';
import type { RoomFields } from './records';
import { fillCells, getRoomGrid, splitCells, type RoomGrid } from './roomLayout';

/** What the room editor holds. Seats are named by label, since some may not exist yet. */
export interface RoomDraft extends RoomGrid {
  /** In the order of the numbering. Those that do not fit stay without a room. */
  labels: readonly string[];
  gapIndexes: readonly number[];
  aisleColumns: readonly number[];
}

const DEFAULT_COLUMN_COUNT = 6;

/** The room's seats, followed by the active seats that have no room. */
export function createRoomDraft(view: LibraryView, roomId: string | undefined): RoomDraft {
  const floors = listFloors(view);
  const floor = floors.find(({ room }) => room !== null && room.id === roomId);
  const unplacedSeats = floors.find(({ room }) => room === null)?.seats ?? [];
  const unplacedLabels = unplacedSeats.filter(({ isActive }) => isActive).map(({ label }) => label);
  if (!floor?.room) {
    return {
      rowCount: Math.max(1, Math.ceil(unplacedLabels.length / DEFAULT_COLUMN_COUNT)),
      columnCount: DEFAULT_COLUMN_COUNT,
      numbering: 'rows',
      labels: unplacedLabels,
      gapIndexes: [],
      aisleColumns: [2, 4],
    };
  }
  const grid = getRoomGrid(floor.room);
  const labelsById = new Map(floor.seats.map(({ id, label }) => [id, label]));
  const labelCells = floor.room.cells.map((id) => (id && labelsById.get(id)) ?? null);
  const { values: labels, gapIndexes } = splitCells(grid, labelCells);
  const { aisleColumns } = floor.room;
  return { ...grid, labels: [...labels, ...unplacedLabels], gapIndexes, aisleColumns };
}

/** The label in each cell, row by row. */
export function listDraftCells(draft: RoomDraft): (string | null)[] {
  return fillCells(draft, draft.labels, draft.gapIndexes);
}

/** A gap keeps its row and column. One that falls outside the new size is dropped. */
export function resizeDraft(draft: RoomDraft, rowCount: number, columnCount: number): RoomDraft {
  const gapIndexes = draft.gapIndexes.flatMap((index) => {
    const [row, column] = [Math.floor(index / draft.columnCount), index % draft.columnCount];
    return row < rowCount && column < columnCount ? [row * columnCount + column] : [];
  });
  const aisleColumns = draft.aisleColumns.filter((column) => column < columnCount);
  return { ...draft, rowCount, columnCount, gapIndexes, aisleColumns };
}

function toggleNumber(numbers: readonly number[], value: number): number[] {
  return numbers.includes(value) ? numbers.filter((other) => other !== value) : [...numbers, value];
}

/** The later seats move along by one cell. */
export function toggleGap(draft: RoomDraft, cellIndex: number): RoomDraft {
  return { ...draft, gapIndexes: toggleNumber(draft.gapIndexes, cellIndex) };
}

export function toggleAisle(draft: RoomDraft, cellIndex: number): RoomDraft {
  const column = cellIndex % draft.columnCount;
  return column === 0
    ? draft
    : { ...draft, aisleColumns: toggleNumber(draft.aisleColumns, column) };
}

/** Either cell can be empty, which moves the other's seat. No third seat moves. */
export function swapCells(draft: RoomDraft, firstIndex: number, secondIndex: number): RoomDraft {
  const cells = listDraftCells(draft);
  const surplusLabels = draft.labels.slice(cells.filter(Boolean).length);
  [cells[firstIndex], cells[secondIndex]] = [cells[secondIndex] ?? null, cells[firstIndex] ?? null];
  const { values: labels, gapIndexes } = splitCells(draft, cells);
  // Surplus seats must not flow into a cell that the swap has emptied.
  const emptyIndexes = cells.flatMap((cell, index) => (cell === null ? [index] : []));
  return {
    ...draft,
    labels: [...labels, ...surplusLabels],
    gapIndexes: surplusLabels.length > 0 ? emptyIndexes : gapIndexes,
  };
}

export function getSeatsByLabelKey(view: LibraryView): ReadonlyMap<string, Seat> {
  return new Map(view.listRecords('seats').map((seat) => [getSeatLabelKey(seat.label), seat]));
}

/** The part of a `saveRoom` input that the draft decides. An unknown label becomes a new seat. */
export function buildRoomInput(
  view: LibraryView,
  name: string,
  draft: RoomDraft,
  generateId: () => string,
) {
  const seatsByLabelKey = getSeatsByLabelKey(view);
  const newSeats: { id: string; label: string }[] = [];
  const cells = listDraftCells(draft).map((label) => {
    if (label === null) return null;
    const seat = seatsByLabelKey.get(getSeatLabelKey(label));
    if (seat) return seat.id;
    const id = generateId();
    newSeats.push({ id, label });
    return id;
  });
  const { columnCount, numbering } = draft;
  const aisleColumns = [...draft.aisleColumns].sort((first, second) => first - second);
  const fields: RoomFields = { name, columnCount, aisleColumns, numbering, cells };
  return { fields, newSeats };
}
