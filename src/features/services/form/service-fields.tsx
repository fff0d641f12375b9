import { getServiceDefinition } from '@media-control/services/registry';
import type { ReactNode } from 'react';

import { ROUTES } from '@/connections/routing/connection-state';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { findRefusal, type TestReport } from '../connection-test/test-report';
import type { RemedyProps } from './address-failure';
import { AddressField } from './address-field';
import { FixedAddressResult } from './fixed-address-result';
import { MAX_NAME_LENGTH } from './form-schema';
import { FormTextField } from './form-text-field';
import { ProxyFields } from './proxy-fields';
import { ProxyRow } from './proxy-row';
import { SelfSignedRow } from './self-signed-row';
import { getCredentialFieldName, SignInSection } from './sign-in-section';
import type { ConnectToService } from './use-code-sign-in';
import type { ProxyDisclosure } from './use-proxy-disclosure';

interface ServiceFieldsProps extends Omit<RemedyProps, 'onOpenProxySettings'> {
  settings: ConnectionSettings;
  results: TestReport['results'];
  isCredentialRefused: boolean;
  proxyDisclosure: ProxyDisclosure;
  connectToService: ConnectToService;
}

export function ServiceFields({
  settings,
  results,
  isCredentialRefused,
  proxyDisclosure,
  connectToService,
  ...remedyProps
}: ServiceFieldsProps): ReactNode {
  const { formatMessage } = useI18n();
  const { isExpanded, setExpanded, expandAndFocus } = proxyDisclosure;
  const definition = getServiceDefinition(settings.type);
  const pinCount = ROUTES.filter((route) => settings.addresses[route]?.fingerprint !== undefined).length;

  const nameField = (
    <FormTextField
      name="name"
      nextName={definition.fixedUrl ? getCredentialFieldName(settings.authKind, 0) : 'local.input'}
      label={formatMessage('serviceForm.name')}
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
    />
  );
  const signInSection = settings.authKind !== 'pairing' && (
    <SignInSection
      definition={definition}
      isCredentialRefused={isCredentialRefused}
      refusalReason={findRefusal(results)?.details.reason}
      connectToService={connectToService}
    />
  );

  if (definition.fixedUrl) {
    return (
      <>
        {nameField}
        {signInSection}
        {results.remote && <FixedAddressResult result={results.remote} productName={definition.displayName} />}
      </>
    );
  }

  return (
    <>
      {nameField}
      <Section title={formatMessage('serviceForm.addresses')} detail={formatMessage('serviceForm.addresses.hint')}>
        <ListGroup>
          {ROUTES.map((route) => (
            <AddressField
              key={route}
              definition={definition}
              route={route}
              address={settings.addresses[route]}
              result={results[route]}
              isCredentialRefused={isCredentialRefused}
              nextName={route === 'local' ? 'remote.input' : getCredentialFieldName(settings.authKind, 0)}
              onOpenProxySettings={expandAndFocus}
              {...remedyProps}
            />
          ))}
        </ListGroup>
      </Section>
      {signInSection}
      <ListGroup>
        <SelfSignedRow pinCount={pinCount} />
        <ProxyRow secrets={settings.secrets} isExpanded={isExpanded} onPress={() => setExpanded(!isExpanded)} />
      </ListGroup>
      {isExpanded && <ProxyFields />}
    </>
  );
}
