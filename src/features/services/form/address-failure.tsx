import type { ServiceError } from '@media-control/services/http/service-error';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { Route, ServiceAddress } from '@/database/schema/services';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

import { FailureText } from '../connection-test/failure-text';
import { CertificateReview } from './certificate-review';
import type { ServiceFormValues } from './form-schema';

export interface RemedyProps {
  /** Disables the remedies that start a test. */
  isTesting: boolean;
  /** Called after a remedy has changed the form's values. */
  onRemedyApplied: () => void;
  onOpenProxySettings: () => void;
}

interface AddressFailureProps extends RemedyProps {
  productName: string;
  route: Route;
  address: ServiceAddress;
  error: ServiceError;
}

/** Why an address failed, with the control that remedies it where the form has one. */
export function AddressFailure({
  productName,
  route,
  address,
  error,
  isTesting,
  onRemedyApplied,
  onOpenProxySettings,
}: AddressFailureProps): ReactNode {
  const { formatMessage } = useI18n();
  const { setValue } = useFormContext<ServiceFormValues>();
  const { title, message } = describeServiceError(error, productName, formatMessage);
  const { reason, redirectUrl, presentedFingerprint } = error.details;

  function replaceAddress(url: string): void {
    setValue(`${route}.input`, url, { shouldDirty: true });
    onRemedyApplied();
  }

  return (
    <>
      <FailureText
        title={title}
        message={
          redirectUrl === undefined ? message : formatMessage('serviceTest.redirect.message', { url: redirectUrl })
        }
      />
      {redirectUrl !== undefined && (
        <Button
          variant="secondary"
          size="medium"
          label={formatMessage('serviceTest.redirect.accept')}
          isDisabled={isTesting}
          onPress={() => replaceAddress(redirectUrl)}
        />
      )}
      {(error.kind === 'proxyLogin' || reason === 'authorizationHeaderInUse') && (
        <Button
          variant="secondary"
          size="medium"
          label={formatMessage('serviceTest.openProxySettings')}
          onPress={onOpenProxySettings}
        />
      )}
      {presentedFingerprint !== undefined && (
        <CertificateReview
          route={route}
          address={address}
          presentedFingerprint={presentedFingerprint}
          isDisabled={isTesting}
          onTrust={onRemedyApplied}
        />
      )}
    </>
  );
}
