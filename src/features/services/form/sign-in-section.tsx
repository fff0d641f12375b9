import type { ServiceErrorReason } from '@media-control/services/http/service-error';
import {
  type AuthKind,
  CREDENTIAL_FIELDS,
  type CredentialField,
  type ServiceDefinition,
} from '@media-control/services/model/service-definition';
import type { ServiceType } from '@media-control/services/registry';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { MessageId } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { FieldError } from '@/ui/components/fields/field-error';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import { CodeSignInField } from './code-sign-in-field';
import type { ServiceFormValues } from './form-schema';
import { FormTextField, type TextFieldName } from './form-text-field';
import type { ConnectToService } from './use-code-sign-in';

const UNMASKED_FIELDS: readonly CredentialField[] = ['username', 'tokenId', 'oneTimeCode'];

interface SignInSectionProps {
  definition: ServiceDefinition<ServiceType>;
  isCredentialRefused: boolean;
  /** Present when the service said why it refused the credential. */
  refusalReason?: ServiceErrorReason;
  connectToService: ConnectToService;
}

function listTextFields(authKind: AuthKind): readonly CredentialField[] {
  return authKind === 'code' || authKind === 'pairing' ? [] : CREDENTIAL_FIELDS[authKind];
}

function getSegmentLabelId(authKind: AuthKind, hasVendorAccount: boolean): MessageId {
  if (authKind === 'code' && hasVendorAccount) {
    return 'serviceForm.credential.account';
  }
  return authKind === 'apiKey' ? 'serviceForm.credential.apiKey.short' : `serviceForm.credential.${authKind}`;
}

export function getCredentialFieldName(authKind: AuthKind, index: number): TextFieldName | undefined {
  const field = listTextFields(authKind).at(index);
  return field && `credentials.${field}`;
}

/** The ways to sign in that the service offers, the fields of the chosen one, and where to find their values. */
export function SignInSection({
  definition,
  isCredentialRefused,
  refusalReason,
  connectToService,
}: SignInSectionProps): ReactNode {
  const { formatMessage } = useI18n();
  const { value: authKind, onChange } = useController<ServiceFormValues, 'authKind'>({ name: 'authKind' }).field;
  const hasVendorAccount = definition.codeSignIn?.origin !== undefined;
  const title = formatMessage('serviceForm.signIn');
  const messageValues = { service: definition.displayName, authKind };
  const help = formatMessage(`service.${definition.type}.help`, messageValues);
  const refusalTitle = formatMessage(
    refusalReason ? `serviceError.${refusalReason}.title` : 'serviceTest.unauthorised.title',
    messageValues,
  );
  const refusalMessage = refusalReason
    ? formatMessage(`serviceError.${refusalReason}.message`, messageValues)
    : `${formatMessage('serviceTest.unauthorised.message', messageValues)} ${help}`;

  const fields = listTextFields(authKind).map((field, index) => {
    const nextName = getCredentialFieldName(authKind, index + 1);
    const isEmail = field === 'username' && definition.isUsernameEmail;
    return (
      <FormTextField
        key={field}
        name={`credentials.${field}`}
        nextName={nextName}
        label={formatMessage(`serviceForm.credential.${isEmail ? 'email' : field}`)}
        inputMode={isEmail ? 'email' : 'text'}
        isSecret={!UNMASKED_FIELDS.includes(field)}
        {...(field === 'oneTimeCode' && { inputMode: 'numeric', autoComplete: 'one-time-code' })}
        errorTitle={refusalTitle}
        errorMessage={isCredentialRefused && !nextName ? refusalMessage : undefined}
      />
    );
  });

  return (
    <Section title={title}>
      {definition.authKinds.length > 1 && (
        <SegmentedControl
          label={title}
          options={definition.authKinds.map((value) => ({
            value,
            label: formatMessage(getSegmentLabelId(value, hasVendorAccount)),
          }))}
          value={authKind}
          onChange={onChange}
        />
      )}
      {fields.length > 1 ? <ListGroup>{fields}</ListGroup> : fields}
      {authKind === 'code' && definition.codeSignIn && (
        <CodeSignInField
          help={help}
          productName={definition.displayName}
          codeSignIn={definition.codeSignIn}
          isCredentialRefused={isCredentialRefused}
          connectToService={connectToService}
        />
      )}
      {isCredentialRefused && authKind === 'none' && <FieldError title={refusalTitle} message={refusalMessage} />}
      {!isCredentialRefused && authKind !== 'code' && <Footnote>{help}</Footnote>}
    </Section>
  );
}
