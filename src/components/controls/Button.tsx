import { createContext, useContext } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  spacing,
  toneTokens,
  useColors,
  type Tone,
} from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useExclusivePress } from './useExclusivePress';
import { useTapDelay } from './useTapDelay';

/** True in footers and dialogs, whose buttons record, confirm or advance. */
export const TapDelayContext = createContext(false);

const labelTones = {
  accent: 'onAccent',
  primary: 'onPrimary',
  outline: 'default',
  text: 'default',
  danger: 'onPrimary',
  dangerOutline: 'error',
  onHeader: 'onHeader',
} as const satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof labelTones;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconComponent;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Ignores taps for the first 500 ms on screen. The default is true in footers and dialogs. */
  hasTapDelay?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label and handler of a button that another component renders. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  hasTapDelay,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isPending, handlePress } = useExclusivePress(onPress);
  const hasTapDelayByDefault = useContext(TapDelayContext);
  const isDelayed = useTapDelay(hasTapDelay ?? hasTapDelayByDefault);
  const isBusy = loading || isPending;
  const tone = labelTones[variant];
  const boxStyle = [styles.box, icon && styles.withIcon];
  // Only a compact button is smaller than its touch target, and needs a view for each.
  const targetStyle = compact ? styles.target : [boxStyle, styles[variant]];
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden size={16} color={colors[toneTokens[tone]]} />}
      {!isBusy && icon && <Icon icon={icon} tone={tone} size={compact ? 16 : 18} />}
      <Text
        variant={compact ? 'secondaryStrong' : 'bodyStrong'}
        tone={tone}
        align={variant === 'text' && icon ? undefined : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  return (
    <Pressable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || loading || isDelayed}
      onPress={handlePress}
      style={[targetStyle, disabled && styles.disabled, style]}
    >
      {compact ? (
        <View style={[boxStyle, styles.compact, styles[variant]]}>{content}</View>
      ) : (
        content
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  box: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  withIcon: { paddingHorizontal: spacing.sm },
  compact: { minHeight: 40, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  accent: { backgroundColor: colors.accent },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.outlineStrong },
  text: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.error },
  dangerOutline: { borderWidth: 1, borderColor: colors.error },
  onHeader: { borderWidth: 1, borderColor: colors.onHeaderSecondary },
}));
