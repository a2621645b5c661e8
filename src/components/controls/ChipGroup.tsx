import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldMessage } from '../forms/FieldMessage';
import { Chip } from './Chip';
import type { Option } from './option';

/** A wrapping row of any chips. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export interface ChipGroupProps<Value extends string> {
  /** Read by screen readers; put a `SectionLabel` above the group for a visible one. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: ChipGroupProps<Value>) {
  return (
    <View style={styles.group}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the part of each chip's touch target that extends past its border.
  group: { marginVertical: -spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
