import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';

import type { SetupValues } from './setup-values';

export function ServerSection({ companions }: { companions: Service[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { control, setFocus } = useFormContext<SetupValues>();
  const { field } = useController({ control, name: 'companionId' });
  const hasCompanion = companions.length > 0;
  const isWebDav = field.value === null;
  const options = [
    ...companions.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: formatMessage('sync.webDav') },
  ];

  return (
    <Section title={formatMessage(hasCompanion ? 'sync.server' : 'sync.webDav')}>
      <ListGroup>
        {hasCompanion && (
          <PickerRow
            title={formatMessage('sync.backend')}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )}
        {isWebDav && (
          <ControlledTextField
            autoComplete="off"
            control={control}
            name="address"
            onNext={() => setFocus('username')}
            inputMode="url"
            label={formatMessage('sync.address')}
            placeholder={formatMessage('serviceForm.address.example', { address: 'https://nas.example.com/dav' })}
          />
        )}
        {isWebDav && (
          <ControlledTextField
            autoComplete="off"
            control={control}
            name="username"
            onNext={() => setFocus('password')}
            label={formatMessage('serviceForm.credential.username')}
          />
        )}
        {isWebDav && (
          <ControlledTextField
            autoComplete="off"
            control={control}
            isSecret
            name="password"
            onNext={() => setFocus('passphrase')}
            label={formatMessage('serviceForm.credential.password')}
          />
        )}
      </ListGroup>
      <Footnote>{formatMessage(isWebDav ? 'sync.webDav.help' : 'sync.companion.help')}</Footnote>
    </Section>
  );
}
