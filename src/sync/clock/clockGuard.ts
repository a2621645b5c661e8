import { z } from 'zod';

import type { Rejected } from '../../domain';
import { createRetryTask } from '../scheduling/retryTask';
import type { SyncContext } from '../syncContext';
import { checkClock, type ClockReading } from './checkClock';

/** The clock belongs to the phone, so every user shares the reading. */
const READING_KEY = 'clockReading';
const READING_MAX_AGE_MS = 6 * 3_600_000;
const RECHECK_TIMEOUT_MS = 5000;

const readingSchema = z.object({ serverTimeMs: z.number(), deviceTimeMs: z.number() });

/** Keeps the server's last known time, and compares the phone's clock with it. */
export function createClockGuard(context: SyncContext) {
  const { backend, storage, clock, connection, timers, reportError } = context;
  let reading: ClockReading | null = null;
  const loading = loadReading().catch((error: unknown) => reportError('readClock', error));
  // The queue's own requests report a server that cannot be reached.
  const fetchTask = createRetryTask({ timers, connection, runAttempt: fetchReading });

  async function loadReading() {
    const value = await storage.getItem(READING_KEY);
    if (value !== null) reading = readingSchema.parse(JSON.parse(value));
  }

  function isReadingCurrent() {
    const nowMs = clock.getNowMs();
    if (!reading || checkClock(nowMs, reading)) return false;
    return Math.abs(nowMs - reading.deviceTimeMs) < READING_MAX_AGE_MS;
  }

  async function fetchReading() {
    await loading;
    if (isReadingCurrent()) return;
    const serverTimeMs = await connection.sendRequest(() => backend.fetchServerTime());
    reading = { serverTimeMs, deviceTimeMs: clock.getNowMs() };
    await storage
      .setItem(READING_KEY, JSON.stringify(reading))
      .catch((error: unknown) => reportError('writeClock', error));
  }

  /** Reads the server's time in the background, unless the last reading is recent. */
  function refreshReading() {
    if (connection.isOnline()) fetchTask.requestRun();
  }

  return {
    refreshReading,
    stopGuard: fetchTask.stopTask,
    /** Resolves with `null` when the clock may date an entry. Only a refusal waits for the server. */
    async checkNow(): Promise<Rejected | null> {
      await loading;
      if (checkClock(clock.getNowMs(), reading) && connection.isOnline()) {
        await Promise.allSettled([timers.applyTimeout(fetchTask.runNow(), RECHECK_TIMEOUT_MS)]);
      } else {
        refreshReading();
      }
      return checkClock(clock.getNowMs(), reading);
    },
  };
}
