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
  tone,
  hasUnreadDot = false,
  disabled = false,
  isRepeatable,
}: IconButtonProps) {
  const styles = useStyles();
  const { handlePress } = useExclusivePress(onPress);
  const isOnHeader = variant === 'header';
  const defaultTone = isOnHeader ? 'onHeaderAccent' : 'default';
  const glyph = <Icon icon={icon} tone={tone ?? defaultTone} size={isOnHeader ? 22 : 20} />;
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      {variant === 'tinted' ? <View style={styles.tinted}>{glyph}</View> : glyph}
      {hasUnreadDot && <View style={[styles.dot, isOnHeader && styles.headerDot]} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { padding: 10, backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    top: 10,
    right: 11,
    width: 9,
    height: 9,
    borderRadius: 5,
    backgroundColor: colors.error,
  },
  headerDot: { backgroundColor: colors.onHeader },
}));
