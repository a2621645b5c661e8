import { useMemo } from 'react';

import { useColors } from '../../theme';

export function useStackOptions() {
  const backgroundColor = useColors().background;
  return useMemo(
    () => ({ headerShown: false, contentStyle: { backgroundColor } }),
    [backgroundColor],
  );
}
