export function hasSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/**
 * Keeps the last result for each `source`, such as a ledger or a list of records, for as long as
 * that object lives. The other parameters are compared by identity.
 */
export function memoize<Source extends object, Parameters extends unknown[], Result>(
  computeResult: (source: Source, ...parameters: Parameters) => Result,
): (source: Source, ...parameters: Parameters) => Result {
  const entries = new WeakMap<Source, { parameters: Parameters; result: Result }>();
  return function getResult(source, ...parameters) {
    const entry = entries.get(source);
    if (entry && hasSameItems(entry.parameters, parameters)) return entry.result;
    const result = computeResult(source, ...parameters);
    entries.set(source, { parameters, result });
    return result;
  };
}
