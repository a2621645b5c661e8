import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import { Button, type ButtonAction } from '../controls/Button';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { statusColors } from './statusColors';

const appearances = {
  info: { defaultIcon: Info, status: 'neutral' },
  offline: { defaultIcon: WifiOff, status: 'neutral' },
  success: { defaultIcon: CircleCheck, status: 'success' },
  warning: { defaultIcon: TriangleAlert, status: 'warning' },
  error: { defaultIcon: CircleAlert, status: 'error' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof appearances;
  icon?: IconComponent;
  action?: ButtonAction;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps) {
  const colors = useColors();
  const { defaultIcon, status } = appearances[tone];
  const { background, text } = statusColors[status];
  const textTone = status === 'neutral' ? 'default' : text;
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? defaultIcon} tone={textTone} size={18} />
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
