import type { ReactNode } from 'react';

import { useLanguage } from '../../hooks/useLanguage';
import { useSyncState } from '../../hooks/useSession';
import { RestoredScreen } from './RestoredScreen';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

/** Replaces the library's screens while its data on the server cannot be merged into this phone's. */
export function RecoveryGate({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const fetchBlock = useSyncState((state) => state.openLibrary?.fetchBlock);
  const hasView = useSyncState((state) => state.openLibrary?.status === 'ready');

  if (fetchBlock?.reason === 'restored' && hasView) {
    return <RestoredScreen key={language} sequenceNumber={fetchBlock.sequenceNumber} />;
  }
  if (fetchBlock?.reason === 'newerData' && !hasView)
    return <UpdateRequiredScreen key={language} />;
  return children;
}
