import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Columns, IconButton, Text } from '../../components';
import { formatMonth, formatMonthName, getMonthPeriod, type Period } from '../../domain';
import { useToday } from '../../hooks/useToday';

const MONTH_OFFSET_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
  [8, 9, 10, 11],
];

interface MonthGridProps {
  period: Period | null;
  onChange: (month: Period) => void;
}

/** The months of one year. Those after the current month are disabled. */
export function MonthGrid({ period, onChange }: MonthGridProps) {
  const today = useToday();
  const [year, setYear] = useState(Number((period?.endDate ?? today).slice(0, 4)));

  function renderMonth(monthOffset: number) {
    const month = getMonthPeriod(`${year}-01-01`, monthOffset);
    return (
      <Chip
        key={monthOffset}
        role="radio"
        label={formatMonthName(month.startDate).slice(0, 3)}
        aria-label={formatMonth(month.startDate)}
        isSelected={period?.startDate === month.startDate && period.endDate === month.endDate}
        disabled={month.startDate > today}
        onPress={() => onChange(month)}
      />
    );
  }

  return (
    <View>
      <View style={styles.yearRow}>
        <IconButton icon={ChevronLeft} label="Previous year" onPress={() => setYear(year - 1)} />
        <Text variant="rowTitle" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next year"
          disabled={`${year + 1}-01-01` > today}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label="Month">
        {MONTH_OFFSET_ROWS.map((monthOffsets, rowIndex) => (
          <Columns key={rowIndex}>{monthOffsets.map(renderMonth)}</Columns>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
