import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, EmptyState, IconButton, Panel, Text } from '../../components';
import { isDateInPeriod, type LocalDate, type TrendMonth } from '../../domain';
import { formatMonth, t } from '../../i18n';
import { spacing, useColors } from '../../theme';
import { TrendChart } from './TrendChart';
import { listTrendValues } from './trendSeries';

interface TrendPanelProps {
  months: readonly TrendMonth[];
  /** Its month is selected at first, or the last month if `months` lacks it. */
  initialDate: LocalDate;
}

export function TrendPanel({ months, initialDate }: TrendPanelProps) {
  const [selectedIndex, setSelectedIndex] = useState(() => {
    const index = months.findIndex(({ period }) => isDateInPeriod(initialDate, period));
    return index === -1 ? months.length - 1 : index;
  });
  const selectedMonth = months[selectedIndex];
  const hasAmounts = months.some((month) => month.incomePaise !== 0 || month.expensePaise !== 0);

  if (!hasAmounts || !selectedMonth) {
    return (
      <EmptyState
        illustration="chart"
        title={t('profit:trend.emptyTitle')}
        message={t('profit:trend.emptyMessage')}
      />
    );
  }
  return (
    <Panel label={t('profit:trend.title')} trailing={t('profit:trend.hint')}>
      <TrendChart months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Divider />
      <View style={styles.stepper}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.monthName}>
          {formatMonth(selectedMonth.period.startDate)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('profit:trend.previous')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('profit:trend.next')}
          disabled={selectedIndex === months.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <MonthValues month={selectedMonth} />
    </Panel>
  );
}

/** Also the chart's legend. */
function MonthValues({ month }: { month: TrendMonth }) {
  const colors = useColors();
  return (
    <View testID="trend-values" style={styles.values}>
      {listTrendValues(month).map(({ label, color, amountText }) => (
        <View key={label} accessible>
          <View style={styles.legend}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="secondary">{label}</Text>
          </View>
          <Text variant="amount">{amountText}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  monthName: { flex: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10 },
});
