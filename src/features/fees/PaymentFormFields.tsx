import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import {
  Columns,
  FormAmountField,
  FormChipGroup,
  FormField,
  FormTextField,
} from '../../components';
import type { LocalDate, PaymentFields } from '../../domain';
import { listPaymentModeOptions, t } from '../../i18n';
import { PaymentDateField } from '../../shared/payments/PaymentDateField';
import type { PaymentFormValues } from './feeFormSchemas';

interface PaymentFormFieldsProps {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  dateLabel: string;
  minimumDate?: LocalDate;
  amountHint?: string;
  /** Shown between the mode and the date. */
  children?: ReactNode;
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
      <FormChipGroup
        control={control}
        name="mode"
        label={t('fees:paymentMode')}
        options={listPaymentModeOptions()}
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
