import type { FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipGroupProps } from '../controls/ChipGroup';
import { SwitchRow, type SwitchRowProps } from '../controls/SwitchRow';
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from './DateField';
import { FormField, type FieldBinding } from './FormField';

type BoundProps<Values extends FieldValues, Output, ControlProps, Value> = FieldBinding<
  Values,
  Output
> &
  Omit<ControlProps, 'value' | 'onChange' | 'error'> & {
    /** Called after the form has taken the user's change, to update dependent fields. */
    onChange?: (value: Value) => void;
  };

function chainHandlers<Value>(
  updateForm: (value: Value) => void,
  onChange?: (value: Value) => void,
) {
  return (value: Value) => {
    updateForm(value);
    onChange?.(value);
  };
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...fieldProps
}: BoundProps<Values, Output, DateFieldProps, string>) {
  return (
    <FormField
      control={control}
      name={name}
      render={(field) => (
        <DateField {...fieldProps} {...field} onChange={chainHandlers(field.onChange, onChange)} />
      )}
    />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...fieldProps
}: BoundProps<Values, Output, TimeFieldProps, string>) {
  return (
    <FormField
      control={control}
      name={name}
      render={(field) => (
        <TimeField {...fieldProps} {...field} onChange={chainHandlers(field.onChange, onChange)} />
      )}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  onChange,
  ...groupProps
}: BoundProps<Values, Output, ChipGroupProps<Value>, Value>) {
  return (
    <FormField
      control={control}
      name={name}
      render={(field) => (
        <ChipGroup<Value>
          {...groupProps}
          {...field}
          onChange={chainHandlers(field.onChange, onChange)}
        />
      )}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...rowProps
}: BoundProps<Values, Output, SwitchRowProps, boolean>) {
  return (
    <FormField
      control={control}
      name={name}
      render={(field) => (
        <SwitchRow
          {...rowProps}
          value={field.value}
          onChange={chainHandlers(field.onChange, onChange)}
        />
      )}
    />
  );
}
