import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Columns,
  EmptyState,
  Figure,
  Header,
  Screen,
  SearchField,
  SyncBanner,
} from '../../components';
import { formatRupees, getFeeHistory } from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { spacing } from '../../theme';
import { FeeFilterBar } from './FeeFilterBar';
import { InvoiceList } from './InvoiceList';
import { useFeeFilter, type FeeLink } from './useFeeFilter';

const addStudentAction = {
  label: 'Add Student',
  icon: UserPlus,
  onPress: () => router.push('/student/new'),
};

export function FeeHistoryScreen({ link }: { link: FeeLink }) {
  const { filter, updateFilter } = useFeeFilter(link);
  const listFilter = useDeferredValue(filter);
  const history = useLibraryQuery(getFeeHistory, listFilter);
  const { totalPaidPaise, totalDuePaise } = history;
  const hasInvoices = useLibrary().view.listRecords('invoices').length > 0;
  const canAddStudent = useAccess('students');

  if (!hasInvoices) {
    return (
      <Screen header={<Header title="Fee history" />}>
        <SyncBanner />
        <EmptyState
          illustration="receipt"
          title="No fees yet"
          message="Each admission and renewal gets an invoice here, with its payments and receipt."
          action={canAddStudent ? addStudentAction : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Fee history">
          <Columns>
            <Figure tone="onHeader" label="Total paid" value={formatRupees(totalPaidPaise)} />
            <Figure tone="onHeaderAccent" label="Total due" value={formatRupees(totalDuePaise)} />
          </Columns>
          <SearchField
            value={filter.searchText}
            onChangeText={(searchText) => updateFilter({ searchText })}
            placeholder="Name, mobile or receipt no."
          />
        </Header>
      }
    >
      <View style={styles.controls}>
        <SyncBanner />
        <FeeFilterBar
          period={filter.period}
          mode={filter.mode}
          status={filter.status}
          onChange={updateFilter}
        />
      </View>
      <InvoiceList history={history} filter={listFilter} onFilterChange={updateFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: spacing.gutter, paddingTop: 14, paddingBottom: 6 },
});
