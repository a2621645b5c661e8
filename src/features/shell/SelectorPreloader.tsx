import { useEffect } from 'react';

import { prepareSelectors } from '../../domain';
import { runSteps } from '../../eventLoop/runSteps';
import { useLibrary } from '../../hooks/useLibrary';

/** Keeps the work that grows with the archive out of the first search and the first Fee History. */
export function SelectorPreloader() {
  const { view, today } = useLibrary();

  useEffect(() => {
    const controller = new AbortController();
    void runSteps(prepareSelectors(view, today), controller.signal);
    return () => controller.abort();
  }, [view, today]);

  return null;
}
