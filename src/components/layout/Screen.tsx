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
