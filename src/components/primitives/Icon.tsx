import type { ComponentType } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { toneTokens, useColors, type Tone } from '../../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  'aria-hidden'?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

interface IconProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'default', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[toneTokens[tone]]}
      strokeWidth={1.9}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
