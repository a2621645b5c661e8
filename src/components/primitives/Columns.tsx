import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface ColumnsProps {
  /** Each direct child gets one column; a fragment counts as one child. */
  children: ReactNode;
  gap?: number;
  align?: 'stretch' | 'center';
}

/** Lays its children out in a row, in equal widths. */
export function Columns({ children, gap = spacing.sm, align = 'stretch' }: ColumnsProps) {
  return (
    <View style={[styles.row, { gap, alignItems: align }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
