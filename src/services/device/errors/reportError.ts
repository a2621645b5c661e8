export const RECOVERED_ERROR_PREFIX = 'Recovered from a failure in';

export function reportError(operationName: string, error: unknown): void {
  console.warn(`${RECOVERED_ERROR_PREFIX} ${operationName}:`, error);
}
