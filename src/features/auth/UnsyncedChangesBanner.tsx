import { useEffect, useState } from 'react';

import { Banner } from '../../components';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { hasStoredQueue } from '../../sync';

/** Anyone can see the sign-in screen, so this names no account, library, student or amount. */
export function UnsyncedChangesBanner() {
  const { storage, reportError } = useServices();
  const [hasChanges, setHasChanges] = useState(false);

  useEffect(() => {
    hasStoredQueue(storage).then(setHasChanges, (error) => reportError('readQueue', error));
  }, [storage, reportError]);

  if (!hasChanges) return null;
  return <Banner tone="warning" message={t('auth:unsyncedChanges')} />;
}
