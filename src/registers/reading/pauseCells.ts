import { compareText, type LocalDate } from '../../domain';
import type { Pause } from '../../domain/pauses';
import { parseDateCell, splitPeriodCell, type DateOrder } from './dateCells';
import { MAX_CELL_LENGTH } from './grid';
import { buildWordIndex, foldText } from './words';

export type RowPause = Omit<Pause, 'id'>;

const PAUSE_WORDS = buildWordIndex({
  seatKept: 'seat_kept सीट_रखी_है',
  seatReleased: 'seat_released सीट_छोड़ी_है',
  closure: 'library_closed लाइब्रेरी_बंद',
});

function parsePause(line: string, dateOrder: DateOrder, today: LocalDate): RowPause | null {
  const [periodText = '', wordText = '', ...reasonParts] = line.split(' · ');
  const [startDate, endDate] = (splitPeriodCell(periodText) ?? []).map((text) =>
    parseDateCell(text, dateOrder, today),
  );
  const word = PAUSE_WORDS.get(foldText(wordText));
  if (!startDate || !endDate || !word) return null;
  const kind = word === 'closure' ? 'closure' : 'pause';
  const reason = reasonParts.join(' · ');
  return { kind, startDate, endDate, isSeatKept: word !== 'seatReleased', reason };
}

/** Reads the export's form, a line for each pause: `2027-01-03 – 2027-01-09 · Seat kept · Exam`. */
export function parsePausesCell(
  text: string,
  dateOrder: DateOrder,
  today: LocalDate,
): RowPause[] | null {
  const pauses = text.split('\n').map((line) => parsePause(line.trim(), dateOrder, today));
  if (text.length >= MAX_CELL_LENGTH || !pauses.every((pause) => pause !== null)) return null;
  return pauses.sort((first, second) => compareText(first.startDate, second.startDate));
}
