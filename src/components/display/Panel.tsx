import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface PanelProps {
  label?: string;
  /** Text or an element at the end of the label's row. */
  trailing?: ReactNode;
  /** Makes the whole panel one button, so `children` must then hold no control. */
  onPress?: () => void;
  tone?: 'default' | 'error';
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Panel({ label, trailing, onPress, tone, style, testID, children }: PanelProps) {
  const styles = useStyles();
  const panelStyle = [styles.panel, tone === 'error' && styles.error, style];
  const content = (
    <>
      {label ? (
        <View style={styles.labelRow}>
          <Text role={onPress ? undefined : 'heading'} variant="label" style={styles.label}>
            {label}
          </Text>
          {typeof trailing === 'string' ? (
            <Text variant="secondary" align="right" style={styles.trailingText}>
              {trailing}
            </Text>
          ) : (
            trailing
          )}
          {onPress && <Icon icon={ChevronRight} tone="secondary" size={16} />}
        </View>
      ) : null}
      {children}
    </>
  );
  if (!onPress)
    return (
      <View testID={testID} style={panelStyle}>
        {content}
      </View>
    );
  return (
    <Pressable testID={testID} onPress={() => onPress()} style={panelStyle}>
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    backgroundColor: colors.surface,
    borderBottomWidth: 2,
    borderColor: colors.outline,
  },
  error: { borderColor: colors.error },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  trailingText: { flexShrink: 1 },
}));
