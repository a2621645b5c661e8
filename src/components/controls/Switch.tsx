import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]}>
          {value && <Icon icon={Check} size={14} />}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { padding: 3, borderWidth: 1, borderColor: colors.outlineStrong },
  checkedTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.outlineStrong,
  },
  checkedThumb: { backgroundColor: colors.surface },
}));
