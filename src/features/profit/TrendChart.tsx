import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '../../components';
import type { TrendMonth } from '../../domain';
import { formatShortMonthName } from '../../i18n';
import { createThemedStyles, spacing, textVariants, useColors } from '../../theme';
import { calculateChartAxis, formatAxisAmount } from './chartAxis';
import { describeTrendMonth, listTrendValues } from './trendSeries';

const SVG_HEIGHT = 164;
const PLOT_INSET = 8;
const AXIS_WIDTH = 52;
const BAR_GAP = 1;
/** The three bars of a month take three of its four slots. */
const MONTH_SLOT_COUNT = 4;
/** Keeps an amount visible that is small beside the largest one. */
const MINIMUM_BAR_HEIGHT = 1.5;

interface TrendChartProps {
  months: readonly TrendMonth[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The plot is one touch target, because six of 48 dp do not fit beside the axis on a phone. */
export function TrendChart({ months, selectedIndex, onSelect }: TrendChartProps) {
  const styles = useStyles();
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const { minimumPaise, maximumPaise, ticksPaise } = calculateChartAxis(
    months.flatMap(listTrendValues).map(({ amountPaise }) => amountPaise),
  );
  const monthWidth = plotWidth / months.length;
  const slotWidth = monthWidth / MONTH_SLOT_COUNT;

  function calculateY(amountPaise: number): number {
    const fraction = (maximumPaise - amountPaise) / (maximumPaise - minimumPaise);
    return PLOT_INSET + fraction * (SVG_HEIGHT - 2 * PLOT_INSET);
  }

  function selectTouchedMonth({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor(nativeEvent.locationX / monthWidth);
    if (months[index]) onSelect(index);
  }

  function renderBars(month: TrendMonth, monthIndex: number) {
    return listTrendValues(month).map(({ label, color, amountPaise }, barIndex) => {
      if (amountPaise === 0) return null;
      const zeroY = calculateY(0);
      const height = Math.max(MINIMUM_BAR_HEIGHT, Math.abs(calculateY(amountPaise) - zeroY));
      return (
        <Rect
          key={`${monthIndex}/${label}`}
          x={monthIndex * monthWidth + (barIndex + 0.5) * slotWidth + BAR_GAP / 2}
          y={amountPaise > 0 ? zeroY - height : zeroY}
          width={slotWidth - BAR_GAP}
          height={height}
          fill={colors[color]}
        />
      );
    });
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticksPaise.map((tickPaise) => (
          <Text
            key={tickPaise}
            variant="caption"
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.tick, { top: calculateY(tickPaise) }]}
          >
            {formatAxisAmount(tickPaise)}
          </Text>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={months.map(describeTrendMonth).join('. ')}
        style={styles.plot}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedMonth}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {plotWidth > 0 && (
          <View style={styles.drawing}>
            <Svg width={plotWidth} height={SVG_HEIGHT}>
              <Rect
                x={selectedIndex * monthWidth}
                width={monthWidth}
                height={SVG_HEIGHT}
                fill={colors.background}
              />
              {ticksPaise.map((tickPaise) => (
                <Line
                  key={tickPaise}
                  x2={plotWidth}
                  y1={calculateY(tickPaise)}
                  y2={calculateY(tickPaise)}
                  stroke={tickPaise === 0 ? colors.outlineStrong : colors.outline}
                />
              ))}
              {months.flatMap(renderBars)}
            </Svg>
          </View>
        )}
        <View style={styles.months}>
          {months.map(({ period }, index) => (
            <Text
              key={period.startDate}
              variant={index === selectedIndex ? 'captionStrong' : 'caption'}
              align="center"
              numberOfLines={1}
              style={[styles.monthName, index === selectedIndex && styles.selectedMonthName]}
            >
              {formatShortMonthName(period.startDate)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', gap: spacing.xs, marginLeft: -spacing.lg },
  axis: { width: AXIS_WIDTH },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -textVariants.caption.lineHeight / 2,
  },
  plot: { flex: 1 },
  // `locationX` is relative to the touched view, so the plot's children take no touches.
  drawing: { position: 'absolute', pointerEvents: 'none' },
  months: { flexDirection: 'row', paddingTop: SVG_HEIGHT, pointerEvents: 'none' },
  monthName: { flex: 1, paddingVertical: spacing.xs },
  selectedMonthName: { backgroundColor: colors.background },
}));
