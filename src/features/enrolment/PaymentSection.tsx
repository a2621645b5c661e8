import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Columns,
  FormChipGroup,
  FormSwitchRow,
  SectionLabel,
  Text,
} from '../../components';
import { formatAmountText, formatRupees, type BillingDraft, type LocalDate } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate, listPaymentModeOptions, t } from '../../i18n';
import { spacing } from '../../theme';
import { BillingAmountField } from './BillingAmountField';
import type { EnrolmentForm } from './useEnrolmentForm';

interface PaymentSectionProps {
  form: EnrolmentForm;
  billing: BillingDraft;
  paidOn: LocalDate;
  /** What the main button records while no paid amount is typed. */
  defaultPaidPaise: number;
}

function describeCharges({ feePaise, registrationFeePaise }: BillingDraft): string {
  const fee = formatRupees(feePaise);
  if (registrationFeePaise === 0) return t('enrolment:payment.feeOnly', { fee });
  const registrationFee = formatRupees(registrationFeePaise);
  return t('enrolment:payment.feeAndRegistration', { fee, registrationFee });
}

function ChargeFields({ form, billing }: Pick<PaymentSectionProps, 'form' | 'billing'>) {
  return (
    <>
      <Columns>
        <BillingAmountField
          form={form}
          name="feeText"
          label={t('enrolment:payment.fee')}
          billing={billing}
          defaultText={formatAmountText(billing.feePaise)}
        />
        <BillingAmountField
          form={form}
          name="discountText"
          label={t('enrolment:payment.discount')}
          billing={billing}
        />
      </Columns>
      {billing.offeredRegistrationFeePaise > 0 && (
        <View style={styles.tightRow}>
          <FormSwitchRow
            control={form.control}
            name="billing.hasRegistrationFee"
            label={t('enrolment:payment.registrationFee', {
              amount: formatRupees(billing.offeredRegistrationFeePaise),
            })}
          />
        </View>
      )}
    </>
  );
}

export function PaymentSection({ form, billing, paidOn, defaultPaidPaise }: PaymentSectionProps) {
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
      <SectionLabel>{t('enrolment:payment.title')}</SectionLabel>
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
          label={t('enrolment:payment.full', { amount: formatRupees(billing.totalPaise) })}
          onPress={fillFullAmount}
          style={styles.fullButton}
        />
      </View>
      <FormChipGroup
        control={control}
        name="billing.mode"
        label={t('enrolment:payment.mode')}
        options={listPaymentModeOptions()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summaryRow: { alignItems: 'center', marginVertical: -spacing.md },
  tightRow: { marginVertical: -spacing.sm },
  fill: { flex: 1 },
  fullButton: { minHeight: 56, maxWidth: '50%' },
});
