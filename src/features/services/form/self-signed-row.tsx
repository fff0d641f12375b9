import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { ROUTES } from '@/connections/routing/connection-state';
import { useI18n } from '@/i18n/use-i18n';
import { SwitchRow } from '@/ui/components/lists/switch-row';

import type { ServiceFormValues } from './form-schema';

/** While the switch is on, a test offers an untrusted certificate for approval. Turning it off drops every pin. */
export function SelfSignedRow({ pinCount }: { pinCount: number }): ReactNode {
  const { formatMessage } = useI18n();
  const { control, setValue } = useFormContext<ServiceFormValues>();
  const { value, onChange } = useController({ control, name: 'allowsSelfSigned' }).field;

  function handleValueChange(allowsSelfSigned: boolean): void {
    onChange(allowsSelfSigned);
    if (!allowsSelfSigned) {
      ROUTES.forEach((route) => setValue(`${route}.pin`, null, { shouldDirty: true }));
    }
  }

  return (
    <SwitchRow
      title={formatMessage('serviceForm.selfSigned')}
      subtitle={value ? formatMessage('serviceForm.selfSigned.pinCount', { count: pinCount }) : undefined}
      value={value}
      onValueChange={handleValueChange}
    />
  );
}
