import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/components/fields/text-field';

import type { RuleForm } from './rule-form';

interface RuleTextFieldProps extends TextFieldProps {
  control: RuleForm['control'];
  name: 'name' | 'minYear';
  /** Shown only while the value is invalid. */
  errorMessage: string;
}

export function RuleTextField({ control, name, errorMessage, ...fieldProps }: RuleTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      returnKeyType="done"
      errorMessage={fieldState.invalid ? errorMessage : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
