import { DAY_MS, rejectWith, toLocalDate, type Rejected } from '../../domain';

/** Above any error that a wrong time zone causes. */
const MAX_SKEW_MS = DAY_MS;

/** Offline, a clock that jumped ahead looks like elapsed time. Up to this much is believed. */
const MAX_OFFLINE_DURATION_MS = 180 * DAY_MS;

/** The lower bound on a phone that has never read the server's time. */
const EARLIEST_TIME_MS = Date.UTC(2026, 0, 1);

/** The server's time and the phone's at one moment. */
export interface ClockReading {
  serverTimeMs: number;
  deviceTimeMs: number;
}

function isClockWrong(nowMs: number, reading: ClockReading | null): boolean {
  if (!reading) return nowMs < EARLIEST_TIME_MS;
  const { serverTimeMs, deviceTimeMs } = reading;
  if (nowMs < serverTimeMs - MAX_SKEW_MS) return true;
  if (nowMs > serverTimeMs + MAX_OFFLINE_DURATION_MS) return true;
  // A measured skew counts for a day, since a corrected clock also reaches `deviceTimeMs` in time.
  const isReadingRecent = nowMs >= deviceTimeMs && nowMs < deviceTimeMs + DAY_MS;
  return isReadingRecent && Math.abs(deviceTimeMs - serverTimeMs) > MAX_SKEW_MS;
}

/** Returns `null` when `nowMs` is plausible after the last `reading`. */
export function checkClock(nowMs: number, reading: ClockReading | null): Rejected | null {
  if (!isClockWrong(nowMs, reading)) return null;
  return rejectWith({ code: 'clockWrong', deviceDate: toLocalDate(nowMs) });
}
