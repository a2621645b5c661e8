import { router } from 'expo-router';
import type { ComponentType } from 'react';

import { EmptyState, LibraryLoadingState, Screen, SyncBanner } from '../../components';
import type { DashboardCardKey } from '../../domain';
import { useSyncState } from '../../hooks/useSession';
import { t } from '../../i18n';
import { FollowUpCard } from '../followUp/FollowUpCard';
import { FeesCard, ProfitCard, SeatsCard, StudentsCard } from './figureCards';
import { HomeHeader } from './HomeHeader';
import { SetupGuide } from './SetupGuide';
import { useDashboardCards } from './useDashboardCards';

const CARD_COMPONENTS: Record<DashboardCardKey, ComponentType> = {
  seats: SeatsCard,
  students: StudentsCard,
  fees: FeesCard,
  profit: ProfitCard,
  followUp: FollowUpCard,
};

function DashboardCards() {
  const { cards } = useDashboardCards();
  const visibleCards = cards.filter((card) => card.isVisible);

  if (cards.length === 0) {
    return (
      <EmptyState
        illustration="desk"
        title={t('home:noCards.title')}
        message={t('home:noCards.message')}
        secondaryAction={{
          label: t('home:noCards.action'),
          onPress: () => router.navigate('/more'),
        }}
      />
    );
  }
  if (visibleCards.length === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t('home:allHidden.title')}
        message={t('home:allHidden.message')}
        secondaryAction={{
          label: t('home:allHidden.action'),
          onPress: () => router.push('/customise-home'),
        }}
      />
    );
  }
  return visibleCards.map(({ key }) => {
    const Card = CARD_COMPONENTS[key];
    return <Card key={key} />;
  });
}

/** Home renders as soon as the desk is ready, before the archive has loaded. */
export function HomeScreen() {
  const hasView = useSyncState((state) => Boolean(state.openLibrary?.view));
  return (
    <Screen header={<HomeHeader />}>
      {hasView ? (
        <>
          <SyncBanner />
          <SetupGuide />
          <DashboardCards />
        </>
      ) : (
        <LibraryLoadingState shape="panel" />
      )}
    </Screen>
  );
}
