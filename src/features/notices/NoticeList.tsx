import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Badge, Banner, EmptyState, ErrorState, Panel, Skeleton, Text } from '../../components';
import { toLocalDate } from '../../domain';
import { useAccount, useIsOnline, usePreferences } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, t } from '../../i18n';
import { spacing, useColors } from '../../theme';
import { useNoticeCache, useNotices } from './useNotices';

export function NoticeList() {
  const colors = useColors();
  const today = useToday();
  const { preferences } = useAccount();
  const isOnline = useIsOnline();
  const notices = useNotices();
  const { isSuccess, isError, isRefetching, refetch } = useQuery({
    queryKey: ['noticeRefresh'],
    queryFn: useNoticeCache().fetchAllNotices,
  });
  const isUnreachable = isError || !isOnline;

  const readAtMs = usePreferences((state) => state.profile.noticesReadAtMs);
  // Notices keep their "New" badge until the user leaves the screen.
  const [initialReadAtMs] = useState(readAtMs);
  const newestAtMs = notices[0]?.publishedAtMs ?? 0;
  useEffect(() => {
    if (newestAtMs > readAtMs) preferences.updateProfile({ noticesReadAtMs: newestAtMs });
  }, [newestAtMs, preferences, readAtMs]);

  function renderEmptyState() {
    if (isUnreachable)
      return <ErrorState title={t('notices:loadFailed')} onRetry={() => refetch()} />;
    if (!isSuccess) return <Skeleton shape="panel" />;
    return (
      <EmptyState
        illustration="bell"
        title={t('notices:emptyTitle')}
        message={t('notices:emptyMessage')}
      />
    );
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefetching}
          onRefresh={() => refetch()}
          tintColor={colors.accent}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {notices.length === 0 && renderEmptyState()}
      {notices.length > 0 && isUnreachable && (
        <Banner tone="offline" message={t('notices:offline')} />
      )}
      {notices.map((notice) => (
        <Panel
          key={notice.id}
          label={notice.kind === 'update' ? t('notices:kind.update') : t('notices:kind.notice')}
          trailing={
            notice.publishedAtMs > initialReadAtMs && (
              <Badge tone="warning" label={t('notices:new')} />
            )
          }
        >
          <Text variant="rowTitle">{notice.title}</Text>
          <Text>{notice.body}</Text>
          <Text variant="secondary">
            {formatRelativeDate(toLocalDate(notice.publishedAtMs), today)}
          </Text>
        </Panel>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.gutter } });
