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
} from '../../../components';
import { formatRupees, getFeeHistory, hasAnyInvoice } from '../../../domain';
import { useAccess, useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { FeeFilterBar } from './FeeFilterBar';
import { InvoiceList } from './InvoiceList';
import { useFeeFilter, type FeeLink } from './useFeeFilter';

export function FeeHistoryScreen({ link }: { link: FeeLink }) {
  const { filter, updateFilter } = useFeeFilter(link);
  const listFilter = useDeferredValue(filter);
  const history = useLibraryQuery(getFeeHistory, listFilter);
  const { totalPaidPaise, totalDuePaise } = history;
  const hasInvoices = useLibraryQuery(hasAnyInvoice);
  const canAddStudent = useAccess('students');

  if (!hasInvoices) {
    const addStudentAction = {
      label: t('fees:history.addStudent'),
      icon: UserPlus,
      onPress: () => router.push('/student/new'),
    };
    return (
      <Screen header={<Header title={t('fees:history.title')} />}>
        <SyncBanner />
        <EmptyState
          illustration="receipt"
          title={t('fees:history.emptyTitle')}
          message={t('fees:history.emptyMessage')}
          action={canAddStudent ? addStudentAction : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={t('fees:history.title')}>
          <Columns>
            <Figure
              tone="onHeader"
              label={t('fees:history.totalPaid')}
              value={formatRupees(totalPaidPaise)}
            />
            <Figure
              tone="onHeaderAccent"
              label={t('fees:history.totalDue')}
              value={formatRupees(totalDuePaise)}
            />
          </Columns>
          <SearchField
            value={filter.searchText}
            onChangeText={(searchText) => updateFilter({ searchText })}
            placeholder={t('fees:history.search')}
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
