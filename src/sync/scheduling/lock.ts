export function createLock() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return {
    /** Runs `operation` after every operation that was passed earlier has settled. */
    runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
      const result = lastOperation.then(operation);
      lastOperation = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
    waitUntilIdle: () => lastOperation,
  };
}
