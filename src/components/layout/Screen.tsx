import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { spacing, useColors } from '../../theme';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps {
  header: ReactNode;
  /** A `Footer`. */
  footer?: ReactNode;
  /** Pass `false` for a body that holds its own list; the body then has no padding. */
  scrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrollable = true,
  refreshControl,
  children,
}: ScreenProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={refreshControl}
            contentContainerStyle={bodyContentStyle}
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
  // FlashList anchors the first visible row by default, which hides rows inserted above it.
  maintainVisibleContentPosition: { disabled: true },
} as const;
