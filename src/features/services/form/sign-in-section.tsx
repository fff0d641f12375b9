import {
  type AuthKind,
  CREDENTIAL_FIELDS,
  type ServiceDefinition,
} from '@media-control/services/model/service-definition';
import type { ServiceType } from '@media-control/services/registry';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { FieldError } from '@/ui/components/fields/field-error';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import type { ServiceFormValues } from './form-schema';
import { FormTextField, type TextFieldName } from './form-text-field';

interface SignInSectionProps {
  definition: ServiceDefinition<ServiceType>;
  isCredentialRefused: boolean;
}

export function getCredentialFieldName(authKind: AuthKind, index: number): TextFieldName | undefined {
  const field = CREDENTIAL_FIELDS[authKind].at(index);
  return field && `credentials.${field}`;
}

/** The ways to sign in that the service offers, the fields of the chosen one, and where to find their values. */
export function SignInSection({ definition, isCredentialRefused }: SignInSectionProps): ReactNode {
  const { formatMessage } = useI18n();
  const { value: authKind, onChange } = useController<ServiceFormValues, 'authKind'>({ name: 'authKind' }).field;
  const title = formatMessage('serviceForm.signIn');
  const messageValues = { service: definition.displayName, authKind };
  const help = formatMessage(`service.${definition.type}.help`, messageValues);
  const refusalTitle = formatMessage('serviceTest.unauthorised.title');
  const refusalMessage = `${formatMessage('serviceTest.unauthorised.message', messageValues)} ${help}`;

  const fields = CREDENTIAL_FIELDS[authKind].map((field, index) => {
    const nextName = getCredentialFieldName(authKind, index + 1);
    const isEmail = field === 'username' && definition.isUsernameEmail;
    return (
      <FormTextField
        key={field}
        name={`credentials.${field}`}
        nextName={nextName}
        label={formatMessage(`serviceForm.credential.${isEmail ? 'email' : field}`)}
        inputMode={isEmail ? 'email' : 'text'}
        isSecret={field !== 'username'}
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
            label: formatMessage(`serviceForm.credential.${value}`),
          }))}
          value={authKind}
          onChange={onChange}
        />
      )}
      {fields.length > 1 ? <ListGroup>{fields}</ListGroup> : fields}
      {isCredentialRefused && fields.length === 0 && <FieldError title={refusalTitle} message={refusalMessage} />}
      {!isCredentialRefused && <Footnote>{help}</Footnote>}
    </Section>
  );
}
