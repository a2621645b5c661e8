import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  EmptyState,
  Header,
  ListRow,
  Panel,
  RowGroup,
  Screen,
  ScreenList,
  SyncBanner,
} from '../../components';
import { formatRupees, joinDetails } from '../../domain';
import {
  CASH_PERMISSIONS,
  listClosings,
  listOpenDrawers,
  type ClosingDetail,
} from '../../domain/closings';
import { useAccess, useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { formatDate, getStaffName, t } from '../../i18n';
import { spacing } from '../../theme';
import { ClosingRow } from './ClosingRow';

function OpenDrawersPanel() {
  const { library, today } = useLibrary();
  const drawers = useLibraryQuery(listOpenDrawers);
  if (drawers.length === 0) return null;
  return (
    <Panel testID="open-drawers" label={t('closings:list.open')} style={styles.panel}>
      <RowGroup>
        {drawers.map(({ userId, sinceDate, entryCount, cashPaise }) => (
          <ListRow
            key={userId}
            title={getStaffName(library, userId)}
            titleVariant="rowTitle"
            subtitle={joinDetails([
              t('closings:list.since', { date: formatDate(sinceDate, today) }),
              t('closings:entryCount', { count: entryCount }),
            ])}
            trailing={formatRupees(cashPaise)}
          />
        ))}
      </RowGroup>
    </Panel>
  );
}

function renderClosing({ item }: { item: ClosingDetail }) {
  return <ClosingRow detail={item} />;
}

/** A member without `finance_view` has only their own closings on the phone. */
export function ClosingsScreen() {
  const canSeeFinance = useAccess('finance_view');
  const canClose = useAccess(CASH_PERMISSIONS);
  const details = useLibraryQuery(listClosings, useMember());
  const closeAction = { label: t('closings:title'), onPress: () => router.navigate('/close-day') };
  return (
    <Screen scrollable={false} header={<Header title={t('closings:list.title')} hasBackButton />}>
      <ScreenList
        data={details}
        keyExtractor={({ closing }) => closing.id}
        renderItem={renderClosing}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SyncBanner />
            {canSeeFinance && <OpenDrawersPanel />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="wallet"
            title={t('closings:list.empty.title')}
            message={t('closings:list.empty.message')}
            secondaryAction={canClose ? closeAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingTop: spacing.gutter },
  panel: { gap: 0, paddingBottom: spacing.xs },
});
