import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps {
  header: ReactNode;
  /** A `Footer`. */
  footer?: ReactNode;
  /** Pass `false` for a body that holds its own list; the body then has no padding. */
  scrollable?: boolean;
  /** Pulling a `scrollable` body down calls it. It reports its own failures. */
  onRefresh?: () => Promise<void>;
  children: ReactNode;
}

export function Screen({ header, footer, scrollable = true, onRefresh, children }: ScreenProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={bodyContentStyle}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={handleRefresh}
                  colors={[colors.primary]}
                  tintColor={colors.primary}
                  progressBackgroundColor={colors.surface}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bodyContent: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});

export const bodyContentStyle = styles.bodyContent;

/** Spread onto the `FlashList` of a screen that is not `scrollable`. */
export const screenListProps = {
  contentContainerStyle: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // Rows that are mounted beyond the screen delay its first paint.
  drawDistance: 200,
  // FlashList anchors the first visible row by default, which hides rows inserted above it.
  maintainVisibleContentPosition: { disabled: true },
} as const;

/**
 * The `key` of a `FlashList` that can become empty while its screen is hidden. FlashList measures
 * hidden rows as 0 high, and its height estimate can round below 0, after which a list that was
 * empty never renders a row. Remounting discards the estimate.
 */
export function getListKey(rows: readonly unknown[]): string {
  return rows.length === 0 ? 'empty' : 'filled';
}
