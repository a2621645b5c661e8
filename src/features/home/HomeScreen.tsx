import { router } from 'expo-router';
import type { ComponentType } from 'react';

import { EmptyState, LibraryLoadingState, Screen, SyncBanner } from '../../components';
import type { DashboardCardKey } from '../../domain';
import { useSyncState } from '../../hooks/useSession';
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
        title="Your work is under More"
        message="The owner chooses what each manager can see and do."
        secondaryAction={{ label: 'Open More', onPress: () => router.navigate('/more') }}
      />
    );
  }
  if (visibleCards.length === 0) {
    return (
      <EmptyState
        illustration="chart"
        title="Every card is hidden"
        message="Choose the figures that you want to see here."
        secondaryAction={{ label: 'Choose cards', onPress: () => router.push('/customise-home') }}
      />
    );
  }
  return visibleCards.map(({ key }) => {
    const Card = CARD_COMPONENTS[key];
    return <Card key={key} />;
  });
}

/** Unlike the other screens, Home renders from the partial view, before the history has loaded. */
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
