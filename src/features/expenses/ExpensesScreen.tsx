import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  Footer,
  Header,
  IconButton,
  Panel,
  Screen,
  ScreenList,
  SyncBanner,
  Text,
} from '../../components';
import { formatRupees, getExpenseList, isDateInPeriod, type Expense } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { listCategoryBreakdown, t } from '../../i18n';
import { formatPeriodLabel } from '../../shared/periods/periodLabel';
import { PeriodPicker } from '../../shared/periods/PeriodPicker';
import { spacing } from '../../theme';
import { OpenBillsPanel } from '../monthlyBills/OpenBillsPanel';
import { BreakdownBars } from './BreakdownBars';
import { ExpenseRow } from './ExpenseRow';
import { useExpensePeriod } from './useExpensePeriod';

function renderExpense({ item }: { item: Expense }) {
  return <ExpenseRow expense={item} />;
}

export function ExpensesScreen() {
  const { period, setPeriod } = useExpensePeriod();
  const { expenses, totals } = useLibraryQuery(getExpenseList, period);
  const today = useToday();
  const periodLabel = formatPeriodLabel(period, today);
  const spentText = t('expenses:spentIn', { period: periodLabel });
  const totalText = formatRupees(totals.totalPaise);

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={t('expenses:title')}
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={CalendarSync}
              label={t('monthlyBills:title')}
              onPress={() => router.push('/monthly-bills')}
            />
          }
        >
          <PeriodPicker period={period} onChange={setPeriod} />
        </Header>
      }
      footer={
        <Footer>
          <Button
            variant="accent"
            icon={Plus}
            label={t('expenses:add')}
            onPress={() => router.push('/expense')}
          />
        </Footer>
      }
    >
      <ScreenList
        // The key resets the scroll position when the period changes.
        key={`${period.startDate} ${period.endDate}`}
        data={expenses}
        keyExtractor={({ id }) => id}
        renderItem={renderExpense}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.summary}>
            <SyncBanner />
            {isDateInPeriod(today, period) && <OpenBillsPanel />}
            {expenses.length > 0 && (
              <Panel>
                <View accessible role="group" aria-label={`${spentText}: ${totalText}`}>
                  <Text variant="heading">{totalText}</Text>
                  <Text variant="secondary">{spentText}</Text>
                </View>
                <BreakdownBars items={listCategoryBreakdown(totals)} color="accent" />
              </Panel>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="wallet"
            title={t('expenses:empty.title')}
            message={t('expenses:empty.message', { period: periodLabel })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.gutter, paddingBottom: spacing.sm },
});
