import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { Panel } from '../display/Panel';

interface SkeletonProps {
  shape?: 'list' | 'panel';
  count?: number;
}

const DEFAULT_COUNTS = { list: 6, panel: 3 };

export function Skeleton({ shape = 'list', count }: SkeletonProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: 700, useNativeDriver: true, isInteraction: false };
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...timing, toValue: 0.5 }),
        Animated.timing(opacity, { ...timing, toValue: 1 }),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('components:loading')}
      style={[styles.container, { opacity }]}
    >
      {Array.from({ length: count ?? DEFAULT_COUNTS[shape] }, (_, index) =>
        shape === 'list' ? (
          <View key={index} style={styles.row}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '55%', height: 16 }]} />
              <View style={[styles.line, { width: '80%' }]} />
            </View>
          </View>
        ) : (
          <Panel key={index}>
            <View style={[styles.line, { width: '30%' }]} />
            <View style={[styles.line, { width: '50%', height: 28 }]} />
            <View style={[styles.line, { width: '75%' }]} />
          </Panel>
        ),
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  circle: { width: 44, height: 44, borderRadius: 22, backgroundColor: colors.surfaceVariant },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, backgroundColor: colors.surfaceVariant },
}));
