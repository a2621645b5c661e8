export interface Lock {
  /** Runs `operation` after every operation that was passed earlier has settled. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<unknown>;
}

export function createLock(): Lock {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(operation) {
      const result = lastOperation.then(operation);
      lastOperation = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
    waitUntilIdle: () => lastOperation,
  };
}
