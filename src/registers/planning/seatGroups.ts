import { getSeatLabelKey, groupItems, type LibraryView, type Seat } from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { cacheByText } from '../reading/words';
import { getNameKey } from './grouping';
import type { ImportChoices } from './importChoices';

/** The rows that name one seat. */
export interface SeatGroup {
  key: string;
  /** As the register spells it. */
  text: string;
  rowCount: number;
  /** Whether the library has a seat with this label. */
  isKnown: boolean;
  isNew: boolean;
  seat: Pick<Seat, 'id' | 'label'>;
}

/** `12`, `s12`, `S-012` and `Seat No. 12` have one key. */
function getNormalizedSeatKey(label: string): string {
  return getNameKey(label)
    .replace(/^(seat)?(no\.?|#)?(?=s?\d)/, '')
    .replace(/^([a-z]*)0+(?=\d)/, '$1')
    .replace(/^(?=\d+$)/, 's');
}

/** Returns a lookup that prefers the exact label, then a seat that is in use. */
export function createSeatFinder(view: LibraryView): (label: string) => Seat | undefined {
  const seats = view.listRecords('seats');
  const seatsByLabelKey = groupItems(seats, (seat) => getSeatLabelKey(seat.label));
  const seatsByNormalizedKey = groupItems(seats, (seat) => getNormalizedSeatKey(seat.label));
  return cacheByText((label) => {
    const matches =
      seatsByLabelKey.get(getSeatLabelKey(label)) ??
      seatsByNormalizedKey.get(getNormalizedSeatKey(label));
    return matches?.find((seat) => seat.isActive) ?? matches?.[0];
  });
}

/** Returns each row's group. A row without a seat has none. */
export function groupRowsBySeat(
  view: LibraryView,
  rows: readonly RegisterRow[],
  choices: ImportChoices,
  generateId: () => string,
): Map<RegisterRow, SeatGroup> {
  const findSeat = createSeatFinder(view);
  const hasNumberedSeats = view.listRecords('seats').some((seat) => /^S\d+$/.test(seat.label));
  const seatedRows = rows.filter((row) => row.seat !== '');
  const rowsByKey = groupItems(
    seatedRows,
    (row) => findSeat(row.seat)?.id ?? getNormalizedSeatKey(row.seat),
  );

  const groupsByRow = new Map<RegisterRow, SeatGroup>();
  for (const [key, groupRows] of rowsByKey) {
    const text = groupRows[0].seat;
    const knownSeat = findSeat(text);
    const seat = knownSeat ?? view.getRecord('seats', choices.seatIdsByKey.get(key));
    const newLabel = hasNumberedSeats && /^s\d{1,4}$/.test(key) ? key.toUpperCase() : text;
    const group: SeatGroup = {
      key,
      text,
      rowCount: groupRows.length,
      isKnown: knownSeat !== undefined,
      isNew: seat === undefined,
      seat: seat ?? { id: generateId(), label: newLabel },
    };
    for (const row of groupRows) groupsByRow.set(row, group);
  }
  return groupsByRow;
}
