import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Columns, IconButton, Text } from '../../components';
import { getMonthPeriod, type Period } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatMonth, formatShortMonthName, t } from '../../i18n';

const PAGE_MONTH_COUNT = 12;

/** Offsets from the last month of a page. */
const MONTH_OFFSET_ROWS = [
  [-11, -10, -9, -8],
  [-7, -6, -5, -4],
  [-3, -2, -1, 0],
];

interface MonthGridProps {
  period: Period | null;
  onChange: (month: Period) => void;
}

/** Twelve months at a time. The first page ends with the current month. */
export function MonthGrid({ period, onChange }: MonthGridProps) {
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);

  function getMonth(monthOffset: number): Period {
    return getMonthPeriod(today, monthOffset - pageIndex * PAGE_MONTH_COUNT);
  }

  function renderMonth(monthOffset: number) {
    const month = getMonth(monthOffset);
    return (
      <Chip
        key={monthOffset}
        role="radio"
        label={formatShortMonthName(month.startDate)}
        aria-label={formatMonth(month.startDate)}
        isSelected={period?.startDate === month.startDate && period.endDate === month.endDate}
        onPress={() => onChange(month)}
      />
    );
  }

  return (
    <View>
      <View style={styles.pageRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('periods:earlierMonths')}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Text variant="secondaryStrong" align="center" aria-live="polite" style={styles.pageTitle}>
          {`${formatMonth(getMonth(1 - PAGE_MONTH_COUNT).startDate)} – ${formatMonth(getMonth(0).startDate)}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('periods:laterMonths')}
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('periods:month')}>
        {MONTH_OFFSET_ROWS.map((monthOffsets, rowIndex) => (
          <Columns key={rowIndex}>{monthOffsets.map(renderMonth)}</Columns>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pageRow: { flexDirection: 'row', alignItems: 'center' },
  pageTitle: { flex: 1 },
});
