import { useFormContext } from 'react-hook-form';

import { FormField, TextField, type TextFieldProps } from '../../components';
import type { BillingDraft } from '../../domain';
import type { EnrolmentValues } from './formSchemas';

interface BillingAmountFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'returnKeyType'> {
  name: keyof BillingDraft['errors'];
  billing: BillingDraft;
  /** Shown while the form's value is `null`. */
  defaultText?: string;
}

export function BillingAmountField({
  name,
  billing,
  defaultText,
  ...fieldProps
}: BillingAmountFieldProps) {
  const { control } = useFormContext<EnrolmentValues>();
  return (
    <FormField
      control={control}
      name={`billing.${name}`}
      render={({ value, onChange }) => (
        <TextField
          {...fieldProps}
          prefix="₹"
          inputMode="decimal"
          placeholder="0"
          selectTextOnFocus
          value={value ?? defaultText}
          error={billing.errors[name]}
          onChangeText={onChange}
        />
      )}
    />
  );
}
