import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';

interface ColumnsProps {
  /** Each direct child gets one column; a fragment counts as one child. */
  children: ReactNode;
  gap?: number;
  align?: 'stretch' | 'center';
}

function isButton(child: ReactElement): child is ReactElement<ButtonProps> {
  return child.type === Button;
}

function stretchButton(button: ReactElement<ButtonProps>) {
  return cloneElement(button, { style: [styles.button, button.props.style] });
}

/** Lays its children out in a row, in equal widths. A row of buttons also has one height. */
export function Columns({ children, gap = spacing.sm, align = 'stretch' }: ColumnsProps) {
  const elements = Children.toArray(children).filter(isValidElement);
  const isButtonRow = elements.every(isButton);
  return (
    <View style={[styles.row, { gap, alignItems: isButtonRow ? 'stretch' : align }]}>
      {(isButtonRow ? elements.map(stretchButton) : elements).map((child) => (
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
  button: { flexGrow: 1 },
});
