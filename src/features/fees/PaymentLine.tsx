import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface PaymentLineProps {
  label: string;
  amountText: string;
  isVoided: boolean;
  /** Replaces the word for "Voided", on a receipt in another language. */
  voidedLabel?: string;
  isCompact?: boolean;
}

/** One payment or refund. A voided one is struck through, and says so. */
export function PaymentLine({
  label,
  amountText,
  isVoided,
  voidedLabel,
  isCompact = false,
}: PaymentLineProps) {
  const strikeStyle = isVoided && styles.voided;
  return (
    <View accessible style={styles.row}>
      <Text variant={isCompact ? 'secondary' : 'body'} tone="secondary" style={styles.label}>
        <Text variant={isCompact ? 'secondary' : 'body'} tone="secondary" style={strikeStyle}>
          {label}
        </Text>
        {isVoided && ` · ${voidedLabel ?? t('fees:voided')}`}
      </Text>
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyMedium'}
        tone={isVoided ? 'secondary' : 'default'}
        style={strikeStyle}
      >
        {amountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  label: { flex: 1 },
  voided: { textDecorationLine: 'line-through' },
});
