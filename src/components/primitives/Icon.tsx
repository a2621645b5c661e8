import type { ComponentType } from 'react';

import { toneTokens, useColors, type Tone } from '../../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  'aria-hidden'?: boolean;
}>;

interface IconProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'default', size = 20 }: IconProps) {
  const colors = useColors();
  return <Glyph aria-hidden size={size} color={colors[toneTokens[tone]]} strokeWidth={1.9} />;
}
