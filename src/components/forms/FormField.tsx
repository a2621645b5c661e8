import { useContext, useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { ScrollToFieldContext } from './scrollToField';

export interface FieldBinding<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface FormFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> extends FieldBinding<Values, Output, Name> {
  render: (field: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: unknown) => void;
    error: string | undefined;
  }) => ReactNode;
}

/** Binds any control to the form, and scrolls to it when it holds the form's first error. */
export function FormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  render,
}: FormFieldProps<Values, Output, Name>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToField = useContext(ScrollToFieldContext);
  const containerRef = useRef<View>(null);

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({ focus: () => scrollToField?.(containerRef.current) }));

  return (
    <View ref={containerRef} collapsable={false}>
      {render({ value, onChange, error: fieldState.error?.message })}
    </View>
  );
}
