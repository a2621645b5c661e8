import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Divider,
  EmptyState,
  Header,
  NoMatchesState,
  Screen,
  ScreenList,
  SearchField,
  StudentListRow,
  SyncBanner,
} from '../../components';
import { formatRupees, HELD_KINDS, joinDetails } from '../../domain';
import {
  getHeldOverview,
  searchHolders,
  sumHeldBalances,
  type Holder,
} from '../../domain/heldMoney';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { openHeldMoney } from './heldMoneyNavigation';
import { HeldTotals } from './HeldTotals';

function HolderRow({ student, balances }: Holder) {
  const canOpen = useAccess('fees');
  const phrases = HELD_KINDS.filter((kind) => balances[kind] > 0).map((kind) =>
    t(`heldMoney:balance.${kind}`, { amount: formatRupees(balances[kind]) }),
  );
  return (
    <StudentListRow
      student={student}
      subtitle={joinDetails(phrases)}
      trailing={formatRupees(sumHeldBalances(balances))}
      onPress={canOpen ? () => openHeldMoney(student.id) : undefined}
    >
      {student.leftAt !== null && <Badge tone="warning" label={t('heldMoney:list.left')} />}
    </StudentListRow>
  );
}

export function DepositsScreen() {
  const [searchText, setSearchText] = useState('');
  const { holders, totals } = useLibraryQuery(getHeldOverview);
  const matches = useLibraryQuery(searchHolders, searchText);
  const title = t('heldMoney:list.title');

  if (holders.length === 0) {
    return (
      <Screen header={<Header title={title} hasBackButton />}>
        <SyncBanner />
        <EmptyState
          illustration="receipt"
          title={t('heldMoney:list.emptyTitle')}
          message={t('heldMoney:list.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={title}
          subtitle={t('common:studentCount', { count: holders.length })}
          hasBackButton
        >
          <HeldTotals balances={totals} />
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('heldMoney:list.search')}
          />
        </Header>
      }
    >
      <View style={styles.banner}>
        <SyncBanner />
      </View>
      <ScreenList
        data={matches}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <HolderRow {...item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatchesState query={searchText} onClear={() => setSearchText('')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
