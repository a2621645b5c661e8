import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Option } from '../controls/option';
import { RowGroup } from '../display/RowGroup';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { BottomSheet } from './BottomSheet';
import { SheetContent } from './SheetContent';

interface OptionListProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Single choice among a few rows, with a check mark on the selected one. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.row}
            >
              {option.icon && <Icon icon={option.icon} />}
              <View style={styles.texts}>
                <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
                {option.description ? <Text variant="secondary">{option.description}</Text> : null}
              </View>
              {isSelected && <Icon icon={Check} tone="accent" />}
            </Pressable>
          );
        })}
      </RowGroup>
    </View>
  );
}

interface OptionSheetProps<Value extends string> extends Omit<OptionListProps<Value>, 'label'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

/** Closes itself when an option is chosen. */
export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  subtitle,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>) {
  function handleChange(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title} subtitle={subtitle}>
        <OptionList label={title} options={options} value={value} onChange={handleChange} />
      </SheetContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
