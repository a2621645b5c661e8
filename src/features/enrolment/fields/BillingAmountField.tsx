import { FormField, TextField, type TextFieldProps } from '../../../components';
import type { BillingDraft } from '../../../domain';
import { describeAmountError } from '../draftErrors';
import type { EnrolmentForm } from '../useEnrolmentForm';

interface BillingAmountFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'returnKeyType' | 'autoFocus'
> {
  form: EnrolmentForm;
  name: keyof BillingDraft['errors'];
  billing: BillingDraft;
  /** Shown while the form's value is `null`. */
  defaultText?: string;
}

export function BillingAmountField({
  form,
  name,
  billing,
  defaultText,
  ...fieldProps
}: BillingAmountFieldProps) {
  return (
    <FormField
      control={form.control}
      name={`billing.${name}`}
      render={({ value, onChange }) => (
        <TextField
          placeholder="0"
          {...fieldProps}
          prefix="₹"
          inputMode="decimal"
          selectTextOnFocus
          value={value ?? defaultText}
          error={describeAmountError(billing, name)}
          onChangeText={onChange}
        />
      )}
    />
  );
}
