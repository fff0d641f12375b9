import type { ReactNode } from 'react';
import { type FieldPathByValue, useFormContext } from 'react-hook-form';

import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import type { TextFieldProps } from '@/ui/components/fields/text-field';

import type { ServiceFormValues } from './form-schema';

export type TextFieldName = FieldPathByValue<ServiceFormValues, string>;

interface FormTextFieldProps extends TextFieldProps {
  name: TextFieldName;
  /** The field that the return key focuses. Without one, it closes the keyboard. */
  nextName?: TextFieldName;
  /** A field that is validated again whenever this one is. */
  dependentName?: TextFieldName;
}

/** A ControlledTextField of the enclosing service form. */
export function FormTextField({ nextName, ...fieldProps }: FormTextFieldProps): ReactNode {
  const { control, setFocus } = useFormContext<ServiceFormValues>();

  return (
    <ControlledTextField
      control={control}
      autoComplete="off"
      returnKeyType={nextName ? 'next' : 'done'}
      onNext={nextName && (() => setFocus(nextName))}
      {...fieldProps}
    />
  );
}
