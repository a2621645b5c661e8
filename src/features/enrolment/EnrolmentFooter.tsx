import { StyleSheet, View } from 'react-native';

import { Button, Footer, Text } from '../../components';
import { formatRupees, PAYMENT_MODE_PHRASES, type BillingDraft } from '../../domain';
import { formatPaymentPhrase } from '../../i18n';
import { spacing } from '../../theme';

interface EnrolmentFooterProps {
  label: string;
  /** `null` shows no amounts. */
  billing: BillingDraft | null;
  error: string | null;
  onSave: () => Promise<void>;
  /** Offered beside `onSave` while `billing` has a total and no paid amount. */
  onSavePaidInFull?: () => Promise<void>;
}

/** States what a save will record. */
function BillingSummary({ billing }: { billing: BillingDraft }) {
  const { totalPaise, paidPaise, duePaise, mode, isValid } = billing;
  if (!isValid) {
    return (
      <Text variant="secondaryStrong" tone="error">
        Check the amounts
      </Text>
    );
  }
  return (
    <View aria-live="polite">
      <Text variant="rowTitle">Total {formatRupees(totalPaise)}</Text>
      <Text variant="caption" tone={paidPaise > 0 ? 'success' : 'secondary'}>
        {paidPaise > 0
          ? `${formatRupees(paidPaise)} paid ${PAYMENT_MODE_PHRASES[mode]}`
          : 'Nothing paid'}
      </Text>
      <Text variant="caption" tone={duePaise > 0 ? 'error' : 'secondary'}>
        {duePaise > 0 ? `${formatRupees(duePaise)} will be due` : 'Nothing will be due'}
      </Text>
    </View>
  );
}

export function EnrolmentFooter(props: EnrolmentFooterProps) {
  const { label, billing, error, onSave, onSavePaidInFull } = props;
  if (onSavePaidInFull && billing?.isValid && billing.paidPaise === 0 && billing.totalPaise > 0) {
    const fullPayment = { amountPaise: billing.totalPaise, mode: billing.mode };
    return (
      <Footer error={error}>
        <View style={styles.row}>
          <Button variant="outline" label="Save unpaid" onPress={onSave} />
          <Button
            variant="accent"
            label={`Record ${formatPaymentPhrase(fullPayment)}`}
            onPress={onSavePaidInFull}
            style={styles.fill}
          />
        </View>
      </Footer>
    );
  }
  return (
    <Footer error={error}>
      {billing && <BillingSummary billing={billing} />}
      <Button variant="accent" label={label} onPress={onSave} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
