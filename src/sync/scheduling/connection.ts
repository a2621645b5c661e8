import type { Timers } from './timers';

/** Ends a call that outlives the backend's own timeout, so that nothing can stall the queue. */
const REQUEST_TIMEOUT_MS = 75_000;

export type Connection = ReturnType<typeof createConnection>;

/** The system can report no connection when there is one, so a response also counts as online. */
export function createConnection(timers: Timers, onChange: () => void) {
  let report = { isOnline: false };
  let hasResponse = false;
  let isClosed = false;

  function isOnline() {
    return report.isOnline || hasResponse;
  }

  function updateState(nextReport: typeof report, nextHasResponse: boolean) {
    const wasOnline = isOnline();
    report = nextReport;
    hasResponse = nextHasResponse;
    if (isOnline() !== wasOnline) onChange();
  }

  return {
    isOnline,
    setReportedOnline: (isOnline: boolean) => updateState({ isOnline }, false),
    /** Sends one request with a timeout. */
    async sendRequest<Response>(startRequest: () => Promise<Response>): Promise<Response> {
      if (isClosed) throw new Error('The sync client has stopped');
      const reportAtStart = report;
      let isSuccessful = false;
      try {
        const response = await timers.applyTimeout(startRequest(), REQUEST_TIMEOUT_MS);
        isSuccessful = true;
        return response;
      } finally {
        // A request that began before the latest report does not change the status.
        if (report === reportAtStart && !isClosed) updateState(report, isSuccessful);
      }
    },
    closeConnection() {
      isClosed = true;
    },
  };
}
