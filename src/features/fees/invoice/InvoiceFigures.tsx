import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import {
  calculateInvoiceDue,
  calculateInvoiceTotal,
  formatRupees,
  type InvoiceAmounts,
} from '../../../domain';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface InvoiceFiguresProps {
  amounts: InvoiceAmounts;
}

/** Amount after discount, paid and due, in three columns. */
export function InvoiceFigures({ amounts }: InvoiceFiguresProps) {
  const duePaise = calculateInvoiceDue(amounts);
  const figures = [
    { label: t('fees:amount'), paise: calculateInvoiceTotal(amounts), isDue: false },
    { label: t('fees:paid'), paise: amounts.paidPaise, isDue: false },
    { label: t('fees:due'), paise: duePaise, isDue: duePaise > 0 },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, paise, isDue }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatRupees(paise)}`}
          style={styles.figure}
        >
          <Text variant="secondary">{label}</Text>
          <Text variant="bodyStrong" tone={isDue ? 'error' : 'default'}>
            {formatRupees(paise)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // An amount too wide for its column wraps the row, and is never cut short.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  figure: { flexGrow: 1, minWidth: '30%' },
});
