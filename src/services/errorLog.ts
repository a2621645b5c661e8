import { z } from 'zod';

import type { Clock, ErrorLogService, KeyValueStorage } from './interfaces';

const STORAGE_KEY = 'errorLog/v1';
const MAX_ENTRY_COUNT = 50;
const MAX_FRAME_COUNT = 4;

const entriesSchema = z.array(
  z.object({ description: z.string(), lastAtMs: z.number(), count: z.number() }),
);

type LogEntry = z.infer<typeof entriesSchema>[number];

function listFunctionNames({ stack = '', message }: Error): string[] {
  const frames = stack.replace(message, '').matchAll(/^\s+at ([\w$.]+) \(/gm);
  return Array.from(frames, ([, functionName = '']) => functionName).slice(0, MAX_FRAME_COUNT);
}

/** An error's message can quote a record, and a storage key holds ids, so neither is kept. */
function describeError(operationName: string, error: unknown): string {
  const [operation] = operationName.split('/');
  if (!(error instanceof Error)) return `${operation}: ${typeof error}`;
  const code = 'code' in error && /^[\w/-]{1,60}$/.test(String(error.code)) ? ` ${error.code}` : '';
  return [`${operation}: ${error.name}${code}`, ...listFunctionNames(error)].join(' < ');
}

/** The last failures on this phone, without personal data. Repeats of one failure are counted. */
export function createErrorLog(storage: KeyValueStorage, clock: Clock): ErrorLogService {
  let entriesPromise: Promise<LogEntry[]> | undefined;

  function readEntries(): Promise<LogEntry[]> {
    entriesPromise ??= storage
      .getItem(STORAGE_KEY)
      .then((value) => entriesSchema.parse(JSON.parse(value ?? '[]')))
      // A damaged log starts again.
      .catch(() => []);
    return entriesPromise;
  }

  async function appendEntry(previous: Promise<LogEntry[]>, description: string) {
    const lastAtMs = clock.getNowMs();
    const entries = await previous;
    const repeated = entries.find((entry) => entry.description === description);
    const entry = { description, lastAtMs, count: (repeated?.count ?? 0) + 1 };
    const nextEntries = [entry, ...entries.filter((other) => other !== repeated)];
    const keptEntries = nextEntries.slice(0, MAX_ENTRY_COUNT);
    // Reporting a failed write would recurse. The entries stay in memory for the next write.
    await storage.setItem(STORAGE_KEY, JSON.stringify(keptEntries)).catch(() => undefined);
    return keptEntries;
  }

  return {
    async addError(operationName, error) {
      entriesPromise = appendEntry(readEntries(), describeError(operationName, error));
      await entriesPromise;
    },

    async listLines() {
      return (await readEntries()).map(
        ({ description, lastAtMs, count }) =>
          `${new Date(lastAtMs).toISOString()} x${count} ${description}`,
      );
    },
  };
}
