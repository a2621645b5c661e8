import Svg, { Path } from 'react-native-svg';

import { APP_MARK_PATH, APP_MARK_SIZE, useColors } from '../../theme';

export function AppMark({ size = 64 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${APP_MARK_SIZE} ${APP_MARK_SIZE}`}>
      <Path d={APP_MARK_PATH} fill={colors.accent} />
    </Svg>
  );
}
