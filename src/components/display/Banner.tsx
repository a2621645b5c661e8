import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import { Button, type ButtonAction } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { statusColors } from './statusColors';

const appearances = {
  info: { icon: Info, status: 'neutral' },
  offline: { icon: WifiOff, status: 'neutral' },
  success: { icon: CircleCheck, status: 'success' },
  warning: { icon: TriangleAlert, status: 'warning' },
  error: { icon: CircleAlert, status: 'error' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof appearances;
  action?: ButtonAction;
}

export function Banner({ message, tone = 'info', action }: BannerProps) {
  const colors = useColors();
  const { icon, status } = appearances[tone];
  const { background, text } = statusColors[status];
  const textTone = status === 'neutral' ? 'default' : text;
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} tone={textTone} size={18} />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        variant="secondary"
        tone={textTone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
});
