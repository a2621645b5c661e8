import CalendarRange from 'lucide-react-native/icons/calendar-range';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Figure,
  Header,
  IconButton,
  Panel,
  Screen,
  SyncBanner,
  Text,
} from '../../components';
import { formatRupees, getMonthPeriod, getProfitOverview } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { listCategoryBreakdown, listModeBreakdown, t } from '../../i18n';
import { formatPeriodLabel } from '../../shared/periods/periodLabel';
import { PeriodSheet } from '../../shared/periods/PeriodSheet';
import { spacing } from '../../theme';
import { BreakdownBars } from '../expenses/BreakdownBars';
import { HeldMoneyNote } from '../heldMoney/HeldMoneyNote';
import { BillsToComeLine } from '../monthlyBills/BillsToComeLine';
import { PlanningPanel } from './PlanningPanel';
import { TrendPanel } from './TrendPanel';

function ResultBadge({ netProfitPaise }: { netProfitPaise: number }) {
  if (netProfitPaise < 0)
    return <Badge tone="error" icon={TrendingDown} label={t('profit:loss')} />;
  if (netProfitPaise > 0)
    return <Badge tone="success" icon={TrendingUp} label={t('profit:profit')} />;
  return <Badge label={t('profit:breakEven')} />;
}

export function ProfitScreen() {
  const today = useToday();
  const [period, setPeriod] = useState(() => getMonthPeriod(today));
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const { collections, expenses, netProfitPaise, trend } = useLibraryQuery(
    getProfitOverview,
    period,
  );
  const modeItems = listModeBreakdown(collections);
  const categoryItems = listCategoryBreakdown(expenses);
  const scaleItems = [...modeItems, ...categoryItems];

  return (
    <Screen
      header={
        <Header
          title={t('profit:title')}
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={CalendarRange}
              label={t('profit:changePeriod')}
              onPress={() => setIsPeriodSheetOpen(true)}
            />
          }
        >
          <View style={styles.result}>
            <Text variant="secondary" tone="onHeaderSecondary">
              {formatPeriodLabel(period, today)}
            </Text>
            <View testID="net-profit" style={styles.resultRow}>
              <Figure size="large" tone="onHeader" value={formatRupees(Math.abs(netProfitPaise))} />
              <ResultBadge netProfitPaise={netProfitPaise} />
            </View>
            <BillsToComeLine period={period} tone="onHeaderAccent" />
          </View>
        </Header>
      }
    >
      <SyncBanner />
      <Panel
        label={t('profit:collections')}
        trailing={<Text variant="amount">{formatRupees(collections.totalPaise)}</Text>}
      >
        <BreakdownBars items={modeItems} scaleItems={scaleItems} color="primary" />
        {modeItems.length === 0 && <Text variant="secondary">{t('profit:noCollections')}</Text>}
      </Panel>
      <Panel
        label={t('profit:expenses')}
        trailing={<Text variant="amount">{formatRupees(expenses.totalPaise)}</Text>}
      >
        <BreakdownBars items={categoryItems} scaleItems={scaleItems} color="accent" />
        {categoryItems.length === 0 && <Text variant="secondary">{t('profit:noExpenses')}</Text>}
      </Panel>
      <HeldMoneyNote />
      <TrendPanel key={period.endDate} months={trend} initialDate={period.endDate} />
      <PlanningPanel period={period} />
      <PeriodSheet
        isOpen={isPeriodSheetOpen}
        onClose={() => setIsPeriodSheetOpen(false)}
        period={period}
        onChange={setPeriod}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { marginVertical: -spacing.xs },
  resultRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
