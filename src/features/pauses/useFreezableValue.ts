import { useState } from 'react';

/**
 * Follows `liveValue` until a form saves. A saved change makes its own preview invalid, which the
 * sheet must not show while it closes.
 */
export function useFreezableValue<Value>(liveValue: Value) {
  const [frozen, setFrozen] = useState<{ value: Value } | null>(null);

  /** The value follows `liveValue` again when `save` resolves with `false`. */
  async function saveFrozen(save: () => Promise<boolean>): Promise<boolean> {
    setFrozen({ value: liveValue });
    const isSaved = await save();
    if (!isSaved) setFrozen(null);
    return isSaved;
  }

  return [frozen ? frozen.value : liveValue, saveFrozen] as const;
}
