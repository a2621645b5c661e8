import { Animated, Pressable, StyleSheet } from 'react-native';

import { useColors } from '../../theme';
import { registerTap } from '../primitives/DoubleTapShield';

interface ScrimProps {
  opacity: Animated.Value;
  label: string;
  onPress: () => unknown;
}

export function Scrim({ opacity, label, onPress }: ScrimProps) {
  const colors = useColors();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={(event) => registerTap(event) && onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
