import { useState } from 'react';

/**
 * Returns `value`, or its last non-null value. A screen or sheet can render once more while it
 * closes after a sign-out or a revocation.
 */
export function useRetainedValue<Value extends object>(
  value: Value | null,
  valueName: string,
): Value {
  const [retained, setRetained] = useState(value);
  if (value !== null && value !== retained) setRetained(value);
  const result = value ?? retained;
  if (!result) throw new Error(`${valueName} is null on the first render of its consumer`);
  return result;
}
