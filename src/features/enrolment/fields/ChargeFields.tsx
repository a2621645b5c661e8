import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Columns,
  FormSwitchRow,
  FormTextField,
  IconButton,
  SwitchRow,
} from '../../../components';
import {
  formatAmountText,
  formatOptionalAmountText,
  formatRupees,
  LIMITS,
  MAX_CHARGE_COUNT,
  sumInvoiceDues,
} from '../../../domain';
import { formatDuration, t } from '../../../i18n';
import { spacing } from '../../../theme';
import type { EnrolmentFormState } from '../useEnrolmentForm';
import { BillingAmountField } from './BillingAmountField';

interface ChargeFieldsProps {
  state: EnrolmentFormState;
}

function KeepPriceSwitch({ state: { form, membership, priceOffer } }: ChargeFieldsProps) {
  if (!priceOffer || !membership.plan) return null;
  return (
    <SwitchRow
      label={t('enrolment:payment.keepPrice')}
      description={t('enrolment:payment.keptPrice', {
        amount: formatRupees(priceOffer.pricePaise),
        duration: formatDuration(membership.plan),
      })}
      value={priceOffer.isKept}
      onChange={(isKept) => form.setValue('billing.keepsPrice', isKept, { shouldDirty: true })}
    />
  );
}

/** Each part of the proposed amount that can be left out. */
function LineSwitches({ state: { form, billing } }: ChargeFieldsProps) {
  const { lockerCharge, openInvoices = [] } = billing.proposal;
  return (
    <>
      {billing.offeredRegistrationFeePaise > 0 && (
        <FormSwitchRow
          control={form.control}
          name="billing.hasRegistrationFee"
          label={t('enrolment:payment.registrationFee', {
            amount: formatRupees(billing.offeredRegistrationFeePaise),
          })}
        />
      )}
      {lockerCharge && (
        <FormSwitchRow
          control={form.control}
          name="billing.hasLockerCharge"
          label={t('enrolment:payment.lockerCharge', {
            locker: lockerCharge.name,
            amount: formatRupees(lockerCharge.amountPaise),
          })}
        />
      )}
      {openInvoices.length > 0 && (
        <FormSwitchRow
          control={form.control}
          name="billing.hasEarlierDues"
          label={t('enrolment:payment.earlierDues', {
            amount: formatRupees(sumInvoiceDues(openInvoices)),
          })}
        />
      )}
    </>
  );
}

function NamedCharges({ state: { form, billing } }: ChargeFieldsProps) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'billing.charges',
  });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.chargeRow}>
          <View style={styles.fill}>
            <Columns>
              <FormTextField
                control={form.control}
                name={`billing.charges.${index}.name`}
                label={t('enrolment:payment.chargeName')}
                autoCapitalize="sentences"
                maxLength={LIMITS.nameLength}
              />
              <BillingAmountField
                form={form}
                name={`charges.${index}.amountText`}
                label={t('enrolment:edit.amount')}
                billing={billing}
              />
            </Columns>
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={t('enrolment:payment.removeCharge')}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {/* One line stays free for a locker. */}
      {fields.length < MAX_CHARGE_COUNT - 1 && (
        <Button
          variant="text"
          compact
          icon={Plus}
          label={t('enrolment:payment.addCharge')}
          onPress={() => append({ name: '', amountText: '' })}
          style={styles.addButton}
        />
      )}
    </>
  );
}

/** Everything that makes up the amount to collect. */
export function ChargeFields({ state }: ChargeFieldsProps) {
  const { form, billing } = state;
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
      <View style={styles.switches}>
        <KeepPriceSwitch state={state} />
        <LineSwitches state={state} />
      </View>
      <BillingAmountField
        form={form}
        name="depositText"
        label={t('enrolment:payment.deposit')}
        billing={billing}
        defaultText={formatOptionalAmountText(billing.bill.depositPaise)}
      />
      <NamedCharges state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  switches: { marginVertical: -spacing.sm },
  chargeRow: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  removeButton: { paddingTop: spacing.xs, marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
