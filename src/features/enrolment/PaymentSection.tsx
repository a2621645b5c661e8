import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionLabel, Text } from '../../components';
import { formatAmountText, formatRupees } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate, t } from '../../i18n';
import { spacing } from '../../theme';
import { describeCharges, describePrice } from './billText';
import { BillingAmountField } from './fields/BillingAmountField';
import { ChargeFields } from './fields/ChargeFields';
import { AdvanceSwitch } from './fields/PaidFields';
import type { EnrolmentFormState } from './useEnrolmentForm';

interface PaymentSectionProps {
  state: EnrolmentFormState;
  /** What the main button records while no paid amount is typed. */
  defaultPaidPaise: number;
}

export function PaymentSection({ state, defaultPaidPaise }: PaymentSectionProps) {
  const today = useToday();
  const { form, billing, paidOn } = state;
  const [areChargesOpen, setAreChargesOpen] = useState(() => {
    const { feeText, discountText, charges } = form.getValues('billing');
    return feeText !== null || discountText !== '' || charges.length > 0;
  });
  const priceNote = describePrice(state, today);

  function fillFullAmount() {
    form.setValue('billing.paidText', formatAmountText(billing.toCollectPaise), {
      shouldDirty: true,
    });
    // The mode is chosen next, and can lie behind the footer.
    form.setFocus('billing.tender');
  }

  return (
    <>
      <SectionLabel>{t('enrolment:payment.title')}</SectionLabel>
      {priceNote ? <Text variant="secondary">{priceNote}</Text> : null}
      {areChargesOpen ? (
        <ChargeFields state={state} />
      ) : (
        <View style={[styles.row, styles.summaryRow]}>
          <Text variant="secondary" style={styles.fill}>
            {describeCharges(billing)}
          </Text>
          <Button
            variant="text"
            compact
            icon={Pencil}
            label={t('enrolment:payment.editCharges')}
            onPress={() => setAreChargesOpen(true)}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.fill}>
          <BillingAmountField
            form={form}
            name="paidText"
            label={
              paidOn === today
                ? t('enrolment:payment.paidNow')
                : t('enrolment:payment.paidOn', { date: formatDate(paidOn, today) })
            }
            billing={billing}
            placeholder={formatAmountText(defaultPaidPaise)}
            returnKeyType="done"
          />
        </View>
        <Button
          variant="outline"
          label={t('enrolment:payment.full', { amount: formatRupees(billing.toCollectPaise) })}
          onPress={fillFullAmount}
          style={styles.fullButton}
        />
      </View>
      <AdvanceSwitch state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summaryRow: { alignItems: 'center', marginVertical: -spacing.md },
  fill: { flex: 1 },
  fullButton: { minHeight: 56, maxWidth: '50%' },
});
