import { useState } from 'react';

import { Banner, Button, Columns, Panel, useConfirm } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';

export function DamagedValuesPanel({ libraryId }: { libraryId: string }) {
  const { reportError } = useServices();
  const shareText = useShareText();
  const { sync } = useAccount();
  const requestConfirmation = useConfirm();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function shareValues() {
    setFailureMessage(null);
    const isShared = await shareText(sync.listDamagedValues(libraryId).join('\n\n'));
    if (!isShared) setFailureMessage(t('syncStatus:damaged.shareFailed'));
  }

  async function removeValues() {
    const isConfirmed = await requestConfirmation({
      title: t('syncStatus:damaged.title'),
      message: t('syncStatus:damaged.message'),
      confirmLabel: t('syncStatus:damaged.clear'),
      cancelLabel: t('syncStatus:keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await sync.removeDamagedValues(libraryId);
    } catch (error) {
      reportError('removeDamagedValues', error);
      setFailureMessage(t('shell:storageFailure'));
    }
  }

  return (
    <Panel tone="error">
      <Banner tone="error" message={t('syncStatus:problem.damaged')} />
      <Columns>
        <Button variant="outline" label={t('syncStatus:damaged.share')} onPress={shareValues} />
        <Button variant="outline" label={t('syncStatus:damaged.clear')} onPress={removeValues} />
      </Columns>
      {failureMessage && <Banner tone="error" message={failureMessage} />}
    </Panel>
  );
}
