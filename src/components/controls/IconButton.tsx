import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { useExclusivePress } from './useExclusivePress';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'header' | 'tinted';
  tone?: Tone;
  hasUnreadDot?: boolean;
  disabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'header' ? 'onHeaderAccent' : 'default',
  hasUnreadDot = false,
  disabled = false,
  isRepeatable,
}: IconButtonProps) {
  const styles = useStyles();
  const { handlePress } = useExclusivePress(onPress);
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.box, variant === 'tinted' && styles.tinted]}>
        <Icon icon={icon} tone={tone} size={variant === 'header' ? 22 : 20} />
        {hasUnreadDot && <View style={[styles.dot, variant === 'header' && styles.headerDot]} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  box: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tinted: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 9,
    height: 9,
    borderRadius: 5,
    backgroundColor: colors.error,
  },
  headerDot: { backgroundColor: colors.onHeader },
}));
