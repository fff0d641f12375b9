import { hasErrorKind } from '@media-control/services/http/service-error';
import type { CodeSignIn } from '@media-control/services/model/code-sign-in';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { describeServiceError } from '@/features/service-state/describe-service-error';
import type { FormatMessage } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { announceText } from '@/ui/announcements';
import { Button } from '@/ui/components/controls/button';
import { TextButton } from '@/ui/components/controls/text-button';
import { FieldError } from '@/ui/components/fields/field-error';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { playSuccessHaptic } from '@/ui/haptics';

import type { ServiceFormValues } from './form-schema';
import { SignInChallengeCard } from './sign-in-challenge-card';
import { type CodeSignInState, type ConnectToService, useCodeSignIn } from './use-code-sign-in';

interface CodeSignInFieldProps {
  productName: string;
  /** Says where the user approves the sign-in. */
  help: string;
  codeSignIn: CodeSignIn;
  isCredentialRefused: boolean;
  connectToService: ConnectToService;
}

function describeFailure(
  state: CodeSignInState,
  { productName, codeSignIn: { origin } }: CodeSignInFieldProps,
  formatMessage: FormatMessage,
): { title?: string; message: string } | undefined {
  if (state.status === 'serviceNotFound') {
    return { message: formatMessage('codeSignIn.serviceNotFound', { service: productName }) };
  }
  if (state.status !== 'failed') {
    return undefined;
  }
  if (origin !== undefined && hasErrorKind(state.error, 'unreachable', 'timeout')) {
    return { message: formatMessage('codeSignIn.issuerUnreachable', { host: new URL(origin).hostname }) };
  }
  const { title, message } = describeServiceError(state.error, productName, formatMessage);
  return { title: `${title}.`, message };
}

/** Fills the form's `token` credential through a sign-in that the user approves elsewhere. */
export function CodeSignInField(props: CodeSignInFieldProps): ReactNode {
  const { productName, help, codeSignIn, isCredentialRefused, connectToService } = props;
  const { formatMessage } = useI18n();
  const {
    field: { value: token, onChange },
    fieldState: { error: validationError },
  } = useController<ServiceFormValues, 'credentials.token'>({ name: 'credentials.token' });
  const { state, startSignIn, cancelSignIn } = useCodeSignIn({
    codeSignIn,
    connectToService,
    onToken(newToken) {
      onChange(newToken);
      playSuccessHaptic();
      announceText(formatMessage('codeSignIn.signedIn'));
    },
  });

  if (state.status === 'waiting') {
    return (
      <>
        <SignInChallengeCard challenge={state.challenge} onCancel={cancelSignIn} />
        <Footnote>{help}</Footnote>
      </>
    );
  }

  const isIdle = state.status === 'idle';
  if (isIdle && token !== '' && !isCredentialRefused) {
    return (
      <ListGroup>
        <ListRow
          title={formatMessage('codeSignIn.signedIn')}
          leading={<IconTile icon={Check} tone="success" />}
          control={<TextButton label={formatMessage('codeSignIn.change')} onPress={startSignIn} />}
        />
      </ListGroup>
    );
  }

  const isIssuedByService = codeSignIn.origin === undefined;
  const failure = describeFailure(state, props, formatMessage);
  return (
    <>
      <Button
        variant="tinted"
        icon={isIssuedByService ? RectangleEllipsis : ExternalLink}
        label={formatMessage(isIssuedByService ? 'codeSignIn.getCode' : 'codeSignIn.start', { service: productName })}
        isLoading={state.status === 'starting'}
        onPress={startSignIn}
      />
      {failure && <FieldError {...failure} />}
      {isIdle && validationError && <FieldError message={formatMessage('codeSignIn.required')} />}
      {isIdle && isCredentialRefused && (
        <FieldError
          title={formatMessage('serviceTest.unauthorised.title')}
          message={formatMessage('codeSignIn.refused', { service: productName })}
        />
      )}
      <Footnote>{help}</Footnote>
    </>
  );
}
