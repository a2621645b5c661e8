import { useEffect, useState } from 'react';

import { Banner } from '../../components';
import { useServices } from '../../hooks/useServices';
import { hasStoredQueue } from '../../sync';

/** Anyone can see the sign-in screen, so this names no account, library, student or amount. */
export function UnsyncedChangesBanner() {
  const { storage, reportError } = useServices();
  const [hasChanges, setHasChanges] = useState(false);

  useEffect(() => {
    hasStoredQueue(storage).then(setHasChanges, (error) => reportError('readQueue', error));
  }, [storage, reportError]);

  if (!hasChanges) return null;
  return (
    <Banner
      tone="warning"
      message="Some changes are only on this phone. Sign in with the account that made them, and keep Baithak installed until they are synced."
    />
  );
}
