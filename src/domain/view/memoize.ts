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

const valuesBySource = new WeakMap<object, Map<string, unknown>>();

/** Like `memoize`, but keeps one value for each `name`, for a `source` that is asked several things. */
export function deriveOnce<Value>(source: object, name: string, computeValue: () => Value): Value {
  const values = valuesBySource.get(source) ?? new Map<string, unknown>();
  if (!values.has(name)) valuesBySource.set(source, values.set(name, computeValue()));
  return values.get(name) as Value;
}
