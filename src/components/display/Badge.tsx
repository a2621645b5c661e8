import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing, useColors } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { statusColors, type StatusTone } from './statusColors';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const colors = useColors();
  const { background, text } = statusColors[tone];
  return (
    // The outer row keeps the badge at its content's width inside a stretching parent.
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} tone={text} size={13} />}
        <Text variant="captionStrong" tone={text} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function PendingSyncBadge() {
  return <Badge label={t('common:pendingSync')} icon={CloudUpload} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
});
