import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';

const NARROW_WINDOW_WIDTH = 350;

/** True on a small phone, and on a usual one with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < NARROW_WINDOW_WIDTH;
}
