import { router, useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { SeatsScreen, type SeatsLink } from '../../../src/features/seats/SeatsScreen';
import { t } from '../../../src/i18n';

export default function SeatsRoute() {
  const link = useLocalSearchParams<SeatsLink>();
  return (
    <LibraryGate
      title={t('seats:title')}
      dataScope="desk"
      requirement="seats"
      isTab
      skeletonShape="panel"
    >
      <SeatsScreen link={link} onLinkChange={(changes) => router.setParams(changes)} />
    </LibraryGate>
  );
}
