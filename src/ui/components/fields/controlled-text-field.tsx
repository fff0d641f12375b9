import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** A field that is validated again whenever this one is. */
  dependentName?: FieldPathByValue<Values, string>;
  /** Replaces the schema's message for a validation error. */
  invalidMessage?: string;
  /** Makes the return key a Next key, which keeps the keyboard open. */
  onNext?: () => void;
}

/** A TextField bound to a react-hook-form field. A validation error takes precedence over `errorMessage`. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  invalidMessage,
  errorTitle,
  errorMessage,
  onBlur,
  onNext,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { ref, value, onChange, onBlur: markAsTouched } = field;
  const { error } = fieldState;

  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...fieldProps}
      ref={ref}
      value={value}
      errorTitle={error ? undefined : errorTitle}
      errorMessage={error ? (invalidMessage ?? error.message) : errorMessage}
      onChangeText={onChange}
      onBlur={() => {
        onBlur?.();
        markAsTouched();
      }}
    />
  );
}
