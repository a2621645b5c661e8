import type { SourceRow } from './sheetRows';
import { findShiftLabel } from './wordCells';

const ROOM_WORD = '(?:hall|room|floor|कमरा|हॉल)';
const NUMBERED_ROOM = new RegExp(`${ROOM_WORD}(?: no\\.?| नं\\.?)?[ -]*(\\d\\d?|[a-z])\\b`, 'i');
const NAMED_ROOM = new RegExp(`((?:non[ -])?[^\\s(]+) ${ROOM_WORD}`, 'i');

interface RoomHeading {
  /** `B` for Hall B, `AC` for AC Hall, and `R2` for Room 2. */
  seatPrefix: string;
  shift: string | null;
}

/** Reads a sheet's name or a heading between rows, such as `Hall B` or `Hall B - Morning`. */
export function parseRoomHeading(text: string): RoomHeading | null {
  const [roomText, name] = NUMBERED_ROOM.exec(text) ?? NAMED_ROOM.exec(text) ?? [];
  if (!roomText || !name || findShiftLabel(name)) return null;
  const otherText = text.replace(roomText, '').replace(/^[\s:,(-]+|[\s:,)-]+$/g, '');
  const shift = findShiftLabel(otherText);
  if (otherText !== '' && !shift) return null;
  return { seatPrefix: /^\d+$/.test(name) ? roomText.charAt(0) + name : name, shift };
}

/** Reads a cell of a column of rooms, which can leave out the word: `2`, `AC` or `Hall B`. */
export function getRoomPrefix(text: string): string {
  return parseRoomHeading(text)?.seatPrefix ?? (/^\d+$/.test(text) ? `R${text}` : text);
}

/** Whether two rooms have a seat with the same label. */
export function hasRepeatedSeats(rows: readonly SourceRow[]): boolean {
  const prefixesBySeat = new Map<string, string>();
  for (const { seatPrefix, cells } of rows) {
    if (!seatPrefix || !cells.seat) continue;
    if ((prefixesBySeat.get(cells.seat) ?? seatPrefix) !== seatPrefix) return true;
    prefixesBySeat.set(cells.seat, seatPrefix);
  }
  return false;
}
