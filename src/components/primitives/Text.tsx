import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useDevanagariFonts } from '../../hooks/useDevanagariFonts';
import {
  createThemedStyles,
  getDevanagariStyle,
  hasDevanagari,
  MAX_FONT_SCALE,
  textVariants,
  toneTokens,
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
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useToneStyles = createThemedStyles((colors) =>
  Object.fromEntries(
    Object.entries(toneTokens).map(([tone, token]) => [tone, { color: colors[token] }]),
  ),
);

export function Text({ variant = 'body', tone, align, style, ...textProps }: TextProps) {
  const toneStyle = useToneStyles()[tone ?? defaultTones[variant] ?? 'default'];
  const TextComponent = hasDevanagariChild(textProps.children) ? DevanagariText : NativeText;
  return (
    <TextComponent
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], toneStyle, align && alignStyles[align], style]}
      {...textProps}
    />
  );
}

function hasDevanagariChild(children: ReactNode): boolean {
  if (typeof children === 'string') return hasDevanagari(children);
  return Array.isArray(children) && children.some(hasDevanagariChild);
}

/** A run of text takes one font family, so the script of the text selects it. */
function DevanagariText({ style, ...textProps }: NativeTextProps) {
  const isLoaded = useDevanagariFonts(true) === 'loaded';
  const { fontFamily, ...metrics } = getDevanagariStyle(StyleSheet.flatten(style));
  return <NativeText {...textProps} style={[style, metrics, isLoaded && { fontFamily }]} />;
}
