import { useState } from 'react';

import { Header, Screen, TabStrip } from '../../components';
import { NoticeList } from './NoticeList';
import { OfferList } from './OfferList';

const TABS = [
  { value: 'notices', label: 'Notices' },
  { value: 'offers', label: 'Offers' },
] as const;

export function NoticesScreen() {
  const [tab, setTab] = useState<'notices' | 'offers'>('notices');
  return (
    <Screen scrollable={false} header={<Header title="Notices & offers" hasBackButton />}>
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'notices' ? <NoticeList /> : <OfferList />}
    </Screen>
  );
}
