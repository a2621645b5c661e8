import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField, SwitchRow } from '../../../components';
import { formatRupees } from '../../../domain';
import { t } from '../../../i18n';
import { TenderFields } from '../../../shared/payments/TenderFields';
import { spacing } from '../../../theme';
import type { EnrolmentFormState } from '../useEnrolmentForm';

/** Offers to hold what the typed amount has above the total. */
export function AdvanceSwitch({ state: { form, billing } }: { state: EnrolmentFormState }) {
  if (billing.excessPaise === 0) return null;
  return (
    <SwitchRow
      label={t('enrolment:payment.keepAdvance', { amount: formatRupees(billing.excessPaise) })}
      description={t('enrolment:payment.keepAdvanceHint')}
      value={!billing.errors.paidText}
      onChange={(isKept) =>
        form.setValue('billing.advancePaise', isKept ? billing.excessPaise : 0, {
          shouldDirty: true,
        })
      }
    />
  );
}

interface TenderFieldProps {
  state: EnrolmentFormState;
  amountPaise: number;
  /** For a form that has no name field. */
  studentName?: string;
}

export function TenderField({ state, amountPaise, studentName }: TenderFieldProps) {
  const { control } = state.form;
  const { isSubmitted } = useFormState({ control });
  const typedName = useWatch({ control, name: 'student.name' });
  // The money of a corrected payment has already arrived.
  const hasQrCode = state.billing.isValid && !state.correctedPayment;
  return (
    <FormField
      control={control}
      name="billing.tender"
      render={({ value, onChange }) => (
        <View style={styles.fields}>
          <TenderFields
            amountPaise={amountPaise}
            value={value}
            onChange={onChange}
            studentName={hasQrCode ? (studentName ?? typedName ?? '') : undefined}
            isSubmitted={isSubmitted}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
