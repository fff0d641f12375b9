import { getServiceDefinition } from '@media-control/services/registry';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { ROUTES } from '@/connections/routing/connection-state';
import type { Route } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import { ResultBadge } from '../connection-test/result-badge';
import type { TestReport } from '../connection-test/test-report';
import { PrivateKeyField } from './private-key-field';
import { readSshSettings, type SshFormValues } from './ssh-form-values';

const EXAMPLE_HOSTS: Record<Route, string> = { local: '192.168.1.20', remote: 'home.example.com' };

export function HostFields({ control, report }: { control: Control<SshFormValues>; report?: TestReport }): ReactNode {
  const { formatMessage } = useI18n();
  const { addresses } = useWatch({ control, compute: readSshSettings });

  function renderHostField(route: Route): ReactNode {
    const result = isEqual(report?.settings.addresses[route], addresses[route]) ? report?.results[route] : undefined;
    return (
      <ControlledTextField
        key={route}
        control={control}
        name={route}
        label={formatMessage(`serviceForm.address.${route}`)}
        placeholder={formatMessage('serviceForm.address.example', { address: EXAMPLE_HOSTS[route] })}
        inputMode="url"
        trailing={result && <ResultBadge result={result} isCredentialTested={false} />}
        errorMessage={result?.error && formatMessage('sshForm.noServer')}
      />
    );
  }

  return (
    <Section title={formatMessage('serviceForm.addresses')} detail={formatMessage('serviceForm.addresses.hint')}>
      <ListGroup>
        {ROUTES.map(renderHostField)}
        <ControlledTextField control={control} name="port" label={formatMessage('sshForm.port')} inputMode="numeric" />
      </ListGroup>
      <Footnote>{formatMessage('sshForm.testNote')}</Footnote>
    </Section>
  );
}

export function SignInFields({ control }: { control: Control<SshFormValues> }): ReactNode {
  const { formatMessage } = useI18n();
  const { value: authKind, onChange } = useController({ control, name: 'authKind' }).field;
  const title = formatMessage('serviceForm.signIn');
  const options = getServiceDefinition('ssh').authKinds.map((value) => ({
    value,
    label: formatMessage(`serviceForm.credential.${value}`),
  }));

  return (
    <Section title={title}>
      <SegmentedControl label={title} options={options} value={authKind} onChange={onChange} />
      <ListGroup>
        <ControlledTextField
          control={control}
          name="username"
          label={formatMessage('serviceForm.credential.username')}
          autoComplete="off"
        />
        {authKind === 'password' && (
          <ControlledTextField
            control={control}
            name="password"
            label={formatMessage('serviceForm.credential.password')}
            autoComplete="off"
            isSecret
          />
        )}
      </ListGroup>
      {authKind === 'sshKey' && <PrivateKeyField control={control} />}
      <Footnote>{formatMessage('service.ssh.help', { authKind })}</Footnote>
    </Section>
  );
}
