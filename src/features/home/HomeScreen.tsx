import { router, useIsFocused } from 'expo-router';
import { Fragment, useDeferredValue, useState, type ComponentType } from 'react';

import {
  EmptyState,
  LibraryLoadingState,
  Screen,
  SyncBanner,
  useAndroidBack,
} from '../../components';
import type { DashboardCardKey } from '../../domain';
import { useIsLoaded } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { FirstSeatOfferCard } from '../enquiries/SeatOfferCard';
import { FollowUpCard } from '../followUp/FollowUpCard';
import { FeesCard, ProfitCard, SeatsCard, StudentsCard } from './figureCards';
import { HomeHeader } from './HomeHeader';
import { SetupGuide } from './SetupGuide';
import { StudentResults } from './StudentResults';
import { TodayCard } from './TodayCard';
import { useDashboardCards } from './useDashboardCards';

const CARD_COMPONENTS: Record<DashboardCardKey, ComponentType> = {
  today: TodayCard,
  seats: SeatsCard,
  students: StudentsCard,
  fees: FeesCard,
  profit: ProfitCard,
  followUp: FollowUpCard,
};

/** These fill a phone's screen. The others mount in a second render. */
const FIRST_CARD_COUNT = 3;

function DashboardCards() {
  const cardLimit = useDeferredValue(Infinity, FIRST_CARD_COUNT);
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
  return visibleCards.slice(0, cardLimit).map(({ key }) => {
    const Card = CARD_COMPONENTS[key];
    return (
      <Fragment key={key}>
        <Card />
        {key === 'seats' && <FirstSeatOfferCard />}
      </Fragment>
    );
  });
}

/** Home renders as soon as the desk is ready, before the archive has loaded. */
export function HomeScreen() {
  const hasView = useIsLoaded('desk');
  const [searchText, setSearchText] = useState('');
  const isSearching = hasView && searchText.trim() !== '';
  const clearSearch = () => setSearchText('');
  useAndroidBack(useIsFocused() && isSearching, clearSearch);

  function renderBody() {
    if (!hasView) return <LibraryLoadingState shape="panel" />;
    if (isSearching) return <StudentResults searchText={searchText} onClear={clearSearch} />;
    return (
      <>
        <SyncBanner />
        <SetupGuide />
        <DashboardCards />
      </>
    );
  }

  return (
    <Screen
      scrollable={!isSearching}
      header={
        <HomeHeader searchText={searchText} isSearching={isSearching} onSearch={setSearchText} />
      }
    >
      {renderBody()}
    </Screen>
  );
}
