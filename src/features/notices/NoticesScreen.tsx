import { useState } from 'react';

import { Header, Screen, TabStrip } from '../../components';
import { t } from '../../i18n';
import { NoticeList } from './NoticeList';
import { OfferList } from './OfferList';

export function NoticesScreen() {
  const [tab, setTab] = useState<'notices' | 'offers'>('notices');
  const tabs = [
    { value: 'notices', label: t('notices:tab.notices') },
    { value: 'offers', label: t('notices:tab.offers') },
  ] as const;
  return (
    <Screen scrollable={false} header={<Header title={t('notices:title')} hasBackButton />}>
      <TabStrip tabs={tabs} value={tab} onChange={setTab} />
      {tab === 'notices' ? <NoticeList /> : <OfferList />}
    </Screen>
  );
}
