import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import {
  Columns,
  FormAmountField,
  FormChipGroup,
  FormDateField,
  FormTextField,
} from '../../components';
import { PAYMENT_MODE_OPTIONS, type PaymentFields } from '../../domain';
import { useToday } from '../../hooks/useToday';
import type { PaymentFormValues } from './feeFormSchemas';

interface PaymentFormFieldsProps {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  dateLabel: string;
  amountHint?: string;
  /** Shown between the mode and the date. */
  children?: ReactNode;
}

/** The fields of a payment or a refund. */
export function PaymentFormFields({
  control,
  dateLabel,
  amountHint,
  children,
}: PaymentFormFieldsProps) {
  const today = useToday();
  return (
    <>
      <FormAmountField
        control={control}
        name="amountPaise"
        label="Amount"
        size="large"
        hint={amountHint}
        returnKeyType="done"
      />
      <FormChipGroup
        control={control}
        name="mode"
        label="Payment mode"
        options={PAYMENT_MODE_OPTIONS}
      />
      {children}
      <Columns>
        <FormDateField control={control} name="paidOn" label={dateLabel} maximumDate={today} />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          returnKeyType="done"
        />
      </Columns>
    </>
  );
}
