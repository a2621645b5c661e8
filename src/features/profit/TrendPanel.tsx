import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Panel, Text } from '../../components';
import { formatMonth, type TrendMonth } from '../../domain';
import { spacing, useColors } from '../../theme';
import { TrendChart } from './TrendChart';
import { listTrendValues } from './trendSeries';

export function TrendPanel({ months }: { months: readonly TrendMonth[] }) {
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selectedMonth = months[selectedIndex];
  const hasAmounts = months.some((month) => month.incomePaise !== 0 || month.expensePaise !== 0);

  if (!hasAmounts) {
    return (
      <Panel label="Last six months">
        <Text variant="secondary">The chart appears once you collect a fee or add an expense.</Text>
      </Panel>
    );
  }
  return (
    <Panel label="Last six months" trailing="Tap a month">
      <TrendChart months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Divider />
      {selectedMonth && <MonthValues month={selectedMonth} />}
    </Panel>
  );
}

/** Also the chart's legend. */
function MonthValues({ month }: { month: TrendMonth }) {
  const colors = useColors();
  return (
    <View testID="trend-values" style={styles.monthValues}>
      <Text variant="secondaryStrong">{formatMonth(month.period.startDate)}</Text>
      <View style={styles.values}>
        {listTrendValues(month).map(({ label, color, amountText }) => (
          <View key={label} accessible>
            <View style={styles.legend}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="secondary">{label}</Text>
            </View>
            <Text variant="rowTitle">{amountText}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  monthValues: { gap: spacing.xs },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10 },
});
