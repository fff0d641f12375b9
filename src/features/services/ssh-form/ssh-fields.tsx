import type { ServiceError } from '@media-control/services/http/service-error';
import { getServiceDefinition } from '@media-control/services/registry';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ROUTES } from '@/connections/routing/connection-state';
import type { Route } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { FieldError } from '@/ui/components/fields/field-error';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import { ResultBadge } from '../connection-test/result-badge';
import { StageList } from '../connection-test/stage-list';
import type { TestReport } from '../connection-test/test-report';
import { getTestedResult } from '../form/select-results';
import { PrivateKeyField } from './private-key-field';
import { readSshSettings, type SshFormValues } from './ssh-form-values';
import { findCurrentRefusal, SignInError } from './verify-sign-in';

const EXAMPLE_HOSTS: Record<Route, string> = { local: '192.168.1.20', remote: 'home.example.com' };

interface FieldsProps {
  control: Control<SshFormValues>;
  report: TestReport | undefined;
}

export function HostFields({ control, report }: FieldsProps): ReactNode {
  const { formatMessage } = useI18n();
  const settings = useWatch({ control, compute: readSshSettings });
  const serviceName = useWatch({ control, name: 'name' });

  /** Undefined for a refusal that the sign-in fields show. */
  function describeError(error: ServiceError): string | undefined {
    if (error.kind === 'unauthorised' && findCurrentRefusal(settings, report)) {
      return undefined;
    }
    if (!(error instanceof SignInError)) {
      return formatMessage('sshForm.noServer');
    }
    return error.failure === 'hostKeyChanged'
      ? formatMessage('sshForm.otherHostKey')
      : formatMessage(`terminal.ended.${error.failure}.message`, { service: serviceName, authKind: settings.authKind });
  }

  function renderHostField(route: Route): ReactNode {
    const result = getTestedResult({ settings, report }, route);
    return (
      <View key={route}>
        <ControlledTextField
          control={control}
          name={route}
          label={formatMessage(`serviceForm.address.${route}`)}
          placeholder={formatMessage('serviceForm.address.example', { address: EXAMPLE_HOSTS[route] })}
          inputMode="url"
          trailing={result && <ResultBadge result={result} />}
          errorMessage={result?.error && describeError(result.error)}
        />
        {result && (
          <View style={styles.stages}>
            <StageList result={result} productName={getServiceDefinition('ssh').displayName} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Section title={formatMessage('serviceForm.addresses')} detail={formatMessage('serviceForm.addresses.hint')}>
      <ListGroup>
        {ROUTES.map(renderHostField)}
        <ControlledTextField control={control} name="port" label={formatMessage('sshForm.port')} inputMode="numeric" />
      </ListGroup>
    </Section>
  );
}

export function SignInFields({ control, report }: FieldsProps): ReactNode {
  const { formatMessage } = useI18n();
  const { value: authKind, onChange } = useController({ control, name: 'authKind' }).field;
  const serviceName = useWatch({ control, name: 'name' });
  const refusal = findCurrentRefusal(useWatch({ control, compute: readSshSettings }), report);
  const error = refusal && {
    title: refusal === 'authenticationFailed' ? formatMessage('serviceTest.unauthorised.title') : undefined,
    message: formatMessage(`terminal.ended.${refusal}.message`, { service: serviceName, authKind }),
  };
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
            errorTitle={error?.title}
            errorMessage={error?.message}
          />
        )}
      </ListGroup>
      {error && authKind !== 'password' && <FieldError {...error} />}
      {authKind === 'sshKey' && <PrivateKeyField control={control} />}
      {!error && <Footnote>{formatMessage('service.ssh.help', { authKind })}</Footnote>}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  stages: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.md },
}));
