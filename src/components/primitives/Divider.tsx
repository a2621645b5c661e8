import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '../../theme';

// Longer than any screen and clipped by the view: iOS cannot dash a single border.
const DASHED_LINE_LENGTH = 2000;

export function Divider({ dashed = false }: { dashed?: boolean }) {
  const colors = useColors();
  if (!dashed) return <View style={{ height: 1, backgroundColor: colors.outline }} />;
  return (
    <View style={{ height: 1, overflow: 'hidden' }}>
      <Svg width={DASHED_LINE_LENGTH} height={1} style={{ position: 'absolute' }}>
        <Line
          x1={0}
          y1={0.5}
          x2={DASHED_LINE_LENGTH}
          y2={0.5}
          stroke={colors.outlineStrong}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
}
