import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { formatInteger } from '../../domain';
import { t } from '../../i18n';
import { spacing, useColors } from '../../theme';
import { Text } from '../primitives/Text';

interface ProgressBarProps {
  label: string;
  completedCount?: number;
  /** Without a total the bar is indeterminate. */
  totalCount?: number;
}

const BAR_HEIGHT = 8;

export function ProgressBar({ label, completedCount = 0, totalCount }: ProgressBarProps) {
  const colors = useColors();
  const completedText = formatInteger(completedCount);
  const countText = totalCount
    ? t('components:progress', { completed: completedText, total: formatInteger(totalCount) })
    : completedText;
  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <Text variant="bodyMedium" style={styles.label}>
          {label}
        </Text>
        {Boolean(totalCount || completedCount) && <Text variant="secondary">{countText}</Text>}
      </View>
      <View style={styles.bar}>
        <PaperProgressBar
          aria-label={label}
          indeterminate={!totalCount}
          progress={totalCount ? completedCount / totalCount : 0}
          color={colors.accent}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, alignSelf: 'stretch' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: BAR_HEIGHT },
});
