import { startTransition, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { PlanRow, type RowContent, type TileHandlers } from './PlanRow';
import { useScrollStep } from './useScrollStep';

/** About one screenful, mounted before the viewport has been measured. */
const INITIAL_ROW_COUNT = 11;
const OVERSCAN_ROW_COUNT = 4;
/** Columns mount in steps of this width, and one step beyond each edge of the window. */
const COLUMN_STEP_WIDTH = 120;

interface PlanViewportProps extends TileHandlers {
  rows: readonly RowContent[];
  rowHeight: number;
  contentWidth: number;
  windowWidth: number;
  resetKey: string | undefined;
  /** Under the rows. */
  children: ReactNode;
}

/**
 * Scrolls on both axes, and mounts the rows and columns that are in view. Every size is known, so it
 * needs none of the measuring passes that delay the first paint of a FlashList.
 */
export function PlanViewport({
  rows,
  rowHeight,
  contentWidth,
  windowWidth,
  resetKey,
  children,
  ...tileHandlers
}: PlanViewportProps) {
  const vertical = useScrollStep('y', rowHeight, resetKey);
  const horizontal = useScrollStep('x', COLUMN_STEP_WIDTH, resetKey);
  const [viewportHeight, setViewportHeight] = useState(0);

  const visibleCount = Math.ceil(viewportHeight / rowHeight) || INITIAL_ROW_COUNT;
  const overscanCount = viewportHeight > 0 ? OVERSCAN_ROW_COUNT : 0;
  const firstVisibleIndex = Math.min(vertical.step, Math.max(0, rows.length - visibleCount));
  const firstIndex = Math.max(0, firstVisibleIndex - overscanCount);
  const endIndex = firstVisibleIndex + visibleCount + overscanCount;
  // A row that leaves at one edge passes its key, and so its views, to the one that enters.
  const keyCount = Math.max(visibleCount, INITIAL_ROW_COUNT) + 2 * OVERSCAN_ROW_COUNT;
  // In the order of their keys, since a changed order would move the native views.
  const mountedRows = rows
    .slice(firstIndex, endIndex)
    .map((row, position) => {
      const rowIndex = firstIndex + position;
      return { key: rowIndex % keyCount, row, top: rowIndex * rowHeight };
    })
    .sort((first, second) => first.key - second.key);
  const offset = Math.min(horizontal.step * COLUMN_STEP_WIDTH, contentWidth - windowWidth);

  function handleLayout(height: number) {
    // A hidden tab measures 0. The rows beyond the first screenful must not delay its paint.
    if (height > 0) startTransition(() => setViewportHeight(height));
  }

  return (
    <ScrollView
      {...horizontal.scrollProps}
      horizontal
      scrollEnabled={contentWidth > windowWidth}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
    >
      <View style={{ width: contentWidth }}>
        <ScrollView
          {...vertical.scrollProps}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onLayout={({ nativeEvent }) => handleLayout(nativeEvent.layout.height)}
          style={styles.fill}
        >
          <View style={{ height: rows.length * rowHeight }}>
            {mountedRows.map(({ key, row, top }) => (
              <PlanRow
                key={key}
                {...tileHandlers}
                row={row}
                top={top}
                height={rowHeight}
                minLeft={offset - COLUMN_STEP_WIDTH}
                maxLeft={offset + windowWidth + COLUMN_STEP_WIDTH}
              />
            ))}
          </View>
          <View style={[styles.footer, { width: windowWidth }]}>{children}</View>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
