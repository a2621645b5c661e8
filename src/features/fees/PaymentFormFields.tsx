import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { Columns, FormAmountField, FormField, FormTextField } from '../../components';
import type { LocalDate } from '../../domain';
import { t } from '../../i18n';
import { PaymentDateField } from '../../shared/payments/PaymentDateField';
import type { PaymentFormOutput, PaymentFormValues } from './feeFormSchemas';

interface PaymentFormFieldsProps {
  control: Control<PaymentFormValues, unknown, PaymentFormOutput>;
  dateLabel: string;
  minimumDate?: LocalDate;
  amountHint?: string;
  /** The mode, and whatever else belongs between the amount and the date. */
  children: ReactNode;
}

/** The fields of a payment or a refund. */
export function PaymentFormFields({
  control,
  dateLabel,
  minimumDate,
  amountHint,
  children,
}: PaymentFormFieldsProps) {
  return (
    <>
      <FormAmountField
        control={control}
        name="amountPaise"
        label={t('fees:amount')}
        size="large"
        hint={amountHint}
        returnKeyType="done"
      />
      {children}
      <Columns>
        <FormField
          control={control}
          name="paidOn"
          render={(field) => (
            <PaymentDateField {...field} label={dateLabel} minimumDate={minimumDate} />
          )}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('fees:note')}
          placeholder={t('fees:optional')}
          returnKeyType="done"
        />
      </Columns>
    </>
  );
}
