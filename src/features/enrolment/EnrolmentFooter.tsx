import { View } from 'react-native';

import { Button, Footer, Text } from '../../components';
import { formatRupees, PAYMENT_MODE_PHRASES, type BillingDraft } from '../../domain';

interface EnrolmentFooterProps {
  label: string;
  /** `null` shows no amounts. */
  billing: BillingDraft | null;
  error: string | null;
  onSave: () => Promise<void>;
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

export function EnrolmentFooter({ label, billing, error, onSave }: EnrolmentFooterProps) {
  return (
    <Footer error={error}>
      {billing && <BillingSummary billing={billing} />}
      <Button variant="accent" label={label} onPress={onSave} />
    </Footer>
  );
}
