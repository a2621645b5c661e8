import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface ChipProps {
  /** Empty for a chip that shows only its `icon`, and has an `aria-label`. */
  label: string;
  /** A second, smaller line. */
  description?: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Only `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  description,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  'aria-label': ariaLabel,
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'default';
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel ?? label}
      accessibilityHint={description}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.box,
          description !== undefined && styles.describedBox,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <View style={[styles.label, label === '' && styles.hidden]}>
          <Text variant="secondaryStrong" tone={tone} numberOfLines={3}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" tone={isSelected ? tone : 'secondary'}>
              {description}
            </Text>
          ) : null}
        </View>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={15} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  box: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  describedBox: { paddingHorizontal: 7 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  hidden: { display: 'none' },
}));
