import { StyleSheet, View } from 'react-native';

import { Button, Footer, Text } from '../../components';
import { formatRupees, type BillingDraft } from '../../domain';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeTender } from './billText';

interface EnrolmentFooterProps {
  label: string;
  /** `null` shows no amounts. */
  billing: BillingDraft | null;
  error: string | null;
  onSave: () => Promise<void>;
  /** Offered beside `onSave` while `billing` has a total and no paid amount, not even 0, is typed. */
  onSavePaidInFull?: () => Promise<void>;
}

/** States what a save will record. */
function BillingSummary({ billing }: { billing: BillingDraft }) {
  const { toCollectPaise, paidPaise, duePaise, untakenDepositPaise, isValid } = billing;
  const { mode } = billing.tender;
  if (!isValid) {
    return (
      <Text variant="secondaryStrong" tone="error">
        {t('enrolment:footer.checkAmounts')}
      </Text>
    );
  }
  return (
    <View aria-live="polite">
      <Text variant="amount">
        {t('enrolment:footer.total', { amount: formatRupees(toCollectPaise) })}
      </Text>
      {paidPaise > 0 && (
        <Text variant="caption" tone="success">
          {t(`enrolment:footer.paid.${mode}`, { amount: formatRupees(paidPaise) })}
        </Text>
      )}
      {paidPaise === 0 && untakenDepositPaise === 0 && (
        <Text variant="caption" tone="secondary">
          {t('enrolment:footer.nothingPaid')}
        </Text>
      )}
      <Text variant="caption" tone={duePaise > 0 ? 'error' : 'secondary'}>
        {duePaise > 0
          ? t('enrolment:footer.willBeDue', { amount: formatRupees(duePaise) })
          : t('enrolment:footer.nothingDue')}
      </Text>
      {untakenDepositPaise > 0 && (
        <Text variant="caption" tone="secondary">
          {t('enrolment:footer.depositNotTaken', { amount: formatRupees(untakenDepositPaise) })}
        </Text>
      )}
    </View>
  );
}

export function EnrolmentFooter(props: EnrolmentFooterProps) {
  const { label, billing, error, onSave, onSavePaidInFull } = props;
  if (
    onSavePaidInFull &&
    billing?.isValid &&
    !billing.isPaidAmountTyped &&
    billing.toCollectPaise > 0
  ) {
    return (
      <Footer error={error}>
        <View style={styles.row}>
          <Button variant="outline" label={t('enrolment:footer.saveUnpaid')} onPress={onSave} />
          <Button
            variant="accent"
            label={t('enrolment:footer.record', {
              payment: describeTender(billing, billing.toCollectPaise),
            })}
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
