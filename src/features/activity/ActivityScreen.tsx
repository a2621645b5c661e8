import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Banner,
  ChipRow,
  Divider,
  EmptyState,
  ErrorState,
  FilterChip,
  Header,
  ListRow,
  NoMatchesState,
  Screen,
  screenListProps,
  Skeleton,
  Text,
} from '../../components';
import type { ActivityEntry } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useSyncState } from '../../hooks/useSession';
import { formatInstant, getStaffName } from '../../i18n';
import { spacing } from '../../theme';
import { getMutationIcon } from '../syncStatus/entryIcons';
import { describeActivity } from './describeActivity';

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

function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { view, library, today } = useLibrary();
  const { title, details } = describeActivity(entry, view);
  const student = view.getRecord('students', entry.details.studentId);
  return (
    <ListRow
      icon={getMutationIcon(entry.type)}
      title={title}
      subtitle={details}
      onPress={student && (() => router.push(`/student/${student.id}`))}
    >
      <Text variant="caption" tone="secondary">
        {getStaffName(library, entry.userId)} · {formatInstant(entry.serverTimeMs, today)}
      </Text>
      {!entry.isAccepted && <Badge tone="error" label="Not saved" />}
    </ListRow>
  );
}

export function ActivityScreen() {
  const { library } = useLibrary();
  const isOnline = useSyncState((state) => state.isOnline);
  const [staffId, setStaffId] = useState(ALL_STAFF);
  const query = useActivityPages(library.id, staffId || null);
  const entries = query.data?.pages.flat() ?? [];
  const staffOptions = [
    { value: ALL_STAFF, label: 'All staff' },
    ...Object.entries(library.staffNames).map(([value, label]) => ({ value, label })),
  ];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderEmptyState() {
    if (!query.data) {
      return query.isError || !isOnline ? (
        <ErrorState title="This needs the internet" onRetry={() => query.refetch()} />
      ) : (
        <Skeleton />
      );
    }
    if (staffId !== ALL_STAFF) {
      return (
        <NoMatchesState
          message={`${getStaffName(library, staffId)} has not changed anything yet.`}
          clearLabel="Show all staff"
          onClear={() => setStaffId(ALL_STAFF)}
        />
      );
    }
    return (
      <EmptyState
        illustration="clock"
        title="No activity yet"
        message="Every admission, payment and correction will be listed here, with who made it."
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title="Activity"
          subtitle="Who changed what, and when it reached the server"
          hasBackButton
        />
      }
    >
      <FlashList
        {...screenListProps}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <ActivityRow entry={item} />}
        ItemSeparatorComponent={Divider}
        refreshing={query.isRefetching}
        onRefresh={() => query.refetch()}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={styles.filter}>
            <ChipRow>
              <FilterChip
                label="Staff member"
                options={staffOptions}
                value={staffId}
                onChange={setStaffId}
              />
            </ChipRow>
            {entries.length > 0 && (query.isRefetchError || !isOnline) && (
              <Banner tone="offline" message="Offline · newer activity may be missing" />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && <Skeleton count={2} />}
            {query.isFetchNextPageError && (
              <Banner
                tone="error"
                message="Could not load older activity."
                action={{ label: 'Retry', onPress: loadNextPage }}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { gap: spacing.sm, paddingTop: spacing.lg } });
