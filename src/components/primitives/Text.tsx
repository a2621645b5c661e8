import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  textVariants,
  toneTokens,
  useColors,
  type TextVariant,
  type Tone,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the `secondary` and `caption` variants, `accent` for `label`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

const defaultTones: Partial<Record<TextVariant, Tone>> = {
  secondary: 'secondary',
  caption: 'secondary',
  label: 'accent',
};

const variantStyles = StyleSheet.create(textVariants);

/** Memoised, which takes effect when the child is one string and `style` is a constant. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  align,
  style,
  ...textProps
}: TextProps) {
  const color = useColors()[toneTokens[tone ?? defaultTones[variant] ?? 'default']];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
});
