import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface ControlledTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes the return key a Next key, which keeps the keyboard open. */
  onNext?: () => void;
}

/** A TextField bound to a react-hook-form field. A validation error takes precedence over `errorMessage`. */
export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  errorMessage,
  onNext,
  ...fieldProps
}: ControlledTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...fieldProps}
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message ?? errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
