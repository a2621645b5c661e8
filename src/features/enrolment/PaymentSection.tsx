import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Columns,
  FormChipGroup,
  FormSwitchRow,
  SectionLabel,
  Text,
} from '../../components';
import {
  formatAmountText,
  formatRupees,
  PAYMENT_MODE_OPTIONS,
  type BillingDraft,
  type LocalDate,
} from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n';
import { spacing } from '../../theme';
import { BillingAmountField } from './BillingAmountField';
import type { EnrolmentForm } from './useEnrolmentForm';

interface PaymentSectionProps {
  form: EnrolmentForm;
  billing: BillingDraft;
  paidOn: LocalDate;
}

function describeCharges({ feePaise, registrationFeePaise }: BillingDraft): string {
  const feeText = `${formatRupees(feePaise)} fee`;
  if (registrationFeePaise === 0) return feeText;
  return `${feeText} + ${formatRupees(registrationFeePaise)} registration`;
}

function ChargeFields({ form, billing }: Omit<PaymentSectionProps, 'paidOn'>) {
  return (
    <>
      <Columns>
        <BillingAmountField
          form={form}
          name="feeText"
          label="Fee"
          billing={billing}
          defaultText={formatAmountText(billing.feePaise)}
        />
        <BillingAmountField form={form} name="discountText" label="Discount" billing={billing} />
      </Columns>
      {billing.offeredRegistrationFeePaise > 0 && (
        <View style={styles.tightRow}>
          <FormSwitchRow
            control={form.control}
            name="billing.hasRegistrationFee"
            label={`Registration fee ${formatRupees(billing.offeredRegistrationFeePaise)}`}
          />
        </View>
      )}
    </>
  );
}

export const PaymentSection = memo(function PaymentSection({
  form,
  billing,
  paidOn,
}: PaymentSectionProps) {
  const today = useToday();
  const { control, getValues, setValue } = form;
  const [areChargesOpen, setAreChargesOpen] = useState(() => {
    const { feeText, discountText } = getValues('billing');
    return feeText !== null || discountText !== '';
  });

  function fillFullAmount() {
    setValue('billing.paidText', formatAmountText(billing.totalPaise), { shouldDirty: true });
  }

  return (
    <>
      <SectionLabel>Payment</SectionLabel>
      {areChargesOpen ? (
        <ChargeFields form={form} billing={billing} />
      ) : (
        <View style={[styles.row, styles.summaryRow]}>
          <Text variant="secondary" style={styles.fill}>
            {describeCharges(billing)}
          </Text>
          <Button
            variant="text"
            compact
            icon={Pencil}
            label="Fee or discount"
            onPress={() => setAreChargesOpen(true)}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.fill}>
          <BillingAmountField
            form={form}
            name="paidText"
            label={paidOn === today ? 'Paid now' : `Paid on ${formatDate(paidOn, today)}`}
            billing={billing}
            returnKeyType="done"
          />
        </View>
        <Button
          variant="outline"
          label={`Full ${formatRupees(billing.totalPaise)}`}
          onPress={fillFullAmount}
          style={styles.fullButton}
        />
      </View>
      <FormChipGroup
        control={control}
        name="billing.mode"
        label="Payment mode"
        options={PAYMENT_MODE_OPTIONS}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summaryRow: { alignItems: 'center', marginVertical: -spacing.md },
  tightRow: { marginVertical: -spacing.sm },
  fill: { flex: 1 },
  fullButton: { minHeight: 56, maxWidth: '50%' },
});
