import type { ReactNode } from 'react';
import { type FieldPathByValue, useController, useFormContext } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/components/fields/text-field';

import type { ServiceFormValues } from './form-schema';

export type TextFieldName = FieldPathByValue<ServiceFormValues, string>;

interface FormTextFieldProps extends TextFieldProps {
  name: TextFieldName;
  /** The field that the return key focuses. Without one, it closes the keyboard. */
  nextName?: TextFieldName;
  /** A field that is validated again whenever this one is. */
  dependentName?: TextFieldName;
}

/** A TextField bound to the service form. A validation error takes precedence over `errorMessage`. */
export function FormTextField({
  name,
  nextName,
  dependentName,
  errorTitle,
  errorMessage,
  onBlur,
  ...fieldProps
}: FormTextFieldProps): ReactNode {
  const { control, setFocus } = useFormContext<ServiceFormValues>();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { ref, value, onChange, onBlur: markAsTouched } = field;

  return (
    <TextField
      autoComplete="off"
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      {...fieldProps}
      ref={ref}
      value={value}
      errorTitle={fieldState.error ? undefined : errorTitle}
      errorMessage={fieldState.error?.message ?? errorMessage}
      onChangeText={onChange}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      onBlur={() => {
        onBlur?.();
        markAsTouched();
      }}
    />
  );
}
