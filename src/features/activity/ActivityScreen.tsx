import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  ChipRow,
  Divider,
  EmptyState,
  ErrorState,
  FilterChip,
  Header,
  NoMatchesState,
  Screen,
  ScreenList,
  Skeleton,
} from '../../components';
import type { ActivityEntry } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useSession';
import { getStaffName, t } from '../../i18n';
import { spacing } from '../../theme';
import { ActivityRow } from './ActivityRow';

const PAGE_SIZE = 40;
const ALL_STAFF = '';

function useActivityPages(libraryId: string, userId: string | null) {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: ['activity', libraryId, userId],
    queryFn: ({ pageParam }) =>
      backend.fetchActivityPage(libraryId, { userId, after: pageParam, pageSize: PAGE_SIZE }),
    initialPageParam: null as ActivityEntry | null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
  });
}

export function ActivityScreen() {
  const { library } = useLibrary();
  const isOnline = useIsOnline();
  const [staffId, setStaffId] = useState(ALL_STAFF);
  const query = useActivityPages(library.id, staffId || null);
  const entries = query.data?.pages.flat() ?? [];
  const staffOptions = [
    { value: ALL_STAFF, label: t('activity:allStaff') },
    ...Object.entries(library.staffNames).map(([value, label]) => ({ value, label })),
  ];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderEmptyState() {
    if (!query.data) {
      return query.isError || !isOnline ? (
        <ErrorState title={t('activity:needsInternet')} onRetry={() => query.refetch()} />
      ) : (
        <Skeleton />
      );
    }
    if (staffId !== ALL_STAFF) {
      return (
        <NoMatchesState
          message={t('activity:noStaffActivity', { name: getStaffName(library, staffId) })}
          clearLabel={t('activity:showAllStaff')}
          onClear={() => setStaffId(ALL_STAFF)}
        />
      );
    }
    return (
      <EmptyState
        illustration="clock"
        title={t('activity:empty.title')}
        message={t('activity:empty.message')}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={t('activity:title')} subtitle={t('activity:subtitle')} hasBackButton />
      }
    >
      {/* The list remounts when it fills, which would close the filter's sheet. */}
      <View style={styles.filter}>
        <ChipRow>
          <FilterChip
            label={t('activity:staffFilter')}
            options={staffOptions}
            value={staffId}
            onChange={setStaffId}
          />
        </ChipRow>
        {entries.length > 0 && (query.isRefetchError || !isOnline) && (
          <Banner tone="offline" message={t('activity:offline')} />
        )}
      </View>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <ActivityRow entry={item} entries={entries} />}
        ItemSeparatorComponent={Divider}
        refreshing={query.isRefetching}
        onRefresh={() => query.refetch()}
        onEndReached={loadNextPage}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && <Skeleton count={2} />}
            {query.isFetchNextPageError && (
              <Banner
                tone="error"
                message={t('activity:pageFailed')}
                action={{ label: t('common:retry'), onPress: loadNextPage }}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
