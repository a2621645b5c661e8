import type { TextStyle } from 'react-native';

import { useDevanagariFonts } from '../../hooks/useDevanagariFonts';
import { getDevanagariStyle, hasDevanagari, textVariants, type TextVariant } from '../../theme';

/** The font of an input that shows `text`. It has no line height, which misplaces the caret on iOS. */
export function useInputFont(variant: TextVariant, text: string | undefined): TextStyle {
  const isDevanagari = hasDevanagari(text ?? '');
  const isLoaded = useDevanagariFonts(isDevanagari) === 'loaded';
  const latinStyle = textVariants[variant];
  const { fontFamily, fontSize } =
    isDevanagari && isLoaded ? getDevanagariStyle(latinStyle) : latinStyle;
  return { fontFamily, fontSize };
}
