import type { ThresholdMetric } from '@media-control/companion-protocol/alerts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/components/fields/text-field';

import type { AlertFieldsProps } from './alert-form';

interface AlertTextFieldProps extends AlertFieldsProps, TextFieldProps {
  name: 'ntfyUrl' | 'ntfyTopic' | 'ntfyToken' | `thresholds.${ThresholdMetric}`;
  /** Shown only while the value is invalid. */
  errorMessage: string;
}

export function AlertTextField({ control, name, errorMessage, ...fieldProps }: AlertTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      errorMessage={fieldState.invalid ? errorMessage : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
