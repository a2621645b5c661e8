import { useContext, useImperativeHandle, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { FieldBinding } from './FormField';
import { ScrollToFieldContext } from './scrollToField';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onBlur'>;

/** `onChangeText` is called after the form has taken the text. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const scrollToField = useContext(ScrollToFieldContext);
  const inputRef = useRef<TextInput>(null);

  // Focus alone does not scroll when the input already has it.
  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      scrollToField?.(inputRef.current);
    },
  }));

  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** The form value is the text as typed; the form's schema converts it to paise. */
export function FormAmountField<Values extends FieldValues, Output>(
  fieldProps: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      prefix="₹"
      inputMode="decimal"
      placeholder="0"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
